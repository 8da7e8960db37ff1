import type { EmploymentType } from "../../cards/schemas.ts";
import { createWordingLookup } from "./wording.ts";

const findEmploymentWording = createWordingLookup<EmploymentType>({
	employee: `employee, employees, employed, staff, permanent, full time, part time, employé,
		salarié, salariée, cdi, cdd`,
	contractor: `contractor, contractors, contract, subcontractor, freelance, freelancer,
		self-employed, agency, prestataire, sous-traitant, sous-traitante, indépendant,
		indépendante, intérimaire`,
});

export function parseEmploymentType(cell: string): EmploymentType | null {
	return findEmploymentWording(cell)?.term ?? null;
}

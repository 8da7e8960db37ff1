import { useTranslation } from "react-i18next";
import type { EmploymentType } from "@/api/generated/types.gen";
import { zEmploymentType } from "@/api/generated/zod.gen";
import type { Option } from "@/components/ui";

export function useEmploymentTypeOptions(): Option<EmploymentType>[] {
	const { t } = useTranslation();
	return zEmploymentType.options.map((value) => ({
		value,
		label: t(`common.employmentType.${value}`),
	}));
}

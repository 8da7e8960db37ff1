import type { Person, PersonSummary } from "@/api/generated/types.gen";
import { type CardFields, getCardFieldValues } from "@/components/card/cardFieldValues";

export type PersonValues = CardFields & {
	fullName: string;
	photoId: string;
	complianceNotes: string;
};
export type PersonField = keyof PersonValues;

export function hasEditableCard({ card }: Person | PersonSummary): boolean {
	return card !== null && card.status !== "revoked";
}

export function getPersonValues({ fullName, card }: Person | PersonSummary): PersonValues {
	return {
		...getCardFieldValues(card),
		fullName,
		photoId: card?.photoId ?? "",
		complianceNotes: (card && "complianceNotes" in card && card.complianceNotes) || "",
	};
}

export function listChangedFields(before: PersonValues, after: PersonValues): PersonField[] {
	return (Object.keys(before) as PersonField[]).filter((field) => before[field] !== after[field]);
}

/** The entries of `values` that differ from `base`. */
export function getEdits(base: PersonValues, values: PersonValues): Partial<PersonValues> {
	return Object.fromEntries(listChangedFields(base, values).map((field) => [field, values[field]]));
}

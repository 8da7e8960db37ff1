import type { z } from "zod";
import type { CardProposal } from "@/api/generated/types.gen";
import { zNewCard } from "@/api/generated/zod.gen";

export const cardFieldsSchema = zNewCard.omit({ photoId: true });
export type CardFields = z.infer<typeof cardFieldsSchema>;

/** A card, a proposal or an invitation. */
export type CardFieldSource = Pick<CardProposal, "employmentType" | "role" | "site" | "expiresOn">;

/** The form values for `CardFieldGroup`. A field that `source` lacks is "". */
export function getCardFieldValues(source?: CardFieldSource | null): CardFields {
	return {
		employmentType: source?.employmentType ?? "employee",
		roleId: source?.role?.id ?? "",
		siteId: source?.site?.id ?? "",
		expiresOn: source?.expiresOn ?? "",
	};
}

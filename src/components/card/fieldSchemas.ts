import { z } from "zod";
import { zListPeopleQuery, zPersonChanges, zReasonBody } from "@/api/generated/zod.gen";

export const fullNameSchema = z
	.string()
	.trim()
	.normalize("NFC")
	.pipe(zPersonChanges.shape.fullName.unwrap());

/** For `ConfirmationSheet`'s `reason`. */
export const MAX_REASON_LENGTH = zReasonBody.shape.reason.maxLength ?? undefined;

export const MAX_SEARCH_LENGTH = zListPeopleQuery.shape.search.unwrap().maxLength ?? undefined;

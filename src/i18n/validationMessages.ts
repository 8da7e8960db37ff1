import type { TFunction } from "i18next";
import type { z } from "zod";

type Issue = z.core.$ZodRawIssue;

function isBlank(input: unknown): boolean {
	return input === undefined || input === null || (typeof input === "string" && !input.trim());
}

/** Returns the user-facing text for a zod issue whose schema sets no message of its own. */
export function getValidationMessage(issue: Issue, t: TFunction): string {
	if (isBlank(issue.input)) return t("common.validation.required");

	if (issue.code === "too_small" || issue.code === "too_big") {
		const isTooSmall = issue.code === "too_small";
		const limit = Number(isTooSmall ? issue.minimum : issue.maximum);
		if (issue.origin === "string") {
			if (issue.exact) return t("common.validation.exactLength", { length: limit });
			return t(`common.validation.${isTooSmall ? "tooShort" : "tooLong"}`, { count: limit });
		}
		if (issue.origin === "number" || issue.origin === "int") {
			return isTooSmall
				? t("common.validation.minimum", { minimum: limit })
				: t("common.validation.maximum", { maximum: limit });
		}
	}
	if (issue.code === "invalid_format" && issue.format === "email") {
		return t("common.validation.email");
	}
	if (issue.code === "invalid_type") {
		if (issue.expected === "number") return t("common.validation.number");
		if (issue.expected === "int") return t("common.validation.wholeNumber");
	}
	return t("common.validation.invalid");
}

import { i18n } from "@/i18n";
import { getProblem, isServerUnreachable } from "./problem";

/** The user-facing text for a failed request, in the current language. */
export function getErrorMessage(error: unknown): string {
	const problem = getProblem(error);
	if (problem) return i18n.t([`errors.${problem.code}`, "errors.internal_error"]);
	return i18n.t(isServerUnreachable(error) ? "errors.unreachable" : "errors.internal_error");
}

/** The user-facing text for each field that the server rejected, by field name. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
	const fieldErrors = getProblem(error)?.errors ?? [];
	const defaultValue = i18n.t("common.validation.invalid");
	return Object.fromEntries(
		fieldErrors.map(({ field, code }) => [
			field,
			i18n.t(`errors.fields.${code}`, { defaultValue }),
		]),
	);
}

import type { AnyFormApi } from "@tanstack/react-form";

/** Shows each message under the field of that name, until it is edited or the form is submitted. */
export function setServerErrors(form: AnyFormApi, messagesByField: Record<string, string>): void {
	form.setErrorMap({ onSubmit: { fields: messagesByField } });
}

/** Submits unless a submission is in progress. Also suits an input's `onSubmitEditing`. */
export function submitForm(form: AnyFormApi): void {
	if (form.state.isSubmitting) return;
	setServerErrors(form, {});
	// A rejection of `onSubmit` is reported by the request that failed, and the input is kept.
	form.handleSubmit().catch(() => undefined);
}

import { createFormHook, revalidateLogic, type ValidationLogicFn } from "@tanstack/react-form";
import {
	FormDateField,
	FormSegmentedControl,
	FormSelectField,
	FormSwitchRow,
	FormTextField,
	SubmitButton,
} from "./FormFields";
import { fieldContext, formContext } from "./formContexts";

export const { useAppForm, withForm, withFieldGroup } = createFormHook({
	fieldContext,
	formContext,
	fieldComponents: {
		TextField: FormTextField,
		SelectField: FormSelectField,
		DateField: FormDateField,
		SegmentedControl: FormSegmentedControl,
		SwitchRow: FormSwitchRow,
	},
	formComponents: { SubmitButton },
});

type ValidationOptions<Schema> = {
	validationLogic: ValidationLogicFn;
	validators: { onDynamic: Schema };
};

/**
 * Options for `useAppForm` that validate on submit, then on every change.
 * `onSubmit` receives the values as entered: parse them with `schema` to apply its transforms.
 */
export function getValidationOptions<Schema>(schema: Schema): ValidationOptions<Schema> {
	return { validationLogic: revalidateLogic(), validators: { onDynamic: schema } };
}

import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { Button, type ButtonProps } from "../Button";
import { dismissActionToast } from "../feedback/toastStore";
import { DateField, type DateFieldProps } from "../fields/DateField";
import { SegmentedControl, type SegmentedControlProps } from "../fields/SegmentedControl";
import { SelectField, type SelectFieldProps } from "../fields/SelectField";
import { TextField, type TextFieldProps } from "../fields/TextField";
import { SwitchRow, type SwitchRowProps } from "../list/SwitchRow";
import { submitForm } from "./formActions";
import { useFieldContext, useFormContext } from "./formContexts";

type Unbound<Props> = Omit<Props, "value" | "onChange" | "onChangeText" | "onClear" | "error">;
/** `isClearable` adds a button that sets the value to null. */
type Clearable = { isClearable?: boolean };
type FieldBinding<Value> = {
	value: Value;
	error: string | undefined;
	onChange(value: Value): void;
};

/** Subscribes through the store: React Compiler would memoise reads of the mutable `field.state`. */
export function useFieldBinding<Value>(): FieldBinding<Value> {
	const field = useFieldContext<Value>();
	const value = useStore(field.store, (state) => state.value);
	// A zod issue is an object; a server error or a function validator's result is a string.
	const error: string | { message: string } | undefined = useStore(
		field.store,
		(state) => state.meta.errors[0],
	);
	return {
		value,
		error: typeof error === "object" ? error.message : error,
		onChange(nextValue) {
			// A failed save's Retry would send the values from before this edit.
			dismissActionToast();
			field.handleChange(nextValue);
		},
	};
}

export function FormTextField(props: Unbound<TextFieldProps>): ReactElement {
	const { onChange, ...binding } = useFieldBinding<string>();
	return <TextField {...props} {...binding} onChangeText={onChange} />;
}

export function FormSelectField({
	isClearable,
	...props
}: Unbound<SelectFieldProps<string>> & Clearable): ReactElement {
	const binding = useFieldBinding<string | null>();
	const onClear = isClearable ? () => binding.onChange(null) : undefined;
	return <SelectField<string> {...props} {...binding} onClear={onClear} />;
}

export function FormDateField({
	isClearable,
	...props
}: Unbound<DateFieldProps> & Clearable): ReactElement {
	const binding = useFieldBinding<string | null>();
	const onClear = isClearable ? () => binding.onChange(null) : undefined;
	return <DateField {...props} {...binding} onClear={onClear} />;
}

export function FormSegmentedControl(props: Unbound<SegmentedControlProps<string>>): ReactElement {
	const binding = useFieldBinding<string>();
	return <SegmentedControl {...props} {...binding} />;
}

export function FormSwitchRow(props: Unbound<SwitchRowProps>): ReactElement {
	const { value, onChange } = useFieldBinding<boolean>();
	return <SwitchRow {...props} value={value} onChange={onChange} />;
}

export function SubmitButton(props: Omit<ButtonProps, "onPress" | "isLoading">): ReactElement {
	const form = useFormContext();
	const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
	return <Button {...props} isLoading={isSubmitting} onPress={() => submitForm(form)} />;
}

import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { type OptionListProps, OptionSheet } from "../sheet/OptionSheet";
import { PickerField, type PickerFieldOptions } from "./PickerField";

export type SelectFieldProps<Value extends string> = PickerFieldOptions & OptionListProps<Value>;

export function SelectField<Value extends string>({
	options,
	value,
	onChange,
	addAction,
	...fieldProps
}: SelectFieldProps<Value>): ReactElement {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				{...fieldProps}
				icon={ChevronDown}
				valueText={options.find((option) => option.value === value)?.label}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={fieldProps.label}
				options={options}
				value={value}
				onChange={onChange}
				addAction={addAction}
			/>
		</>
	);
}

import { type ReactElement, useState } from "react";
import { type IconComponent, ListRow, type Option, OptionSheet } from "@/components/ui";

type PreferenceRowProps<Value extends string> = {
	icon: IconComponent;
	title: string;
	options: Option<Value>[];
	value: Value;
	onChange(value: Value): void;
};

export function PreferenceRow<Value extends string>({
	icon,
	...sheetProps
}: PreferenceRowProps<Value>): ReactElement {
	const [isOpen, setIsOpen] = useState(false);
	const { title, options, value } = sheetProps;
	return (
		<>
			<ListRow
				hasChevron
				icon={icon}
				title={title}
				value={options.find((option) => option.value === value)?.label}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	);
}

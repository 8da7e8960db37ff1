import type { ReactElement } from "react";
import type { IconComponent } from "../Icon";
import { ListRow } from "./ListRow";

export type SwitchRowProps = {
	title: string;
	subtitle?: string;
	icon?: IconComponent;
	value: boolean;
	onChange(value: boolean): void;
	isDisabled?: boolean;
};

/** A row of a `ListGroup` that toggles a setting. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
	return (
		<ListRow
			{...rowProps}
			aria-label={rowProps.title}
			selectionRole="switch"
			isSelected={value}
			onPress={() => onChange(!value)}
		/>
	);
}

import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { useTheme } from "@/theme";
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

/** A row of a `ListGroup` with the platform's switch. */
export function SwitchRow({
	value,
	onChange,
	isDisabled,
	...rowProps
}: SwitchRowProps): ReactElement {
	const { colors } = useTheme();
	const { haptics } = useServices();
	return (
		<ListRow
			{...rowProps}
			trailing={
				<Switch
					aria-label={rowProps.title}
					value={value}
					disabled={isDisabled}
					hitSlop={12}
					trackColor={{ false: colors.borderStrong, true: colors.primary }}
					thumbColor={colors.onFill}
					onValueChange={(nextValue) => {
						haptics.play("selection");
						onChange(nextValue);
					}}
				/>
			}
		/>
	);
}

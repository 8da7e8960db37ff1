import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import type { HapticEffect } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";

type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
	onPress(): void;
	hapticEffect?: HapticEffect;
	style?: StyleProp<ViewStyle>;
	/** Replaces the default dimming while pressed. */
	pressedStyle?: StyleProp<ViewStyle>;
};

const DIMMED_STYLE = { opacity: 0.65 };

/** The base of every control: a button role, a pressed state and a haptic. */
export function Touchable({
	onPress,
	hapticEffect = "tap",
	style,
	pressedStyle = DIMMED_STYLE,
	...pressableProps
}: TouchableProps): ReactElement {
	const { haptics } = useServices();
	return (
		<Pressable
			role="button"
			onPress={() => {
				haptics.play(hapticEffect);
				onPress();
			}}
			style={({ pressed }) => [style, pressed && pressedStyle]}
			{...pressableProps}
		/>
	);
}

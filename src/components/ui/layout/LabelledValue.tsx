import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../Text";

type LabelledValueProps = { label: string; value: string; isMonospace?: boolean };

/** A read-only value under its label. Screen readers read the two as one element. */
export function LabelledValue({
	label,
	value,
	isMonospace = false,
}: LabelledValueProps): ReactElement {
	return (
		<View accessible style={styles.container}>
			<Text variant="label">{label}</Text>
			<Text variant={isMonospace ? "mono" : "calloutStrong"}>{value}</Text>
		</View>
	);
}

const styles = StyleSheet.create({ container: { gap: 2, flexShrink: 1 } });

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { useAnnouncement } from "../feedback/announce";
import { Text } from "../Text";

export type FieldProps = {
	/** The visible label and the accessible name. */
	label: string;
	/** Replaces `hint`, and is announced. */
	error?: string;
	hint?: string;
};

type FieldFrameProps = Partial<FieldProps> & { children: ReactNode };

/** The label above a control, and the error or hint under it. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactElement {
	const styles = useFieldStyles();
	const note = error || hint;
	useAnnouncement(error && label ? `${label}: ${error}` : error);
	return (
		<View style={styles.frame}>
			{label ? (
				<Text variant="label" style={styles.note}>
					{label}
				</Text>
			) : null}
			{children}
			{note ? (
				<Text
					variant="caption"
					role={error ? "alert" : undefined}
					color={error ? "danger" : "textMuted"}
					style={styles.note}
				>
					{note}
				</Text>
			) : null}
		</View>
	);
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
	frame: { gap: 6 },
	note: { paddingHorizontal: spacing.xs },
	box: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: sizes.field,
		borderWidth: 1,
		borderRadius: radii.control,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.primaryText },
	invalid: { borderColor: colors.danger },
	disabled: { backgroundColor: colors.surfaceMuted },
}));

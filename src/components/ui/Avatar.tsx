import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, radii } from "@/theme";
import { Text } from "./Text";

type AvatarProps = {
	name: string;
	/** A data URI. Without it, the initials of `name` are shown. */
	imageUri?: string | null;
	size?: number;
	/** Exposes the avatar to screen readers. Omit it when the name is written beside it. */
	"aria-label"?: string;
};

function getInitials(name: string): string {
	// Destructuring iterates by code point, so a surrogate pair stays whole.
	const initials = name.split(/\s+/).flatMap(([initial]) => initial ?? []);
	return (
		initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join("")
	).toUpperCase();
}

export function Avatar({
	name,
	imageUri,
	size = 44,
	"aria-label": label,
}: AvatarProps): ReactElement {
	const styles = useStyles();
	const borderRadius = Math.min(size * 0.28, radii.list + 2);
	return (
		<View
			role="img"
			accessible={label !== undefined}
			aria-label={label}
			aria-hidden={label === undefined}
			style={[styles.avatar, { width: size, height: size, borderRadius }]}
		>
			{imageUri ? (
				// The disk cache of expo-image is not encrypted.
				<Image
					source={{ uri: imageUri }}
					accessibilityLabel=""
					cachePolicy="none"
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Text
					variant="headline"
					color="primaryText"
					allowFontScaling={false}
					style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
				>
					{getInitials(name)}
				</Text>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	avatar: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.primaryBackground,
	},
}));

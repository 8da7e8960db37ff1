import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ApprovalRequest } from "@/api/generated/types.gen";
import { PersonPhoto } from "@/components/photo/PersonPhoto";
import { SelectionMark, Text, Touchable } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { createThemedStyles, radii, spacing } from "@/theme";

const ESTIMATED_PHOTO_SIZE = 140;

type PhotoTileProps = { request: ApprovalRequest; isSelected: boolean; onPress(): void };

/** A complete request, with a photo as wide as the tile. */
export function PhotoTile({ request, isSelected, onPress }: PhotoTileProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const styles = useStyles();
	const [photoSize, setPhotoSize] = useState(ESTIMATED_PHOTO_SIZE);
	const { fullName, proposal } = request;
	const details = [
		proposal?.role?.name,
		proposal?.site?.name,
		proposal?.expiresOn && t("common.expiry.until", { date: formatDate(proposal.expiresOn) }),
	];

	return (
		<Touchable
			role="checkbox"
			aria-checked={isSelected}
			hapticEffect="selection"
			onPress={onPress}
			style={[styles.tile, isSelected && styles.selected]}
		>
			<View onLayout={({ nativeEvent }) => setPhotoSize(nativeEvent.layout.width)}>
				<PersonPhoto name={fullName} photoPath={proposal?.photoPath} size={photoSize} />
				<View style={styles.mark}>
					<SelectionMark isSelected={isSelected} />
				</View>
			</View>
			<View style={styles.text}>
				<Text variant="calloutStrong" numberOfLines={3}>
					{fullName}
				</Text>
				<Text variant="caption" color="textSecondary">
					{details.join("\n")}
				</Text>
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	tile: {
		flexGrow: 1,
		gap: spacing.sm,
		padding: 6,
		borderWidth: 1,
		borderRadius: radii.card,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryBackground },
	mark: {
		position: "absolute",
		top: spacing.sm,
		right: spacing.sm,
		borderRadius: radii.pill,
		backgroundColor: colors.onFill,
	},
	text: { gap: 2, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));

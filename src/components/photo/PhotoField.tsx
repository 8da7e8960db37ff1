import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import {
	Avatar,
	Icon,
	ListGroup,
	ListRow,
	Sheet,
	Text,
	Touchable,
	useAnnouncement,
	useFieldBinding,
	useIsLargeText,
} from "@/components/ui";
import type { PhotoSource } from "@/services/Services";
import { createThemedStyles, radii, spacing, useTheme } from "@/theme";
import { PersonPhoto } from "./PersonPhoto";
import { usePhotoUpload } from "./usePhotoUpload";

const PHOTO_SIZE = 88;
const BADGE_SIZE = 34;

type PhotoFieldProps = {
	membershipId: string;
	name: string;
	/** The photo of the field's initial value. */
	photoPath: string | null | undefined;
	isReadOnly?: boolean;
	/** Shown beside the photo. */
	children: ReactNode;
};

/** The form field for a person's photoId. A picked photo is uploaded at once. */
export function PhotoField({
	membershipId,
	name,
	photoPath,
	isReadOnly = false,
	children,
}: PhotoFieldProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useStyles();
	const { value, error, onChange } = useFieldBinding<string>();
	const { pickPhoto, previewUri, isUploading } = usePhotoUpload(membershipId, onChange);
	const [isChoosingSource, setIsChoosingSource] = useState(false);
	const errorText = value === "" && error ? t("people.photo.required") : error;
	const isLargeText = useIsLargeText();
	useAnnouncement(errorText);

	function chooseSource(source: PhotoSource): void {
		setIsChoosingSource(false);
		void pickPhoto(source);
	}

	const photo = previewUri ? (
		<Avatar name={name} imageUri={previewUri} size={PHOTO_SIZE} />
	) : (
		<PersonPhoto name={name} photoPath={photoPath} size={PHOTO_SIZE} />
	);
	const label = t(value === "" ? "people.photo.add" : "people.photo.change");

	return (
		<View style={styles.field}>
			<View style={isLargeText ? styles.column : styles.row}>
				{isReadOnly ? (
					photo
				) : (
					<Touchable
						aria-label={label}
						aria-busy={isUploading}
						disabled={isUploading}
						onPress={() => setIsChoosingSource(true)}
					>
						{photo}
						<View style={[styles.badge, Boolean(errorText) && styles.invalidBadge]}>
							{isUploading ? (
								<ActivityIndicator aria-hidden color={colors.textMuted} />
							) : (
								<Icon icon={Camera} size={17} />
							)}
						</View>
					</Touchable>
				)}
				<View style={[styles.details, !isLargeText && styles.fill]}>{children}</View>
			</View>
			{errorText ? (
				<Text variant="caption" role="alert" color="danger">
					{errorText}
				</Text>
			) : null}
			<Sheet
				isOpen={isChoosingSource}
				onClose={() => setIsChoosingSource(false)}
				title={label}
				message={t("people.photo.hint")}
			>
				<ListGroup>
					<ListRow
						icon={Camera}
						title={t("people.photo.camera")}
						onPress={() => chooseSource("camera")}
					/>
					<ListRow
						icon={ImageIcon}
						title={t("people.photo.gallery")}
						onPress={() => chooseSource("gallery")}
					/>
				</ListGroup>
			</Sheet>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	field: { gap: spacing.md, paddingHorizontal: spacing.xs },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.lg + spacing.xs },
	column: { alignItems: "flex-start", gap: spacing.lg },
	details: { gap: spacing.xs, maxWidth: "100%" },
	fill: { flex: 1 },
	badge: {
		position: "absolute",
		right: -spacing.sm,
		bottom: -spacing.sm,
		width: BADGE_SIZE,
		height: BADGE_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: radii.pill,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	invalidBadge: { borderColor: colors.danger },
}));

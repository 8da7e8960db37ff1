import { useQuery } from "@tanstack/react-query";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { createJpegDataUri, readDownloadBody } from "@/api/binary";
import { getScanPhoto } from "@/api/generated/sdk.gen";
import type { ScannedCard } from "@/api/generated/types.gen";
import { Avatar, Banner, LabelledValue, Text, useIsLargeText } from "@/components/ui";
import { spacing } from "@/theme";

const MAX_PHOTO_SIZE = 164;
/** A longer name is set smaller, so that it stays beside the photo. */
const MAX_LARGE_NAME_LENGTH = 28;

type HolderSummaryProps = { scanId: string; card: ScannedCard };

export function HolderSummary({ scanId, card }: HolderSummaryProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const isLargeText = useIsLargeText();
	const { height } = useWindowDimensions();
	const photo = useQuery({
		queryKey: ["scanPhoto", scanId],
		async queryFn({ signal }) {
			const { data } = await getScanPhoto({ client, signal, path: { scanId } });
			return createJpegDataUri(readDownloadBody(data));
		},
		staleTime: "static",
		// The photo leaves memory with its result.
		gcTime: 0,
		meta: { isSilent: true },
	});

	return (
		<>
			<View style={[styles.summary, !isLargeText && styles.row]}>
				<Avatar
					name={card.fullName}
					imageUri={photo.data}
					size={Math.min(MAX_PHOTO_SIZE, height / 5)}
					aria-label={photo.data && t("scan.photo.label", { name: card.fullName })}
				/>
				<View style={styles.facts}>
					<View style={styles.name}>
						<Text variant={card.fullName.length > MAX_LARGE_NAME_LENGTH ? "headline" : "name"}>
							{card.fullName}
						</Text>
						<Text variant="callout" color="textSecondary">
							{card.role.name}
						</Text>
					</View>
					<LabelledValue label={t("common.fields.organisation")} value={card.organisationName} />
					<LabelledValue label={t("common.fields.site")} value={card.site.name} />
				</View>
			</View>
			{photo.isError && (
				<Banner
					tone="warning"
					icon={ImageOff}
					message={t("scan.photo.failed")}
					action={{ label: t("common.retry"), onPress: () => void photo.refetch() }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	summary: { gap: spacing.lg },
	row: { flexDirection: "row", alignItems: "center" },
	facts: { flexShrink: 1, gap: 10 },
	name: { gap: 2 },
});

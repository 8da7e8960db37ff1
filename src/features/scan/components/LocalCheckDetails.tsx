import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatCardNumber } from "@/components/card/formatCardNumber";
import { ListGroup, ListRow, Text } from "@/components/ui";
import type { QrTokenPayload } from "@/domain/qrTokenPayload";
import { useMembership } from "@/stores/AccountContext";
import { useUnsentScanCount } from "@/stores/useUnsentScanCount";
import { spacing } from "@/theme";

type LocalCheckDetailsProps = {
	payload: QrTokenPayload;
	siteName: string | undefined;
};

/** What a token says of its holder, and what a check without the server leaves open. */
export function LocalCheckDetails({ payload, siteName }: LocalCheckDetailsProps): ReactElement {
	const { t } = useTranslation();
	const { organisationName } = useMembership();
	const unsentCount = useUnsentScanCount();

	return (
		<>
			<View style={styles.holder}>
				<Text variant="name">{payload.displayName}</Text>
				<Text variant="callout" color="textSecondary">
					{`${organisationName} · `}
					<Text variant="mono" color="textSecondary">
						{formatCardNumber(payload.cardNumber)}
					</Text>
				</Text>
			</View>
			<ListGroup>
				<ListRow
					icon={ImageOff}
					title={t("scan.local.photo")}
					subtitle={t("scan.local.photoAdvice")}
				/>
				{siteName !== undefined && (
					<ListRow
						icon={MapPinOff}
						title={t("scan.local.site")}
						subtitle={t("scan.local.siteAdvice", { site: siteName })}
					/>
				)}
				{unsentCount > 0 && (
					<ListRow
						icon={CloudUpload}
						title={t("scan.synchronisation.waiting", { count: unsentCount })}
						subtitle={t("scan.local.queueAdvice")}
					/>
				)}
			</ListGroup>
		</>
	);
}

const styles = StyleSheet.create({ holder: { gap: spacing.xs, paddingHorizontal: spacing.xs } });

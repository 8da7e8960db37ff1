import { useNavigation } from "@react-navigation/native";
import Award from "lucide-react-native/icons/award";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ListGroup, ListRow, useIsLargeText } from "@/components/ui";
import { useIsServerReachable } from "@/stores/StoresContext";
import { describeAccreditations, describeCardExpiry } from "../describeCard";
import type { IssuedCardView } from "../hooks/useCardView";
import { useQrCode } from "../hooks/useQrCode";
import { useRecordCardView } from "../hooks/useRecordCardView";
import { useStatusFeedback } from "../hooks/useStatusFeedback";
import { CardFacts } from "./CardFacts";
import { CardFrame } from "./CardFrame";
import { CardIdentity } from "./CardIdentity";
import { OfflineBanner } from "./OfflineBanner";
import { QrPanel } from "./QrPanel";
import { StatusNotice } from "./StatusNotice";

type IssuedCardProps = { view: IssuedCardView; onSwitchOrganisation(): void };

export function IssuedCard({ view, onSwitchOrganisation }: IssuedCardProps): ReactElement {
	const { card, snapshot, photoUri } = view;
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isLargeText = useIsLargeText();
	const code = useQrCode(card, snapshot.offlineToken);
	const isOffline = !useIsServerReachable() || code?.kind === "offline";
	const expiryNotice = isOffline ? null : describeCardExpiry(card, t);
	const status = card.displayStatus;
	useStatusFeedback(status);
	useRecordCardView(code?.kind === "live");

	return (
		<>
			{isOffline && <OfflineBanner verifiedAt={snapshot.serverTime} />}
			{expiryNotice && <Banner tone="warning" icon={CalendarClock} message={expiryNotice} />}
			<CardFrame
				organisationName={card.organisationName}
				employmentType={card.employmentType}
				isMuted={status !== "active"}
				onSwitchOrganisation={onSwitchOrganisation}
			>
				<CardIdentity card={card} photoUri={photoUri} />
				{status === "active" ? <QrPanel code={code} /> : <StatusNotice status={status} />}
				{isLargeText && <CardFacts card={card} />}
			</CardFrame>
			<ListGroup>
				<ListRow
					title={t("card.details.title")}
					subtitle={describeAccreditations(card, isOffline, t)}
					icon={Award}
					tone={card.siteRequirements.every(({ isMet }) => isMet) ? "neutral" : "warning"}
					hasChevron
					onPress={() => navigation.navigate("CardDetails")}
				/>
			</ListGroup>
		</>
	);
}

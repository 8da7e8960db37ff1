import { isSameDay } from "date-fns/isSameDay";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import type { Scan, ScanResult } from "../scan";
import { HolderSummary } from "./HolderSummary";
import { LocalCheckDetails } from "./LocalCheckDetails";
import { MissingAccreditations } from "./MissingAccreditations";
import { ScannedAccreditations } from "./ScannedAccreditations";

type ValidDetailsProps = {
	scan: Scan;
	result: Extract<ScanResult, { verdict: "valid" | "notCleared" }>;
};

export function ValidDetails({ scan, result }: ValidDetailsProps): ReactElement {
	const { t } = useTranslation();
	const { formatTime, formatWeekdayTime } = useDateFormatter();
	const { scanId, payload, site } = scan;
	const { card, checkedAtMs } = result;

	function formatIssueTime(issuedAtMs: number): string {
		const isToday = isSameDay(issuedAtMs, checkedAtMs);
		return isToday ? formatTime(issuedAtMs) : formatWeekdayTime(issuedAtMs);
	}

	return (
		<>
			{payload?.kind === "offline" && (
				<Banner
					tone="warning"
					icon={CloudOff}
					message={t("scan.offlineCredential", { time: formatIssueTime(payload.issuedAt * 1000) })}
				/>
			)}
			{card && <HolderSummary scanId={scanId} card={card} />}
			{result.verdict === "notCleared" && (
				<MissingAccreditations names={result.missingAccreditations} siteName={site?.name} />
			)}
			{card && site && card.site.id !== site.id && (
				<Banner
					tone="primary"
					icon={MapPin}
					message={t("scan.otherSite", { cardSite: card.site.name, site: site.name })}
				/>
			)}
			{card && result.verdict === "valid" && (
				<ScannedAccreditations accreditations={card.accreditations} />
			)}
			{!card && payload && <LocalCheckDetails payload={payload} siteName={site?.name} />}
		</>
	);
}

import { isSameDay } from "date-fns/isSameDay";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, useAnnouncement } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useTimeValue } from "@/stores/useTimeValue";

export function OfflineBanner({ verifiedAt }: { verifiedAt: string }): ReactElement {
	const { t } = useTranslation();
	const { formatTime, formatWeekdayTime } = useDateFormatter();
	const isToday = useTimeValue((nowMs) => isSameDay(verifiedAt, nowMs));
	const time = isToday ? formatTime(verifiedAt) : formatWeekdayTime(verifiedAt);
	const message = t("card.offlineBanner", { time });
	useAnnouncement(message);
	return <Banner tone="warning" icon={CloudOff} message={message} />;
}

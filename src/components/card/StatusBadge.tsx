import Ban from "lucide-react-native/icons/ban";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DisplayStatus } from "@/api/generated";
import { Badge, type IconComponent } from "@/components/ui";
import type { Tone } from "@/theme";

export const STATUS_APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconComponent }> = {
	active: { tone: "success", icon: Check },
	suspended: { tone: "warning", icon: Pause },
	revoked: { tone: "danger", icon: Ban },
	expired: { tone: "danger", icon: CalendarX },
};

type StatusBadgeProps = { status: DisplayStatus; size?: "regular" | "large" };

export function StatusBadge({ status, size }: StatusBadgeProps): ReactElement {
	const { t } = useTranslation();
	return <Badge label={t(`common.status.${status}`)} size={size} {...STATUS_APPEARANCES[status]} />;
}

import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";

type DaysLeftBadgeProps = {
	daysLeft: number;
	/** Leaves more room for the name in a list row. */
	isCompact?: boolean;
};

export function DaysLeftBadge({ daysLeft, isCompact = false }: DaysLeftBadgeProps): ReactElement {
	const { t } = useTranslation();
	const duration = t(isCompact ? "people.days" : "people.daysLeft", { count: daysLeft });
	const label = daysLeft === 0 ? t("people.lastDay") : duration;
	return <Badge tone="warning" icon={Clock} label={label} />;
}

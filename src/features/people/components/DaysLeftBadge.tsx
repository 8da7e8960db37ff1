import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";

export function DaysLeftBadge({ daysLeft }: { daysLeft: number }): ReactElement {
	const { t } = useTranslation();
	const label = daysLeft === 0 ? t("people.lastDay") : t("people.daysLeft", { count: daysLeft });
	return <Badge tone="warning" icon={Clock} label={label} />;
}

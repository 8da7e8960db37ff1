import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { formatCountdown } from "./formatCountdown";

export function LockoutBanner({ secondsLeft }: { secondsLeft: number }): ReactElement {
	const { t } = useTranslation();
	return (
		<Banner
			tone="danger"
			icon={Lock}
			title={t("auth.lockout.title")}
			message={t("auth.lockout.message", { time: formatCountdown(secondsLeft) })}
		/>
	);
}

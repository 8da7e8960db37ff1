import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ScrollScreen, TitleHeader } from "@/components/ui";

type CameraNoticeProps = { state: "undetermined" | "denied" | "failed"; onAction(): void };

/** Says why the camera is not running, and offers the one action that starts it. */
export function CameraNotice({ state, onAction }: CameraNoticeProps): ReactElement {
	const { t } = useTranslation();
	const isProblem = state !== "undetermined";

	return (
		<ScrollScreen header={<TitleHeader title={t("navigation.Scan")} />}>
			<EmptyState
				icon={isProblem ? CameraOff : Camera}
				tone={isProblem ? "warning" : "primary"}
				title={t(`scan.camera.${state}.title`)}
				message={t(`scan.camera.${state}.message`)}
			>
				<Button size="compact" label={t(`scan.camera.${state}.action`)} onPress={onAction} />
			</EmptyState>
		</ScrollScreen>
	);
}

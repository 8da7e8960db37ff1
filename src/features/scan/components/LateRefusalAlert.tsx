import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, Text } from "@/components/ui";
import { describeResult } from "../describeResult";
import { useResultFeedback } from "../hooks/useResultFeedback";
import type { Scan } from "../scan";
import { MissingAccreditations } from "./MissingAccreditations";
import { ResultHeader } from "./ResultHeader";

type LateRefusalAlertProps = { scan: Scan | null; onClose(): void };

/** Names a person whom the server refused after their result had left the screen. */
export function LateRefusalAlert({ scan, onClose }: LateRefusalAlertProps): ReactElement {
	const { t } = useTranslation();
	useResultFeedback(scan);

	const result = scan?.result;
	const text = scan && describeResult(t, scan);
	const key = result?.verdict === "notCleared" ? "notCleared" : "invalid";
	const title = t(`scan.lateAlert.${key}`, {
		name: scan?.payload?.displayName,
		site: scan?.site?.name,
	});

	return (
		<Sheet
			isOpen={scan !== null}
			onClose={onClose}
			title={title}
			header={<ResultHeader verdict={result?.verdict} title={title} subtitle={text?.reason} />}
		>
			<Text>{[t("scan.lateAlert.message"), text?.advice].filter(Boolean).join(" ")}</Text>
			{result?.verdict === "notCleared" && (
				<MissingAccreditations names={result.missingAccreditations} siteName={scan?.site?.name} />
			)}
			<Button label={t("scan.lateAlert.acknowledge")} onPress={onClose} />
		</Sheet>
	);
}

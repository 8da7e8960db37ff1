import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Sheet, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";
import { describeResult } from "../describeResult";
import { useResultFeedback } from "../hooks/useResultFeedback";
import type { Scan } from "../scan";
import { ResultHeader } from "./ResultHeader";
import { ValidDetails } from "./ValidDetails";

type ResultSheetProps = { scan: Scan | null; onClose(): void };

/** Opens at the read, so that its entrance overlaps the check. The camera keeps running behind. */
export function ResultSheet({ scan, onClose }: ResultSheetProps): ReactElement {
	const { t } = useTranslation();
	const { formatTimeWithSeconds } = useDateFormatter();
	useResultFeedback(scan);

	const result = scan?.result;
	const text = scan && describeResult(t, scan);
	const validResult = result && "card" in result ? result : null;
	const checkDescription =
		validResult &&
		t(validResult.card ? "scan.liveCheck" : "scan.localCheck", {
			time: formatTimeWithSeconds(validResult.checkedAtMs),
		});

	return (
		<Sheet
			isOpen={scan !== null}
			isModal={false}
			onClose={onClose}
			title={t("scan.resultLabel")}
			header={
				<ResultHeader
					verdict={result?.verdict}
					title={text?.title ?? ""}
					subtitle={text?.reason ?? checkDescription}
				/>
			}
		>
			{scan && validResult && <ValidDetails key={scan.scanId} scan={scan} result={validResult} />}
			{text?.advice && <Text style={styles.advice}>{text.advice}</Text>}
			{result?.verdict === "invalid" && result.isLocal && (
				<Text variant="caption" color="textMuted" style={styles.advice}>
					{t("scan.localCheck", { time: formatTimeWithSeconds(result.checkedAtMs) })}
				</Text>
			)}
			<Button label={t("scan.next")} icon={ScanLine} isDisabled={!result} onPress={onClose} />
		</Sheet>
	);
}

const styles = StyleSheet.create({ advice: { paddingHorizontal: spacing.xs } });

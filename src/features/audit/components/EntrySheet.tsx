import type { TFunction } from "i18next";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AuditEntry } from "@/api/generated";
import { Banner, Button, LabelledValue, Panel, Sheet } from "@/components/ui";
import { type DateFormatter, useDateFormatter } from "@/i18n";
import type { NamedChoice } from "../auditFilter";
import {
	getActionText,
	getActorName,
	getAppRole,
	getChangedFieldsText,
	getRowCountText,
	getScanOutcome,
	getScanReasonText,
	getTargetName,
} from "../entryText";

type EntrySheetProps = {
	/** Null closes the sheet. */
	entry: AuditEntry | null;
	timeZone: string;
	onClose(): void;
	/** Omitted when the list already shows one person. */
	onShowPerson?(person: NamedChoice): void;
};

type Fact = [label: string, value: string | null | undefined];

function getResultText(entry: AuditEntry, t: TFunction): string | undefined {
	const outcome = getScanOutcome(entry);
	if (outcome === null) return undefined;
	if (outcome !== "invalid") return t("audit.detail.valid");
	return t("audit.detail.invalid", { reason: getScanReasonText(entry.details.scanReason, t) });
}

function getFlagText({ details: { flagReason } }: AuditEntry, t: TFunction): string {
	if (flagReason === "verifier_removed") return t("audit.detail.flaggedVerifier");
	return t("audit.detail.flaggedRefusal", { reason: getScanReasonText(flagReason, t) });
}

function listFacts(entry: AuditEntry, t: TFunction, { formatDateTime }: DateFormatter): Fact[] {
	const { target, details } = entry;
	const appRole = getAppRole(entry);
	return [
		[t(`audit.detail.targets.${target?.type ?? "person"}`), getTargetName(entry, t)],
		[t("audit.detail.actor"), getActorName(entry, t)],
		[t("audit.detail.site"), entry.site?.name],
		[t("audit.detail.result"), getResultText(entry, t)],
		[t("audit.detail.missing"), details.missingAccreditations?.join(", ")],
		[t("audit.detail.changed"), getChangedFieldsText(entry, t)],
		[t("audit.detail.appRole"), appRole && t(`common.appRole.${appRole}`)],
		[t("audit.detail.requirement"), details.requirementName],
		[t("audit.detail.size"), getRowCountText(entry, t)],
		[t("common.reason"), entry.reason],
		[t("audit.detail.uploadedAt"), details.uploadedAt && formatDateTime(details.uploadedAt)],
	];
}

function EntryFacts({ entry }: { entry: AuditEntry }): ReactElement {
	const { t } = useTranslation();
	const dateFormatter = useDateFormatter();
	return (
		<>
			{entry.isFlagged && (
				<Banner
					tone="warning"
					icon={Flag}
					title={t("audit.flagged")}
					message={getFlagText(entry, t)}
				/>
			)}
			<Panel>
				{listFacts(entry, t, dateFormatter).map(([label, value]) =>
					value ? <LabelledValue key={label} label={label} value={value} /> : null,
				)}
				<LabelledValue label={t("audit.detail.entryNumber")} value={entry.id} isMonospace />
			</Panel>
			{entry.action === "verify.scan_offline" && (
				<Banner icon={CloudOff} message={t("audit.detail.offline")} />
			)}
		</>
	);
}

export function EntrySheet({
	entry,
	timeZone,
	onClose,
	onShowPerson,
}: EntrySheetProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const target = entry?.target;
	const timeZoneName = timeZone.replaceAll("_", " ");

	return (
		<Sheet
			isOpen={entry !== null}
			onClose={onClose}
			title={entry ? getActionText(entry, t) : ""}
			message={entry ? `${formatDate(entry.localDate)}, ${entry.localTime} (${timeZoneName})` : ""}
		>
			{entry && <EntryFacts entry={entry} />}
			{onShowPerson && target?.type === "person" && (
				<Button
					variant="secondary"
					label={t("audit.detail.showPerson")}
					onPress={() => {
						onClose();
						onShowPerson({ id: target.id, name: target.name ?? t("audit.deletedUser") });
					}}
				/>
			)}
		</Sheet>
	);
}

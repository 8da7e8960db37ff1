import { useMutation } from "@tanstack/react-query";
import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Pause from "lucide-react-native/icons/pause";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import {
	renewCardsMutation,
	suspendCardsMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import type { BulkResult, PersonSummary } from "@/api/generated/types.gen";
import { showBulkResult } from "@/components/bulk/showBulkResult";
import { MAX_REASON_LENGTH } from "@/components/card/fieldSchemas";
import { useExpiryRange } from "@/components/card/useExpiryRange";
import { BulkActionBar, Button, ConfirmationSheet, DateField } from "@/components/ui";

const MAX_NAME_COUNT = 3;

type BulkAction = "renew" | "suspend";
type BulkActionsProps = { people: PersonSummary[]; onFinish(): void };

/** The floating bar of a selection, and the confirmation of each of its actions. */
export function BulkActions({ people, onFinish }: BulkActionsProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const expiryRange = useExpiryRange();
	const [openAction, setOpenAction] = useState<BulkAction | null>(null);
	const [expiresOn, setExpiresOn] = useState(() =>
		lightFormat(addYears(parseISO(expiryRange.minimumDate), 1), "yyyy-MM-dd"),
	);
	const ids = people.map(({ id }) => id);

	function reportResult(action: BulkAction, result: BulkResult): void {
		showBulkResult(result, {
			describeChanged: (count) => t(`people.bulk.${action}.done`, { count }),
			describeSkipped: (count) => t("people.bulk.skipped", { count }),
		});
		onFinish();
	}

	const renewal = useMutation({
		...renewCardsMutation({ client }),
		onSuccess: (result) => reportResult("renew", result),
	});
	const suspension = useMutation({
		...suspendCardsMutation({ client }),
		onSuccess: (result) => reportResult("suspend", result),
	});

	function listNames(): string {
		const names = people
			.slice(0, MAX_NAME_COUNT)
			.map(({ fullName }) => fullName)
			.join(", ");
		const count = people.length - MAX_NAME_COUNT;
		return count > 0 ? t("people.bulk.namesAndOthers", { names, count }) : names;
	}

	const getButtonProps = (action: BulkAction) => ({
		label: t(`people.bulk.${action}.action`),
		isDisabled: people.length === 0,
		onPress: () => setOpenAction(action),
	});
	const getSheetProps = (action: BulkAction) => ({
		isOpen: openAction === action,
		title: t(`people.bulk.${action}.title`, { count: people.length }),
		message: t(`people.bulk.${action}.message`, { names: listNames() }),
		confirmLabel: t(`people.bulk.${action}.confirm`),
		onClose: () => setOpenAction(null),
	});

	return (
		<>
			<BulkActionBar selectedCount={people.length} onCancel={onFinish}>
				<Button {...getButtonProps("suspend")} size="compact" variant="secondary" icon={Pause} />
				<Button {...getButtonProps("renew")} size="compact" icon={CalendarPlus} />
			</BulkActionBar>
			<ConfirmationSheet
				{...getSheetProps("suspend")}
				isDestructive
				reason={{ maxLength: MAX_REASON_LENGTH, hint: t("people.status.reasonHint") }}
				onConfirm={(reason) => suspension.mutateAsync({ body: { ids, reason } })}
			/>
			<ConfirmationSheet
				{...getSheetProps("renew")}
				reason={{ maxLength: MAX_REASON_LENGTH }}
				onConfirm={(reason) => renewal.mutateAsync({ body: { ids, reason, expiresOn } })}
			>
				<DateField
					{...expiryRange}
					label={t("people.bulk.newExpiry")}
					value={expiresOn}
					error={getFieldErrorMessages(renewal.error).expiresOn}
					onChange={(date) => {
						renewal.reset();
						setExpiresOn(date);
					}}
				/>
			</ConfirmationSheet>
		</>
	);
}

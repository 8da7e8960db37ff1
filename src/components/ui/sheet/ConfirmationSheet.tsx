import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Button } from "../Button";
import { Banner } from "../feedback/Banner";
import { getValidationOptions, useAppForm } from "../form/useAppForm";
import { Sheet } from "./Sheet";

type ConfirmationFormProps = {
	confirmLabel: string;
	/**
	 * Receives the trimmed reason, or "" without `reason`. The button shows a spinner until the
	 * returned promise settles. The caller closes the sheet and reports a failure.
	 */
	onConfirm(reason: string): unknown;
	onClose(): void;
	isDestructive?: boolean;
	/** Adds a required text field. */
	reason?: { label?: string; hint?: string; placeholder?: string; maxLength?: number };
	/** The failure of the last `onConfirm`. */
	error?: string;
	children?: ReactNode;
};

type ConfirmationSheetProps = ConfirmationFormProps & {
	isOpen: boolean;
	/** Names the action and its target, such as "Revoke Mei Lin’s card?". */
	title: string;
	/** Names the consequence. */
	message: string;
};

export function ConfirmationSheet({
	isOpen,
	title,
	message,
	...formProps
}: ConfirmationSheetProps): ReactElement {
	const [hasReason, setHasReason] = useState(false);
	if (!isOpen && hasReason) setHasReason(false);
	return (
		<Sheet
			isOpen={isOpen}
			onClose={formProps.onClose}
			title={title}
			message={message}
			hasChanges={hasReason}
		>
			<ConfirmationForm {...formProps} onHasReasonChange={setHasReason} />
		</Sheet>
	);
}

function ConfirmationForm({
	confirmLabel,
	onConfirm,
	onClose,
	isDestructive = false,
	reason,
	error,
	children,
	onHasReasonChange,
}: ConfirmationFormProps & { onHasReasonChange(hasReason: boolean): void }): ReactElement {
	const { t } = useTranslation();
	const reasonSchema = z
		.string()
		.trim()
		.min(reason ? 1 : 0)
		.max(reason?.maxLength ?? Number.MAX_SAFE_INTEGER);
	const form = useAppForm({
		...getValidationOptions(z.object({ reason: reasonSchema })),
		defaultValues: { reason: "" },
		onSubmit: ({ value }) => onConfirm(value.reason.trim()),
	});

	return (
		<form.AppForm>
			{children}
			{reason && (
				<form.AppField
					name="reason"
					listeners={{ onChange: ({ value }) => onHasReasonChange(value.trim() !== "") }}
				>
					{(field) => (
						<field.TextField
							multiline
							label={reason.label ?? t("common.reason")}
							hint={reason.hint}
							placeholder={reason.placeholder}
						/>
					)}
				</form.AppField>
			)}
			{error ? <Banner tone="danger" message={error} /> : null}
			<View style={styles.buttons}>
				<form.SubmitButton
					label={confirmLabel}
					variant={isDestructive ? "dangerFilled" : "primary"}
				/>
				<Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
			</View>
		</form.AppForm>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 10 } });

import type { StaticScreenProps } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import {
	addAccreditation,
	removeAccreditation,
	updateAccreditation,
} from "@/api/generated/sdk.gen";
import type { Accreditation, AccreditationFields, Person } from "@/api/generated/types.gen";
import { zAccreditationFields } from "@/api/generated/zod.gen";
import {
	Button,
	ConfirmationSheet,
	getValidationOptions,
	ScrollScreen,
	StackHeader,
	setServerErrors,
	showToast,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import { AccreditationSuggestions } from "./components/AccreditationSuggestions";
import { useStorePerson } from "./hooks/usePerson";

const formSchema = zAccreditationFields.extend({
	name: z.string().trim().pipe(zAccreditationFields.shape.name),
});

type AccreditationScreenProps = StaticScreenProps<{
	membershipId: string;
	fullName: string;
	/** Absent for a new one. */
	accreditation?: Accreditation;
	initialName?: string;
}>;

function getInitialValues(accreditation?: Accreditation, initialName = ""): AccreditationFields {
	return {
		name: accreditation?.name ?? initialName,
		issuer: accreditation?.issuer ?? "",
		number: accreditation?.number ?? "",
		expiresOn: accreditation?.expiresOn ?? null,
		notes: accreditation?.notes ?? "",
	};
}

export function AccreditationScreen({ route }: AccreditationScreenProps): ReactElement {
	const { membershipId: id, fullName, accreditation, initialName } = route.params;
	const { t } = useTranslation();
	const client = useApiClient();
	const storePerson = useStorePerson();
	const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

	const form = useAppForm({
		...getValidationOptions(formSchema),
		defaultValues: getInitialValues(accreditation, initialName),
		async onSubmit({ value }): Promise<void> {
			await save.mutateAsync(value);
		},
	});
	const name = useStore(form.store, (state) => state.values.name);
	const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

	function returnToEditor(person: Person, message: string): void {
		setIsConfirmingRemoval(false);
		storePerson(person);
		showToast({ tone: "success", message });
		leaveScreen();
	}

	const save = useMutation({
		mutationFn: (body: AccreditationFields) =>
			accreditation
				? updateAccreditation({ client, path: { id, accreditationId: accreditation.id }, body })
				: addAccreditation({ client, path: { id }, body }),
		onSuccess: ({ data }) => returnToEditor(data, t("people.accreditations.saved")),
		onError: (error) => setServerErrors(form, getFieldErrorMessages(error)),
	});
	const removal = useMutation({
		mutationFn: (accreditationId: string) =>
			removeAccreditation({ client, path: { id, accreditationId } }),
		onSuccess: ({ data }) => returnToEditor(data, t("people.accreditations.remove.done")),
	});

	const title = t(accreditation ? "people.accreditations.edit" : "people.accreditations.add");
	const placeholder = t("common.optional");

	return (
		<form.AppForm>
			<ScrollScreen
				header={
					<StackHeader
						title={title}
						actions={<form.SubmitButton size="pill" label={t("common.save")} />}
					/>
				}
			>
				<form.AppField name="name">
					{(field) => <field.TextField label={t("people.accreditations.name")} />}
				</form.AppField>
				<AccreditationSuggestions
					text={name}
					onSelect={(suggestion) => form.setFieldValue("name", suggestion)}
				/>
				<form.AppField name="issuer">
					{(field) => (
						<field.TextField
							label={t("people.accreditations.issuer")}
							placeholder={placeholder}
							autoCapitalize="words"
						/>
					)}
				</form.AppField>
				<form.AppField name="number">
					{(field) => (
						<field.TextField
							label={t("people.accreditations.number")}
							placeholder={placeholder}
							autoCapitalize="characters"
							autoCorrect={false}
						/>
					)}
				</form.AppField>
				<form.AppField name="expiresOn">
					{(field) => (
						<field.DateField
							label={t("common.fields.expires")}
							placeholder={t("common.expiry.noExpiry")}
							isClearable
						/>
					)}
				</form.AppField>
				<form.AppField name="notes">
					{(field) => (
						<field.TextField
							multiline
							label={t("people.accreditations.notes")}
							placeholder={placeholder}
						/>
					)}
				</form.AppField>
				{accreditation && (
					<>
						<Button
							variant="danger"
							size="compact"
							icon={Trash}
							label={t("people.accreditations.remove.action")}
							onPress={() => setIsConfirmingRemoval(true)}
						/>
						<ConfirmationSheet
							isOpen={isConfirmingRemoval}
							title={t("people.accreditations.remove.title", { accreditation: accreditation.name })}
							message={t("people.accreditations.remove.message", { name: fullName })}
							confirmLabel={t("common.remove")}
							isDestructive
							onConfirm={() => removal.mutateAsync(accreditation.id)}
							onClose={() => setIsConfirmingRemoval(false)}
						/>
					</>
				)}
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}

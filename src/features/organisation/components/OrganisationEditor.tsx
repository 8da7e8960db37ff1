import { useStore } from "@tanstack/react-form";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import type { Organisation } from "@/api/generated";
import {
	getOrganisationQueryKey,
	listTimeZonesOptions,
	updateOrganisationMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import {
	getValidationOptions,
	ListGroup,
	ScrollScreen,
	StackHeader,
	showToast,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import { useStores } from "@/stores/StoresContext";
import {
	getSettingsChanges,
	getSettingsValues,
	offlineHoursSchema,
	type SettingsValues,
	settingsSchema,
} from "../settingsValues";
import { createTimeZoneOptions } from "../timeZones";
import { InviteCodeSection } from "./InviteCodeSection";

export function OrganisationEditor({ organisation }: { organisation: Organisation }): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const { session } = useStores();
	const timeZones = useQuery(listTimeZonesOptions({ client })).data?.items ?? [];
	const [initialValues, setInitialValues] = useState(getSettingsValues(organisation));

	const form = useAppForm({
		...getValidationOptions(settingsSchema),
		defaultValues: initialValues,
		onSubmit: ({ value }): Promise<unknown> => saveSettings(value),
	});
	const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
	const isTouched = useStore(form.store, (state) => state.isTouched);
	const offlineHoursText = useStore(form.store, (state) => state.values.offlineHours);
	const offlineHours = offlineHoursSchema.catch(organisation.offlineHours).parse(offlineHoursText);
	const { discardSheet } = useDiscardGuard(hasChanges);

	// The form follows a refetch until its first edit.
	const storedValues = getSettingsValues(organisation);
	if (!isTouched && JSON.stringify(storedValues) !== JSON.stringify(initialValues)) {
		setInitialValues(storedValues);
	}

	const update = useMutation({
		...updateOrganisationMutation({ client }),
		onSuccess(savedOrganisation) {
			const savedValues = getSettingsValues(savedOrganisation);
			queryClient.setQueryData(getOrganisationQueryKey({ client }), savedOrganisation);
			setInitialValues(savedValues);
			form.reset(savedValues);
			Keyboard.dismiss();
			showToast({ tone: "success", message: t("organisation.saved") });
			// The account holds the organisation's name. After a failure, the next reload updates it.
			session.reloadAccountSilently();
		},
	});

	function saveSettings(values: SettingsValues): Promise<unknown> {
		return update.mutateAsync({ body: getSettingsChanges(initialValues, values) });
	}

	const saveButton = (
		<form.SubmitButton size="pill" label={t("common.save")} isDisabled={!hasChanges} />
	);

	return (
		<form.AppForm>
			<ScrollScreen header={<StackHeader title={t("organisation.title")} actions={saveButton} />}>
				<InviteCodeSection organisation={organisation} />
				<form.AppField name="name">
					{(field) => (
						<field.TextField
							label={t("organisation.name")}
							hint={t("organisation.nameHint")}
							autoCapitalize="words"
						/>
					)}
				</form.AppField>
				<form.AppField name="timeZone">
					{(field) => (
						<field.SelectField
							label={t("organisation.timeZone")}
							hint={t("organisation.timeZoneHint")}
							options={createTimeZoneOptions(timeZones, organisation.timeZone)}
						/>
					)}
				</form.AppField>
				<form.AppField name="offlineHours">
					{(field) => (
						<field.TextField
							label={t("organisation.offlineHours")}
							hint={t("organisation.offlineHoursHint", { count: offlineHours })}
							inputMode="numeric"
						/>
					)}
				</form.AppField>
				<ListGroup>
					<form.AppField name="remindersEnabled">
						{(field) => (
							<field.SwitchRow
								title={t("organisation.reminders")}
								subtitle={t("organisation.remindersHint")}
							/>
						)}
					</form.AppField>
				</ListGroup>
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}

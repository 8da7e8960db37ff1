import { useStore } from "@tanstack/react-form";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import { updatePersonMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { Person, PersonSummary } from "@/api/generated/types.gen";
import { zPersonChanges } from "@/api/generated/zod.gen";
import { hasErrorCode } from "@/api/problem";
import { fullNameSchema } from "@/components/card/fieldSchemas";
import {
	getValidationOptions,
	setServerErrors,
	showToast,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import {
	getEdits,
	getPersonValues,
	hasEditableCard,
	listChangedFields,
	type PersonField,
	type PersonValues,
} from "../personValues";
import { useStorePerson } from "./usePerson";

// The other fields are pickers, which cannot be emptied.
const typedFieldsSchema = z.object({
	fullName: fullNameSchema,
	complianceNotes: zPersonChanges.shape.complianceNotes.unwrap(),
}) as z.ZodType as z.ZodType<unknown, PersonValues>;

/**
 * The editor's form. `profile` is the list's summary until `person` has loaded. When a newer
 * revision arrives, the admin's edits are kept and every other field takes its new value.
 */
export function usePersonForm(profile: Person | PersonSummary, person: Person | undefined) {
	const { t } = useTranslation();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const storePerson = useStorePerson();
	/** The revision that the form's values are edits of. */
	const [base, setBase] = useState({ values: getPersonValues(profile), person });
	/** The fields that someone else changed during the edit, or null without a conflict. */
	const [conflictFields, setConflictFields] = useState<PersonField[] | null>(null);

	const form = useAppForm({
		...getValidationOptions(typedFieldsSchema),
		defaultValues: base.values,
		// The field with the error can be scrolled out of view.
		onSubmitInvalid: () => showToast({ tone: "danger", message: t("errors.validation_failed") }),
		async onSubmit({ value }): Promise<void> {
			if (!base.person) return;
			const edits = getEdits(base.values, value);
			const changes = hasEditableCard(base.person) ? edits : { fullName: edits.fullName };
			const body = { ...changes, updatedAt: base.person.updatedAt };
			await save.mutateAsync({ path: { id: profile.id }, body });
		},
	});
	const hasChanges = useStore(
		form.store,
		({ values }) => listChangedFields(base.values, values).length > 0,
	);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

	const save = useMutation({
		...updatePersonMutation({ client }),
		meta: { handledCodes: ["person_changed"] },
		onSuccess(savedPerson) {
			const values = getPersonValues(savedPerson);
			form.reset(values);
			setBase({ values, person: savedPerson });
			setConflictFields(null);
			storePerson(savedPerson);
			showToast({
				tone: "success",
				message: t("people.editor.saved", { name: savedPerson.fullName }),
			});
			leaveScreen();
		},
		async onError(error) {
			setServerErrors(form, getFieldErrorMessages(error));
			if (!hasErrorCode(error, "person_changed", "person_not_approved", "not_found")) return;
			setConflictFields([]);
			await queryClient.invalidateQueries();
		},
	});

	const rebaseEdits = useEffectEvent((latestPerson: Person) => {
		const latestValues = getPersonValues(latestPerson);
		const edits = getEdits(base.values, form.state.values);
		const changedFields = listChangedFields(base.values, latestValues);
		for (const field of changedFields) {
			if (!(field in edits)) form.setFieldValue(field, latestValues[field]);
		}
		// The fields of a card that has just been issued were not part of the edit.
		const isCardIssued =
			base.person && !hasEditableCard(base.person) && hasEditableCard(latestPerson);
		if (base.person && hasChanges && !isCardIssued && changedFields.length > 0) {
			setConflictFields(changedFields);
		}
		setBase({ values: latestValues, person: latestPerson });
	});
	useEffect(() => {
		if (person) rebaseEdits(person);
	}, [person]);

	return {
		form,
		hasChanges,
		conflictFields,
		dismissConflict: () => setConflictFields(null),
		discardSheet,
	};
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getErrorMessage } from "@/api/errorMessage";
import { zNameInput } from "@/api/generated/zod.gen";
import { hasErrorCode } from "@/api/problem";
import {
	getValidationOptions,
	Sheet,
	setServerErrors,
	submitForm,
	useAppForm,
} from "@/components/ui";

const nameFormSchema = z.object({ name: z.string().trim().pipe(zNameInput.shape.name) });

/** A rejection with name_taken appears under the field. The caller closes the sheet. */
type SubmitName = (name: string) => Promise<unknown>;

type NameSheetProps = { isOpen: boolean; title: string; onSubmit: SubmitName; onClose(): void };

/** Asks for the name of a new site or role. */
export function NameSheet({ onSubmit, ...sheetProps }: NameSheetProps): ReactElement {
	const [hasChanges, setHasChanges] = useState(false);
	if (!sheetProps.isOpen && hasChanges) setHasChanges(false);
	return (
		<Sheet {...sheetProps} hasChanges={hasChanges}>
			<NameForm onSubmit={onSubmit} onChange={(name) => setHasChanges(name.trim() !== "")} />
		</Sheet>
	);
}

type NameFormProps = { onSubmit: SubmitName; onChange(name: string): void };

function NameForm({ onSubmit, onChange }: NameFormProps): ReactElement {
	const { t } = useTranslation();
	const form = useAppForm({
		...getValidationOptions(nameFormSchema),
		defaultValues: { name: "" },
		onSubmit: ({ value, formApi }) =>
			onSubmit(value.name.trim()).catch((error: unknown) => {
				if (hasErrorCode(error, "name_taken")) {
					setServerErrors(formApi, { name: getErrorMessage(error) });
				}
			}),
	});

	return (
		<form.AppForm>
			<form.AppField name="name" listeners={{ onChange: ({ value }) => onChange(value) }}>
				{(field) => (
					<field.TextField
						autoFocus
						label={t("people.cardFields.name")}
						enterKeyHint="done"
						onSubmitEditing={() => submitForm(form)}
					/>
				)}
			</form.AppField>
			<form.SubmitButton label={t("common.add")} />
		</form.AppForm>
	);
}

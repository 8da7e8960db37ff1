import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getFieldErrorMessages } from "@/api/errorMessage";
import { zNameInput } from "@/api/generated/zod.gen";
import {
	getValidationOptions,
	Sheet,
	setServerErrors,
	submitForm,
	useAppForm,
} from "@/components/ui";

const nameFormSchema = z.object({ name: z.string().trim().pipe(zNameInput.shape.name) });

type NameFormProps = {
	/** A rejection's field error appears under the field. The caller closes the sheet. */
	onSubmit(name: string): Promise<unknown>;
	/** Makes it a rename. */
	initialName?: string;
	label?: string;
	/** Rendered under the button, for the text typed so far. */
	renderFooter?(name: string): ReactNode;
};

type NameSheetProps = NameFormProps & {
	isOpen: boolean;
	title: string;
	message?: string;
	onClose(): void;
};

/** Asks for the name of a site, a role or a requirement. */
export function NameSheet({
	isOpen,
	title,
	message,
	onClose,
	...formProps
}: NameSheetProps): ReactElement {
	const [hasChanges, setHasChanges] = useState(false);
	if (!isOpen && hasChanges) setHasChanges(false);
	return (
		<Sheet
			isOpen={isOpen}
			title={title}
			message={message}
			onClose={onClose}
			hasChanges={hasChanges}
		>
			<NameForm {...formProps} onHasChangesChange={setHasChanges} />
		</Sheet>
	);
}

function NameForm({
	onSubmit,
	initialName = "",
	label,
	renderFooter,
	onHasChangesChange,
}: NameFormProps & { onHasChangesChange(hasChanges: boolean): void }): ReactElement {
	const { t } = useTranslation();
	const form = useAppForm({
		...getValidationOptions(nameFormSchema),
		defaultValues: { name: initialName },
		onSubmit: ({ value, formApi }) =>
			onSubmit(value.name.trim()).catch((error: unknown) =>
				setServerErrors(formApi, getFieldErrorMessages(error)),
			),
	});

	return (
		<form.AppForm>
			<form.AppField
				name="name"
				listeners={{ onChange: ({ value }) => onHasChangesChange(value.trim() !== initialName) }}
			>
				{(field) => (
					<field.TextField
						autoFocus={initialName === ""}
						label={label ?? t("people.cardFields.name")}
						enterKeyHint="done"
						onSubmitEditing={() => submitForm(form)}
					/>
				)}
			</form.AppField>
			<form.SubmitButton label={t(initialName ? "common.save" : "common.add")} />
			{renderFooter && (
				<form.Subscribe selector={(state) => state.values.name}>
					{(name) => renderFooter(name)}
				</form.Subscribe>
			)}
		</form.AppForm>
	);
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField, useFieldBinding } from "@/components/ui";

/** The form field in which an admin types another person's name, so it offers no autofill. */
export function FullNameField(): ReactElement {
	const { t } = useTranslation();
	const { onChange, ...binding } = useFieldBinding<string>();
	return (
		<TextField
			{...binding}
			label={t("common.fields.fullName")}
			autoCapitalize="words"
			autoComplete="off"
			autoCorrect={false}
			onChangeText={onChange}
		/>
	);
}

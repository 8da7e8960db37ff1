// Hermes has no Intl.PluralRules, which i18next needs to select `_one` and `_other` keys.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { z } from "zod";
import { en } from "./en";
import { fr } from "./fr";
import { getValidationMessage } from "./validationMessages";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	resources: { en: { translation: en }, fr: { translation: fr } },
	lng: "en",
	fallbackLng: "en",
	initAsync: false,
	// React Native renders text, not HTML: escaping would show "O&#39;Connor".
	interpolation: { escapeValue: false },
});

z.config({ customError: (issue) => getValidationMessage(issue, i18n.t) });

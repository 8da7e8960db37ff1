import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup, Section } from "@/components/ui";
import { LANGUAGES } from "@/i18n";
import { usePreference, useStores } from "@/stores/StoresContext";
import { useMailLanguageSync } from "../hooks/useMailLanguageSync";
import { PreferenceRow } from "./PreferenceRow";

const LANGUAGE_VALUES = ["system", ...LANGUAGES] as const;
const THEME_VALUES = ["system", "light", "dark"] as const;

export function PreferencesSection(): ReactElement {
	const { t } = useTranslation();
	const { preferences } = useStores();
	const language = usePreference("language");
	const theme = usePreference("theme");
	useMailLanguageSync();

	return (
		<Section title={t("settings.sections.preferences")}>
			<ListGroup>
				<PreferenceRow
					icon={Languages}
					title={t("settings.language.title")}
					options={LANGUAGE_VALUES.map((value) => ({
						value,
						label: t(`settings.language.${value}`),
					}))}
					value={language}
					onChange={(value) => preferences.setState({ language: value })}
				/>
				<PreferenceRow
					icon={SunMoon}
					title={t("settings.theme.title")}
					options={THEME_VALUES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
					value={theme}
					onChange={(value) => preferences.setState({ theme: value })}
				/>
			</ListGroup>
		</Section>
	);
}

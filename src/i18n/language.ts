import { useSyncExternalStore } from "react";
import { i18n } from "./instance";

export const LANGUAGES = ["en", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language of a BCP 47 tag such as "fr-CA", or English. */
export function resolveLanguage(languageTag: string): Language {
	const [languageCode] = languageTag.toLowerCase().split("-");
	return LANGUAGES.find((language) => language === languageCode) ?? "en";
}

export function getLanguage(): Language {
	return resolveLanguage(i18n.language);
}

export function setLanguage(language: Language): void {
	i18n.changeLanguage(language);
}

function subscribeToLanguage(listener: () => void): () => void {
	i18n.on("languageChanged", listener);
	return () => i18n.off("languageChanged", listener);
}

export function useLanguage(): Language {
	return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

import { i18n, resolveLanguage } from ".";
import { en } from "./en";
import { fr } from "./fr";

function getPlaceholders(resource) {
	if (typeof resource === "string") return [...new Set(resource.match(/(?<={{)\w+/g))].sort();
	return Object.fromEntries(
		Object.entries(resource).map(([key, value]) => [key, getPlaceholders(value)]),
	);
}

it("has the same keys and placeholders in French as in English", () => {
	expect(getPlaceholders(fr)).toEqual(getPlaceholders(en));
});

it.each([
	["fr-CA", "fr"],
	["en-GB", "en"],
	["de-DE", "en"],
])("resolves the language tag %s to %s", (languageTag, expectedLanguage) => {
	expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});

it("interpolates text without HTML escaping", () => {
	expect(i18n.t("common.clearField", { label: "O'Connor & Co" })).toBe("Clear O'Connor & Co");
});

it("applies the French singular to 0 without a native Intl.PluralRules", () => {
	const intlProperty = jest.replaceProperty(globalThis, "Intl", {
		NumberFormat: Intl.NumberFormat,
	});
	jest.isolateModules(() => {
		const isolatedI18n = require("./instance").i18n;

		expect(isolatedI18n.t("common.selectedCount", { count: 0, lng: "fr" })).toBe("0 sélectionné");
	});
	intlProperty.restore();
});

import { normaliseText } from "@/i18n";

const MAX_SUGGESTION_COUNT = 6;

/** As the server compares names: without case, accents, spaces or hyphens. */
export function getNameKey(name: string): string {
	return normaliseText(name).replace(/[\s-]/g, "");
}

/** The names in use that contain `typedText`, except those in `excludedNames`. */
export function listSuggestions(
	names: string[],
	typedText: string,
	excludedNames: string[],
): string[] {
	const excludedKeys = excludedNames.map(getNameKey);
	const typedKey = getNameKey(typedText);
	return names
		.filter(
			(name) => getNameKey(name).includes(typedKey) && !excludedKeys.includes(getNameKey(name)),
		)
		.slice(0, MAX_SUGGESTION_COUNT);
}

export { type DateFormatter, useDateFormatter } from "./dateFormatter";
export { i18n } from "./instance";
export {
	getLanguage,
	LANGUAGES,
	type Language,
	resolveLanguage,
	setLanguage,
	useLanguage,
} from "./language";
export { normaliseText } from "./normaliseText";

// The characters with which a spreadsheet starts a formula, and their full-width forms.
const FORMULA_TEXT = /^'*[=+\-@\t\r＝＋－＠]/;

/**
 * Prefixes an apostrophe to text that a spreadsheet would evaluate. Unlike csv-stringify's
 * escape_formulas, it also prefixes text that looks escaped already, so that it can be reversed.
 */
export function escapeFormula(text: string): string {
	return FORMULA_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
	return text.startsWith("'") && FORMULA_TEXT.test(text) ? text.slice(1) : text;
}

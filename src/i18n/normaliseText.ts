/** Lowercases `text` and removes its accents. */
export function normaliseText(text: string): string {
	return text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();
}

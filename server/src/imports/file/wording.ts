export function removeAccents(text: string): string {
	return text.normalize("NFKD").replace(/\p{Mark}/gu, "");
}

/** Lower-case letters and digits: "E-mail Address *" and "email_address" have the same key. */
function getWordingKey(text: string): string {
	return removeAccents(text)
		.toLowerCase()
		.replace(/[^\p{Letter}\p{Number}]/gu, "");
}

export interface WordingMatch<Term> {
	term: Term;
	/** The wording's position in its term's list: 0 is the most specific. */
	rank: number;
}

/** `wordingsByTerm` holds comma-separated wordings. Returns a function that looks a text up. */
export function createWordingLookup<Term extends string>(
	wordingsByTerm: Record<Term, string>,
): (text: string) => WordingMatch<Term> | undefined {
	const matchesByKey = new Map<string, WordingMatch<Term>>();
	for (const [term, wordings] of Object.entries(wordingsByTerm) as [Term, string][]) {
		for (const [rank, wording] of wordings.split(",").entries()) {
			matchesByKey.set(getWordingKey(wording), { term, rank });
		}
	}
	return (text) => matchesByKey.get(getWordingKey(text));
}

import type { TFunction } from "i18next";
import type { Scan } from "./scan";

type ResultText = {
	title: string;
	/** The reason of a refusal; null for a valid card, which shows how it was checked instead. */
	reason: string | null;
	/** What the verifier does next. */
	advice: string | null;
};

export function describeResult(t: TFunction, { result, site }: Scan): ResultText {
	const verdict = result?.verdict ?? "checking";
	const title = t(`scan.verdict.${verdict}`, { site: site?.name });
	switch (result?.verdict) {
		case "invalid":
			return {
				title,
				reason: t(`scan.invalid.${result.reason}.title`),
				advice: t(`scan.invalid.${result.reason}.advice`),
			};
		case "unverifiable":
			return {
				title,
				reason: t(`scan.unverifiable.${result.reason}.title`),
				advice: t(`scan.unverifiable.${result.reason}.advice`),
			};
		default:
			return { title, reason: null, advice: null };
	}
}

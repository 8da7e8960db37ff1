import { format, parseISO } from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import type { LocalisedMailContent, MailContent } from "../mail/mailer.ts";

export interface Expiry {
	/** Null for the card. */
	accreditationName: string | null;
	expiresOn: string;
	daysLeft: number;
}

function describeInEnglish({ accreditationName, daysLeft }: Expiry): string {
	const when = ["today", "tomorrow"][daysLeft] ?? `in ${daysLeft} days`;
	return `${accreditationName ?? "Your card"} expires ${when}`;
}

function describeInFrench({ accreditationName, daysLeft }: Expiry): string {
	const when = ["aujourd’hui", "demain"][daysLeft] ?? `dans ${daysLeft} jours`;
	return `${accreditationName ?? "Votre carte"} expire ${when}`;
}

function createEnglishMail(organisationName: string, expiries: [Expiry, ...Expiry[]]): MailContent {
	return {
		subject: `${describeInEnglish(expiries[0])} – ${organisationName}`,
		paragraphs: [
			`A reminder from ${organisationName}:`,
			"Ask your administrator about renewing, so that you are not turned away at the gate.",
		],
		listItems: expiries.map((expiry) => {
			const date = format(parseISO(expiry.expiresOn), "PPP", { locale: enGB });
			return `${describeInEnglish(expiry)} (last valid day: ${date})`;
		}),
	};
}

function createFrenchMail(organisationName: string, expiries: [Expiry, ...Expiry[]]): MailContent {
	return {
		subject: `${describeInFrench(expiries[0])} – ${organisationName}`,
		paragraphs: [
			`${organisationName} vous rappelle :`,
			"Demandez le renouvellement à votre administrateur pour éviter un refus à l’entrée.",
		],
		listItems: expiries.map((expiry) => {
			const date = format(parseISO(expiry.expiresOn), "PPP", { locale: fr });
			return `${describeInFrench(expiry)} (dernier jour de validité : ${date})`;
		}),
	};
}

/** `expiries` is ordered by date: the first one gives the subject. */
export function createExpiryMail(
	organisationName: string,
	expiries: [Expiry, ...Expiry[]],
): LocalisedMailContent {
	return {
		en: createEnglishMail(organisationName, expiries),
		fr: createFrenchMail(organisationName, expiries),
	};
}

import type { LocalisedMailContent } from "../mail/mailer.ts";

/** Counts only: a message in an admin's mailbox cannot be erased when a person is deleted. */
export interface DigestLine {
	/** Null for cards. */
	accreditationName: string | null;
	expiringCount: number;
	withinWeekCount: number;
}

export function createDigestMail(
	organisationName: string,
	lines: DigestLine[],
): LocalisedMailContent {
	return {
		en: {
			subject: `Expiring soon at ${organisationName}`,
			paragraphs: [
				`These cards and accreditations at ${organisationName} expire in the next 30 days:`,
				"To see whose they are, open People in Crewmark, then choose “Expiring” or “Accreditation expiring”. Holders get their own reminders.",
			],
			listItems: lines.map(
				({ accreditationName, expiringCount, withinWeekCount }) =>
					`${accreditationName ?? "Cards"}: ${expiringCount} (${withinWeekCount} within 7 days)`,
			),
		},
		fr: {
			subject: `Expirations à venir chez ${organisationName}`,
			paragraphs: [
				`Ces cartes et habilitations de ${organisationName} expirent dans les 30 prochains jours :`,
				"Pour voir qui est concerné, ouvrez l’onglet Équipe de Crewmark, puis choisissez « À renouveler » ou « Habilitation à renouveler ». Les titulaires reçoivent leurs propres rappels.",
			],
			listItems: lines.map(
				({ accreditationName, expiringCount, withinWeekCount }) =>
					`${accreditationName ?? "Cartes"} : ${expiringCount} (dont ${withinWeekCount} sous 7 jours)`,
			),
		},
	};
}

import type { LocalisedMailContent } from "../mail/mailer.ts";

export function createApprovalMail(
	organisationName: string,
	hasCard: boolean,
): LocalisedMailContent {
	return {
		en: {
			subject: `${organisationName} approved your request`,
			paragraphs: [
				`An administrator approved your request to join ${organisationName}.`,
				hasCard
					? "Your card is ready. Open Crewmark to show it."
					: "Open Crewmark to get started. Your card will appear there once it is issued.",
			],
		},
		fr: {
			subject: `${organisationName} a approuvé votre demande`,
			paragraphs: [
				`Un administrateur a approuvé votre demande pour rejoindre ${organisationName}.`,
				hasCard
					? "Votre carte est prête. Ouvrez Crewmark pour la présenter."
					: "Ouvrez Crewmark pour commencer. Votre carte y apparaîtra dès qu’elle sera émise.",
			],
		},
	};
}

export function createRejectionMail(
	organisationName: string,
	reason: string,
): LocalisedMailContent {
	return {
		en: {
			subject: `${organisationName} did not approve your request`,
			paragraphs: [
				`An administrator rejected your request to join ${organisationName}.`,
				`Reason: ${reason}`,
				"You can apply again in Crewmark.",
			],
		},
		fr: {
			subject: `${organisationName} n’a pas approuvé votre demande`,
			paragraphs: [
				`Un administrateur a refusé votre demande pour rejoindre ${organisationName}.`,
				`Motif : ${reason}`,
				"Vous pouvez refaire une demande dans Crewmark.",
			],
		},
	};
}

import type { LocalisedMailContent } from "../mail/mailer.ts";

/** The same for an address with and without an account. */
export function createInvitationMail(
	organisationName: string,
	{ email, fullName }: { email: string; fullName: string },
): LocalisedMailContent {
	return {
		en: {
			subject: `${organisationName} has invited you to get your ID card`,
			paragraphs: [
				`Hello ${fullName}, ${organisationName} has invited you to carry your ID card on your phone. To get it:`,
				"An administrator then checks your photo and issues your card.",
				"The invitation lasts 30 days. If you weren't expecting it, you can ignore this e-mail.",
			],
			listItems: [
				"Install the Crewmark app.",
				`Sign in with a code sent to ${email}.`,
				"Open the invitation, take your photo and accept.",
			],
		},
		fr: {
			subject: `${organisationName} vous invite à obtenir votre carte professionnelle`,
			paragraphs: [
				`Bonjour ${fullName}, ${organisationName} vous invite à avoir votre carte professionnelle sur votre téléphone. Pour l’obtenir :`,
				"Un administrateur vérifie ensuite votre photo et délivre votre carte.",
				"L’invitation est valable 30 jours. Si vous ne l’attendiez pas, ignorez cet e-mail.",
			],
			listItems: [
				"Installez l’application Crewmark.",
				`Connectez-vous avec un code envoyé à ${email}.`,
				"Ouvrez l’invitation, prenez votre photo et acceptez.",
			],
		},
	};
}

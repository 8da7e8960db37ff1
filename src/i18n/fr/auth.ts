import type { auth as english } from "../en/auth";

export const auth: typeof english = {
	signIn: {
		title: "Connexion à Crewmark",
		tagline: "Votre carte professionnelle, toujours à jour.",
		password: "Mot de passe",
		submit: "Se connecter",
		requestCode: "Recevoir un code par e-mail",
		codeHint: "Première visite ou mot de passe oublié ?\nConnectez-vous avec un code.",
		wrongCredentials: "E-mail ou mot de passe incorrect. Réessayez, ou demandez un code.",
	},
	code: {
		title: "Consultez vos e-mails",
		message: "Saisissez le code à 6 chiffres envoyé à {{email}}.",
		label: "Code",
		hint: "Il est valable 10 minutes. Rien reçu ? Vérifiez vos indésirables.",
		wrong: "Ce code est incorrect ou a expiré.",
		resend: "Envoyer un nouveau code",
		resendIn: "Nouveau code dans {{time}}",
		resent: "Nouveau code envoyé.",
		rateLimited:
			"Impossible d’envoyer un autre code pour l’instant. Utilisez le dernier reçu, ou patientez.",
	},
	lockout: {
		title: "Bloqué après trop de tentatives",
		message: "Vous pourrez réessayer dans {{time}}.",
	},
};

import type { membership as english } from "../en/membership";

export const membership: typeof english = {
	state: {
		pending: "En attente d’approbation",
		rejected: "Demande refusée",
		removed: "Accès retiré",
	},
	switcher: {
		title: "Vos organisations",
		open: "Changer d’organisation",
		empty:
			"Vous n’avez encore rejoint aucune organisation. Saisissez son code d’invitation pour commencer.",
		join: "Rejoindre une autre organisation",
	},
	activate: {
		first: {
			title: "Activez votre carte",
			message:
				"Saisissez le code d’invitation de votre employeur. Un administrateur approuvera ensuite votre demande.",
		},
		join: {
			title: "Rejoindre une autre organisation",
			message: "Vous gardez vos cartes actuelles et pouvez passer de l’une à l’autre.",
		},
		reapply: {
			title: "Refaire une demande",
			message: "Saisissez à nouveau le code d’invitation pour envoyer une nouvelle demande.",
		},
		inviteCode: "Code d’invitation",
		inviteCodeHint: "8 lettres et chiffres",
		fullNameHint: "Tel qu’il doit figurer sur votre carte",
		submit: "Demander l’accès",
		alreadyApproved: "Vous êtes déjà membre de {{organisationName}}.",
		alreadyPending: "Votre demande à {{organisationName}} est déjà en attente.",
	},
	pending: {
		title: "En attente d’approbation par un administrateur",
		message: "Vous recevrez un e-mail dès que {{organisationName}} aura répondu.",
	},
	rejected: {
		title: "Votre demande a été refusée",
		message: "{{organisationName}} n’a pas approuvé votre demande. Vous pouvez la renouveler.",
	},
	removed: {
		title: "Votre accès a été retiré",
		message:
			"Vous n’êtes plus membre de {{organisationName}}. En cas d’erreur, contactez un administrateur ou refaites une demande.",
	},
	checkAgain: "Actualiser",
	noDecision: "Pas encore de réponse à {{time}}.",
	applyAgain: "Refaire une demande",
	photo: {
		title: "Photo de votre carte",
		optional: "Facultative. Ajoutez-la maintenant pour recevoir votre carte plus vite.",
		added: "Un administrateur la vérifie avant de l’ajouter à votre carte.",
		saving: "Envoi…",
		saved: "Photo envoyée.",
		preview: "Votre photo",
		camera: "Caméra",
		gallery: "Galerie",
		guide: "Placez votre visage dans l’ovale, bien éclairé, sans lunettes de soleil ni casque.",
		capture: "Prendre la photo",
		retake: "Reprendre",
		use: "Utiliser",
		permissionDenied: "Autorisez l’accès à la caméra, ou choisissez une photo dans votre galerie.",
		openSettings: "Réglages",
		unreadable: "Impossible d’ouvrir cette photo. Choisissez-en une autre.",
		cameraFailed:
			"La caméra n’a pas fonctionné. Réessayez, ou choisissez une photo dans la galerie.",
	},
};

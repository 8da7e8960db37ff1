import type { settings as english } from "../en/settings";

export const settings: typeof english = {
	sections: {
		administration: "Administration",
		security: "Sécurité et confidentialité",
		preferences: "Préférences",
	},
	administration: {
		Organisation: "Organisation",
		SitesAndRoles: "Sites et postes",
		DeletionRequests: "Demandes de suppression",
	},
	language: { title: "Langue", system: "Automatique", en: "English", fr: "Français" },
	theme: { title: "Thème", system: "Automatique", light: "Clair", dark: "Sombre" },
	requestDeletion: "Demander la suppression du compte",
	version: "Crewmark {{version}}",
	signOut: {
		action: "Se déconnecter",
		title: "Se déconnecter de Crewmark ?",
		message:
			"Vos cartes sont retirées de ce téléphone jusqu’à votre prochaine connexion, qui demande un accès à Internet.",
		anyway: "Se déconnecter quand même",
		unsentTitle_one: "{{count}} scan n’a pas été envoyé",
		unsentTitle_other: "{{count}} scans n’ont pas été envoyés",
		unsentMessage:
			"Les scans non envoyés restent sur ce téléphone et n’arriveront dans le journal qu’à votre prochaine connexion ici.",
	},
	password: {
		title: "Mot de passe",
		notSet: "Non défini",
		set: "Définir un mot de passe",
		change: "Changer de mot de passe",
		setMessage:
			"Un mot de passe permet de vous connecter sans attendre d’e-mail. Le définir déconnecte vos autres appareils.",
		changeMessage: "Changer de mot de passe déconnecte vos autres appareils.",
		new: "Nouveau mot de passe",
		newHint: "Au moins 12 caractères, par exemple quelques mots sans rapport.",
		current: "Mot de passe actuel",
		wrongCurrent: "Ce n’est pas votre mot de passe actuel.",
		save: "Enregistrer",
		saved: "Mot de passe enregistré.",
		confirmWithCode: "Confirmer avec un code",
		forgot: "Oublié ? Confirmer avec un code",
	},
	devices: {
		title: "Appareils",
		message:
			"Votre compte est ouvert sur ces appareils. Déconnectez ceux que vous avez perdus ou ne reconnaissez pas.",
		current: "Cet appareil",
		unnamed: "Appareil inconnu",
		signedIn: "Connecté le {{date}}",
		lastUsed: "Actif {{age}}",
		revoke: "Déconnecter",
		confirmTitle: "Déconnecter {{name}} ?",
		confirmMessage:
			"Il perd l’accès à votre compte et ses codes QR cessent de fonctionner. Vos autres appareils en recevront de nouveaux dès qu’ils seront en ligne.",
		confirm: "Déconnecter l’appareil",
		revoked: "Appareil déconnecté.",
	},
	privacy: {
		title: "Confidentialité",
		stored: {
			title: "Ce qui est conservé",
			text: "Votre adresse e-mail, votre langue et les appareils connectés à votre compte. Chaque organisation que vous rejoignez conserve aussi votre nom, votre photo, les informations de votre carte, vos habilitations et vos notes de conformité.",
		},
		visibility: {
			title: "Qui y a accès",
			text: "Les administrateurs ne voient votre fiche que dans leur propre organisation. La personne qui scanne votre carte voit son statut, votre photo, votre nom, les informations de la carte et vos habilitations, jamais vos notes de conformité. Votre nom et votre numéro de carte figurent dans le code QR : ne le montrez qu’aux personnes concernées.",
		},
		log: {
			title: "Ce qui est journalisé",
			text: "Chaque ouverture, scan ou modification de votre carte, avec l’heure, son auteur et le site du scan. Les administrateurs peuvent lire le journal, et personne ne peut le modifier.",
		},
		phone: {
			title: "Sur ce téléphone",
			text: "Une copie chiffrée de votre carte permet de l’utiliser hors ligne pendant une durée limitée. La déconnexion l’efface. La caméra sert uniquement à scanner des cartes et à prendre leur photo.",
		},
		tracking: {
			title: "Aucun pistage",
			text: "Crewmark ne lit ni la position ni les contacts de votre téléphone, et n’affiche aucune publicité.",
		},
		deletion: {
			title: "Supprimer vos données",
			text: "Demandez la suppression du compte dans les réglages. Sous 30 jours, votre profil, vos photos et vos adhésions sont effacés. Les entrées du journal restent, sans votre nom.",
		},
	},
};

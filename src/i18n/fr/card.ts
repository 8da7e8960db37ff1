import type { card as english } from "../en/card";

export const card: typeof english = {
	switchOrganisation: "{{organisation}}, changer d’organisation",
	photoOf: "Photo de {{name}}",
	statusChanged: "Statut de la carte : {{status}}",
	empty: {
		title: "Aucune carte émise pour l’instant",
		message: "Elle apparaîtra ici dès qu’un administrateur de {{organisation}} l’aura émise.",
		issueOwn: "Créer ma carte",
	},
	loadError: {
		title: "Impossible de charger votre carte",
		message: "Le serveur rencontre un problème. Réessayez dans un instant.",
	},
	offlineBanner: "Hors ligne – dernière vérification : {{time}}",
	hidden: {
		title: "Connectez-vous à Internet pour actualiser votre carte",
		unavailable:
			"Ce téléphone n’a pas de copie à jour de votre carte. Elle reviendra avec la connexion.",
		clockSetBack:
			"L’horloge de ce téléphone a été reculée : la carte hors ligne est désactivée jusqu’au retour de la connexion.",
		noPasscode:
			"Ce téléphone n’a pas de code : votre carte n’y est pas enregistrée. Définissez-en un pour l’utiliser hors ligne.",
	},
	qr: {
		liveLabel: "Code QR en direct",
		offlineLabel: "Code QR hors ligne",
		liveCaption: "Code en direct · mise à jour auto",
		offlineCaption: "Code hors ligne · jusqu’à {{time}}",
		loading: "Chargement de votre code",
		unavailableTitle: "Connexion requise pour votre code",
		unavailable: "Il apparaîtra dès que ce téléphone sera en ligne.",
	},
	suspended: {
		title: "Cette carte est suspendue",
		message:
			"Votre code reviendra dès qu’un administrateur la rétablira. Le motif figure dans les détails de la carte.",
	},
	revoked: {
		title: "Cette carte est révoquée",
		message: "Elle ne peut plus servir. Demandez-en une nouvelle à un administrateur si besoin.",
	},
	expired: {
		title: "Cette carte a expiré",
		message: "Demandez à un administrateur de la renouveler. Votre code reviendra aussitôt.",
	},
	expiry: {
		cardToday: "Votre carte expire aujourd’hui",
		card_one: "Votre carte expire demain",
		card_other: "Votre carte expire dans {{count}} jours",
		accreditationToday: "{{total}} expire aujourd’hui",
		accreditation_one: "{{total}} expire demain",
		accreditation_other: "{{total}} expire dans {{count}} jours",
		several: "{{total}} expirent sous 30 jours",
	},
	summary: {
		none: "Aucune habilitation",
		accreditations_one: "{{count}} habilitation",
		accreditations_other: "{{count}} habilitations",
		expired_one: "{{count}} expirée",
		expired_other: "{{count}} expirées",
		missing_one: "{{count}} manquante pour votre site",
		missing_other: "{{count}} manquantes pour votre site",
	},
	details: {
		title: "Détails de la carte",
		noneRecorded: "Rien d’enregistré",
		statusReason: "Motif",
		issued: "Émise le",
		requirements: "Exigé à {{site}}",
		requirementHeld: "Acquise",
		requirementMissing: "Manquante",
		missingHelp: "Présentez votre certificat à jour à un administrateur pour qu’il l’enregistre.",
		number: "Numéro",
		complianceNotes: "Notes de conformité",
	},
};

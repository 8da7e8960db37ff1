import type { scan as english } from "../en/scan";

export const scan: typeof english = {
	hint: "Visez le code de la carte",
	torchOn: "Allumer la lampe",
	torchOff: "Éteindre la lampe",
	next: "Scanner la suivante",
	resultLabel: "Résultat du scan",
	site: {
		none: "Choisir un site",
		button: "Site : {{site}}",
		title: "Où scannez-vous ?",
		message: "Les habilitations exigées par le site sont aussi contrôlées sur chaque carte.",
		unnamed: "votre site",
		noSite: "Aucun site",
		noSiteDescription: "Contrôler seulement la carte",
		requires: "Exige : {{names}}",
		noRequirements: "Aucune exigence",
		unavailable: "Connectez-vous à Internet pour charger les sites de votre organisation.",
	},
	camera: {
		undetermined: {
			title: "Scannez les cartes avec la caméra",
			message: "Crewmark lit le code de la carte présentée. Aucune photo n’est prise.",
			action: "Continuer",
		},
		denied: {
			title: "L’accès à la caméra est désactivé",
			message:
				"Crewmark a besoin de la caméra pour lire le code d’une carte. Autorisez l’accès dans les réglages du téléphone, puis revenez ici.",
			action: "Ouvrir les réglages",
		},
		failed: {
			title: "La caméra n’a pas démarré",
			message: "Fermez toute autre application qui utilise la caméra, puis réessayez.",
			action: "Réessayer",
		},
	},
	synchronisation: {
		offline: "Hors ligne",
		age: "Synchronisé {{age}}",
		never: "Pas encore synchronisé",
		waiting_one: "{{count}} scan en attente",
		waiting_other: "{{count}} scans en attente",
	},
	verdict: {
		checking: "Vérification…",
		valid: "Valide",
		invalid: "Non valide",
		notCleared: "Carte valide, sans habilitation pour {{site}}",
		unverifiable: "Vérification impossible",
	},
	liveCheck: "Vérifiée en direct · {{time}}",
	localCheck: "Vérifiée sur ce téléphone · {{time}}",
	offlineCredential: "Justificatif hors ligne – dernier statut : {{time}}",
	otherSite: "Cette carte est rattachée à {{cardSite}}, pas à {{site}}",
	photo: {
		label: "Photo de {{name}}",
		failed: "La photo n’a pas pu être chargée",
	},
	accreditations: {
		none: "Aucune enregistrée",
		showAll: "Voir les {{total}}",
	},
	missing: {
		title: "Exigé pour {{site}}",
		badge: "Manquante",
		advice:
			"Absente de la carte ou expirée. Consultez un responsable du site avant de laisser entrer cette personne.",
	},
	local: {
		photo: "Photo non contrôlée",
		photoAdvice: "Comparez le nom à celui de la carte présentée",
		site: "Exigences du site non contrôlées",
		siteAdvice: "Demandez à voir ses habilitations pour {{site}}",
		queueAdvice: "Envoi au journal au retour de la connexion",
	},
	invalid: {
		unknown: {
			title: "Code inconnu",
			advice:
				"Ce n’est pas une carte de votre organisation. Demandez à la personne d’ouvrir Crewmark et de présenter la bonne carte.",
		},
		bad_signature: {
			title: "Signature incorrecte",
			advice:
				"Ce code n’a pas été émis par votre organisation, ou a été modifié. Refusez-le et prévenez un administrateur.",
		},
		token_expired: {
			title: "Code expiré",
			advice:
				"Ce code n’est plus à jour : c’est peut-être la photo d’une carte. Demandez à la personne d’ouvrir Crewmark et de présenter son code actuel.",
		},
		revoked: {
			title: "Carte révoquée",
			advice:
				"Cette carte a été retirée définitivement. Orientez la personne vers un administrateur.",
		},
		suspended: {
			title: "Carte suspendue",
			advice:
				"Cette carte est inutilisable pour le moment. Orientez la personne vers un administrateur.",
		},
		card_expired: {
			title: "Carte expirée",
			advice: "La date d’expiration est dépassée. Un administrateur peut renouveler cette carte.",
		},
		card_changed: {
			title: "Carte modifiée",
			advice:
				"La carte a été mise à jour après la création de ce code. Demandez à la personne de se connecter, de rouvrir sa carte et de présenter le nouveau code.",
		},
	},
	unverifiable: {
		not_synchronised: {
			title: "Pas de connexion",
			advice:
				"Ce téléphone doit se connecter une fois avant de vérifier des cartes hors ligne. Connectez-vous à Internet, puis scannez à nouveau.",
		},
		snapshot_expired: {
			title: "Hors ligne depuis trop longtemps",
			advice:
				"La liste des cartes retirées de ce téléphone n’est plus à jour. Connectez-vous à Internet, puis scannez à nouveau.",
		},
		clock_set_back: {
			title: "L’heure de ce téléphone a été modifiée",
			advice:
				"Les codes ne peuvent plus être vérifiés hors ligne après un recul de l’horloge. Connectez-vous à Internet, puis scannez à nouveau.",
		},
		site_unknown: {
			title: "Site introuvable",
			advice: "Le site choisi n’existe plus. Choisissez-en un autre, puis scannez à nouveau.",
		},
		refused: {
			title: "La vérification n’a pas abouti",
			advice:
				"Scannez à nouveau. Si cela persiste, demandez à un administrateur de vérifier votre accès.",
		},
	},
	lateAlert: {
		invalid: "La carte de {{name}} n’est pas valide",
		notCleared: "{{name}} n’a pas l’habilitation pour {{site}}",
		message: "La vérification en direct s’est terminée après la fermeture du résultat.",
		acknowledge: "Compris",
	},
	queueFailed:
		"Ce scan n’a pas pu être enregistré pour le journal. Vérifiez l’espace libre du téléphone.",
};

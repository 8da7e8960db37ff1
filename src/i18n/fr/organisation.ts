import type { organisation as english } from "../en/organisation";

export const organisation: typeof english = {
	title: "Organisation",
	saved: "Réglages enregistrés.",
	name: "Nom",
	nameHint: "Figure sur chaque carte.",
	timeZone: "Fuseau horaire",
	timeZoneHint: "Une carte est valable jusqu’à minuit, dans ce fuseau, le jour de son expiration.",
	offlineHours: "Durée hors ligne (1 à 168 heures)",
	offlineHoursHint_one:
		"Les cartes et les contrôles fonctionnent {{count}} heure sans connexion. Un contrôleur hors ligne peut mettre autant de temps à apprendre qu’une carte est révoquée.",
	offlineHoursHint_other:
		"Les cartes et les contrôles fonctionnent {{count}} heures sans connexion. Un contrôleur hors ligne peut mettre autant de temps à apprendre qu’une carte est révoquée.",
	reminders: "Rappels d’expiration",
	remindersHint:
		"Un e-mail aux titulaires 30 et 7 jours avant, et aux administrateurs chaque semaine.",
	inviteCode: {
		title: "Code d’invitation",
		hint: "Ce code permet de demander l’accès. Vous approuvez toujours chaque demande.",
		shareText:
			"Rejoignez {{name}} sur Crewmark : connectez-vous avec votre adresse e-mail, puis saisissez le code d’invitation {{code}}",
		shareFailed: "Partage impossible. Réessayez.",
		rotate: "Changer",
		rotateTitle: "Changer le code d’invitation ?",
		rotateMessage:
			"{{code}} cessera aussitôt de fonctionner. Rien ne change pour les membres, les demandes en attente et les invitations par e-mail.",
		rotateConfirm: "Changer le code",
		rotated: "Nouveau code d’invitation prêt.",
	},
	catalogue: {
		title: "Sites et postes",
		inUse: "En service",
		archived: "Archivés",
		addedToast: "Ajouté : {{name}}.",
		archivedToast: "Archivé : {{name}}.",
		restoredToast: "Restauré : {{name}}.",
	},
	site: {
		tab: "Sites",
		archived: "Archivé",
		edit: "Renommer le site",
		emptyTitle: "Aucun site",
		emptyMessage: "Ajoutez les lieux où travaillent vos équipes. Chaque carte en indique un.",
		archive: "Archiver le site",
		restore: "Restaurer le site",
		archiveHint: "Un site archivé reste sur les cartes existantes et ne peut plus être choisi.",
	},
	role: {
		tab: "Postes",
		edit: "Modifier le poste",
		emptyTitle: "Aucun poste",
		emptyMessage: "Ajoutez les intitulés de poste de vos équipes. Chaque carte en indique un.",
		archive: "Archiver le poste",
		restore: "Restaurer le poste",
		archiveHint: "Un poste archivé reste sur les cartes existantes et ne peut plus être choisi.",
	},
	requirements: {
		title: "Habilitations exigées",
		none: "Aucune exigence",
		noneHint: "Toute carte valide donne accès à ce site.",
		summary: "Exige : {{names}}",
		hint: "Une carte valide à laquelle il en manque une est signalée comme non habilitée sur ce site.",
		add: "Ajouter une exigence",
		addMessage:
			"Les majuscules, les accents et les espaces sont ignorés dans la comparaison des noms.",
		name: "Habilitation",
		suggestions: "Déjà utilisées",
		remove: "Retirer {{name}}",
		removeTitle: "Ne plus exiger {{name}} ?",
		removeMessage:
			"Les contrôles sur le site {{site}} ne la vérifieront plus. L’habilitation reste sur les cartes.",
		removeConfirm: "Retirer l’exigence",
	},
};

import type { approvals as english } from "../en/approvals";

export const approvals: typeof english = {
	invitations: "Invitations",
	tabLabel_one: "Demandes, {{count}} en attente",
	tabLabel_other: "Demandes, {{count}} en attente",
	empty: {
		title: "Aucune demande en attente",
		message:
			"Les personnes apparaissent ici lorsqu’elles saisissent votre code ou acceptent une invitation.",
		showInviteCode: "Voir le code d’invitation",
	},
	approve: {
		action: "Approuver",
		actionFor: "Approuver {{name}}",
		title: "Approbation",
		requested: "Reçue : {{date}}",
		issueCard: "Émettre une carte maintenant",
		withCard: "Approuver et émettre la carte",
		withoutCard: "Approuver sans carte",
		done: "Demande de {{name}} approuvée.",
	},
	reject: {
		action: "Refuser",
		actionFor: "Refuser {{name}}",
		title: "Refuser la demande de {{name}} ?",
		message: "Cette personne recevra votre motif par e-mail et pourra refaire une demande.",
		confirm: "Refuser la demande",
		done: "Demande de {{name}} refusée.",
	},
	review: {
		open: "Vérifier les photos en lot",
		openHint: "Approuvez les demandes dont la carte est complète",
		title: "Vérifier les photos",
		hint: "Choisissez les photos nettes. Ces personnes deviendront titulaires.",
		approve_one: "Approuver {{count}} demande",
		approve_other: "Approuver {{count}} demandes",
		done_one: "{{count}} demande approuvée.",
		done_other: "{{count}} demandes approuvées.",
		skipped_one: "{{count}} avait changé et a été ignorée.",
		skipped_other: "{{count}} avaient changé et ont été ignorées.",
		empty: {
			title: "Plus aucune demande complète",
			message: "Approuvez les autres une par une en les complétant.",
			action: "Retour aux demandes",
		},
	},
};

import type { invitations as english } from "../en/invitations";

export const invitations: typeof english = {
	sent: "Invitation envoyée à {{email}}.",
	cardExpires: "Fin de validité",
	waiting_one: "Votre invitation",
	waiting_other: "Vos invitations",
	waitingHint: "Avec une invitation, aucun code n’est nécessaire.",
	state: { waiting: "Envoyée", expired: "Expirée", declined: "Refusée" },
	invite: {
		title: "Inviter une personne",
		intro:
			"La personne reçoit un e-mail, ajoute sa photo et accepte. Sa demande vous parvient ensuite, déjà remplie.",
		send: "Envoyer l’invitation",
	},
	list: {
		title: "Invitations",
		search: "Nom ou e-mail",
		empty: "Aucune invitation en cours",
		emptyMessage:
			"Les personnes invitées restent ici jusqu’à leur réponse. Vous les retrouvez ensuite dans Demandes.",
		noMatch: "Aucune invitation ne correspond",
		noMatchMessage:
			"Vérifiez l’orthographe. Si la personne a accepté, cherchez-la dans Demandes ou Équipe.",
		importRoster: "Importer une liste",
		inviteOne: "Inviter une seule personne",
	},
	details: {
		waiting: "Envoyée le {{sentAt}}. Elle peut être acceptée jusqu’au {{acceptBy}}.",
		expired: "Expirée le {{acceptBy}}. Renvoyez-la pour 30 jours de plus.",
		declined: "L’invitation envoyée le {{sentAt}} a été refusée.",
		resend: "Renvoyer l’invitation",
	},
	cancel: {
		open: "Retirer",
		title: "Retirer l’invitation de {{name}} ?",
		message:
			"Elle ne pourra plus être acceptée, et les informations de sa carte seront supprimées.",
		confirm: "Retirer l’invitation",
		done: "Invitation retirée.",
	},
	accept: {
		title: "Invitation",
		heading: "{{organisationName}} vous invite à obtenir votre carte professionnelle",
		next: "Après votre accord, un administrateur vérifie votre photo et émet votre carte. Signalez-lui toute erreur.",
		accept: "Accepter l’invitation",
	},
	decline: {
		open: "Refuser",
		title: "Refuser cette invitation ?",
		message: "{{organisationName}} verra votre refus et pourra vous inviter à nouveau.",
		confirm: "Refuser l’invitation",
	},
};

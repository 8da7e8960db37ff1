import type { deletion as english } from "../en/deletion";

export const deletion: typeof english = {
	request: {
		title: "Suppression du compte",
		action: "Demander la suppression du compte",
		heading: "Supprimer votre compte et vos données",
		intro:
			"Un administrateur traite votre demande, sinon Crewmark le fait automatiquement sous 30 jours.",
		introImmediate:
			"Vous n’appartenez à aucune organisation : votre compte est supprimé immédiatement.",
		consequences: "Ce qui se passe",
		erased: "Vos informations sont effacées",
		erasedHint: "Nom, adresse e-mail, photo et habilitations",
		card: "Votre carte est révoquée",
		cardHint: "Elle reste utilisable jusqu’à la suppression",
		log: "Le journal oublie votre nom",
		logHint: "Les entrées passées indiquent « Utilisateur supprimé »",
		organisations: "Organisations",
		confirmTitle: "Supprimer votre compte ?",
		confirmMessage:
			"Vos données seront effacées de {{organisations}} sous 30 jours. Cette demande ne peut pas être annulée.",
		confirmMessageImmediate:
			"Votre compte sera supprimé maintenant et votre session fermée. Cette action est définitive.",
		confirm: "Demander la suppression",
		confirmImmediate: "Supprimer le compte",
		openHeading: "Suppression demandée",
		openIntro:
			"Vous n’avez plus rien à faire. Votre session sera fermée lorsque la dernière organisation aura effacé vos données.",
		dueOn: "Demandée le {{requestedOn}}\nEffacement au plus tard le {{dueOn}}",
		notRequested: "Rejointe après votre demande",
		deleted: "Votre compte a été supprimé.",
		lastAdminTitle: "Nommez un autre administrateur",
		lastAdminMessage:
			"Sans vous, {{organisation}} n’aura plus d’administrateur. Donnez cet accès à une autre personne avant l’effacement de vos données.",
	},
	list: {
		title: "Demandes de suppression",
		intro: "Crewmark traite automatiquement toute demande encore ouverte à son échéance.",
		emptyTitle: "Aucune demande de suppression",
		emptyMessage:
			"Quand une personne demande l’effacement de ses données, sa demande apparaît ici avec son échéance.",
		requested: "Demandée le",
		due: "Échéance",
		dueToday: "Aujourd’hui",
		daysLeft_one: "{{count}} jour",
		daysLeft_other: "{{count}} jours",
		erase: "Effacer maintenant",
		eraseLabel: "Effacer maintenant : {{name}}",
		lastAdmin:
			"Le seul administrateur ne peut pas être effacé plus tôt. Nommez-en un autre avant l’échéance.",
		confirmTitle: "Effacer les données de {{name}} ?",
		confirmMessage:
			"Sa carte est révoquée, et son nom, sa photo et ses habilitations sont effacés de cette organisation. Le journal indiquera « Utilisateur supprimé ». Cette action est définitive.",
		confirm: "Effacer les données",
		erased: "Données effacées.",
	},
};

export const deletion = {
	request: {
		title: "Account deletion",
		action: "Request account deletion",
		heading: "Delete your account and data",
		intro:
			"An administrator completes your request, or Crewmark does it automatically within 30 days.",
		introImmediate:
			"You don’t belong to an organisation, so your account is deleted straight away.",
		consequences: "What happens",
		erased: "Your details are erased",
		erasedHint: "Name, e-mail address, photo and accreditations",
		card: "Your card is revoked",
		cardHint: "It keeps working until the deletion is complete",
		log: "The audit log forgets your name",
		logHint: "Past entries show “Deleted user”",
		organisations: "Organisations",
		confirmTitle: "Delete your account?",
		confirmMessage:
			"Your data will be erased from {{organisations}} within 30 days. You can’t withdraw this request.",
		confirmMessageImmediate:
			"Your account will be deleted now, and you will be signed out. This can’t be undone.",
		confirm: "Request deletion",
		confirmImmediate: "Delete account",
		openHeading: "Deletion requested",
		openIntro:
			"There is nothing more to do. You will be signed out once your last organisation has erased your data.",
		dueOn: "Requested {{requestedOn}}\nErased by {{dueOn}}",
		notRequested: "Joined after your request",
		deleted: "Your account has been deleted.",
		lastAdminTitle: "Appoint another administrator",
		lastAdminMessage:
			"Without you, {{organisation}} will have no administrator. In People, give someone administrator access before your data is erased.",
	},
	list: {
		title: "Deletion requests",
		intro: "Crewmark completes any request that is still open on its due date.",
		emptyTitle: "No deletion requests",
		emptyMessage:
			"When someone asks for their data to be erased, it appears here with its due date.",
		requested: "Requested",
		due: "Due",
		dueToday: "Due today",
		daysLeft_one: "{{count}} day left",
		daysLeft_other: "{{count}} days left",
		erase: "Erase now",
		eraseLabel: "Erase now: {{name}}",
		lastAdmin:
			"The only administrator can’t be erased early. Appoint another one before the due date.",
		confirmTitle: "Erase {{name}}’s data?",
		confirmMessage:
			"Their card is revoked, and their name, photo and accreditations are erased from this organisation. The log will show “Deleted user”. This can’t be undone.",
		confirm: "Erase data",
		erased: "Data erased.",
	},
};

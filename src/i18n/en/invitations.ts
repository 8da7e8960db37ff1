export const invitations = {
	sent: "Invitation sent to {{email}}.",
	cardExpires: "Card expires",
	waiting_one: "Your invitation",
	waiting_other: "Your invitations",
	waitingHint: "With an invitation, you don’t need an invite code.",
	state: { waiting: "Invited", expired: "Expired", declined: "Declined" },
	invite: {
		title: "Invite a person",
		intro:
			"They get an e-mail, add their photo and accept. Their request then appears in Approvals, already filled in.",
		send: "Send invitation",
	},
	list: {
		title: "Invitations",
		search: "Name or e-mail",
		empty: "No open invitations",
		emptyMessage:
			"People you invite stay here until they accept. Then you’ll find them in Approvals.",
		noMatch: "No invitation matches",
		noMatchMessage: "Check the spelling. If they’ve accepted, look in Approvals or People.",
		importRoster: "Import a roster",
		inviteOne: "Invite one person",
	},
	details: {
		waiting: "Sent on {{sentAt}}. They can accept until {{acceptBy}}.",
		expired: "Expired on {{acceptBy}}. Resend it to give them another 30 days.",
		declined: "They declined the invitation sent on {{sentAt}}.",
		resend: "Resend invitation",
	},
	cancel: {
		open: "Withdraw",
		title: "Withdraw {{name}}’s invitation?",
		message: "They will no longer be able to accept it, and its card details are deleted.",
		confirm: "Withdraw invitation",
		done: "Invitation withdrawn.",
	},
	accept: {
		title: "Invitation",
		heading: "{{organisationName}} has invited you to get your ID card",
		next: "Once you accept, an administrator checks your photo and issues your card. Tell them if a detail is wrong.",
		accept: "Accept invitation",
	},
	decline: {
		open: "Decline",
		title: "Decline this invitation?",
		message: "{{organisationName}} will see that you declined, and can invite you again.",
		confirm: "Decline invitation",
	},
};

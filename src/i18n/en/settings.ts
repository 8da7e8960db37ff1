export const settings = {
	sections: {
		administration: "Administration",
		security: "Security and privacy",
		preferences: "Preferences",
	},
	administration: {
		Organisation: "Organisation",
		SitesAndRoles: "Sites and roles",
		DeletionRequests: "Deletion requests",
	},
	language: { title: "Language", system: "Automatic", en: "English", fr: "Français" },
	theme: { title: "Theme", system: "Automatic", light: "Light", dark: "Dark" },
	requestDeletion: "Request account deletion",
	version: "Crewmark {{version}}",
	signOut: {
		action: "Sign out",
		title: "Sign out of Crewmark?",
		message: "Your cards are removed from this phone. You’ll need a connection to sign in again.",
		anyway: "Sign out anyway",
		unsentTitle_one: "{{count}} scan hasn’t been sent",
		unsentTitle_other: "{{count}} scans haven’t been sent",
		unsentMessage:
			"Unsent scans stay on this phone, and reach the log only when you next sign in here.",
	},
	password: {
		title: "Password",
		notSet: "Not set",
		set: "Set a password",
		change: "Change password",
		setMessage:
			"A password lets you sign in without waiting for an e-mail. Setting it signs out your other devices.",
		changeMessage: "Changing your password signs out your other devices.",
		new: "New password",
		newHint: "At least 12 characters. A few unrelated words work well.",
		current: "Current password",
		wrongCurrent: "That isn’t your current password.",
		save: "Save password",
		saved: "Password saved.",
		confirmWithCode: "Confirm with a code",
		forgot: "Forgot it? Confirm with a code",
	},
	devices: {
		title: "Devices",
		message: "You’re signed in on these devices. Sign out any that you’ve lost or don’t recognise.",
		current: "This device",
		unnamed: "Unknown device",
		signedIn: "Signed in {{date}}",
		lastUsed: "Active {{age}}",
		revoke: "Sign out",
		confirmTitle: "Sign out {{name}}?",
		confirmMessage:
			"It loses access to your account, and its QR codes stop working. Your other devices get new codes when they’re next online.",
		confirm: "Sign out device",
		revoked: "Device signed out.",
	},
	privacy: {
		title: "Privacy",
		stored: {
			title: "What is stored",
			text: "Your e-mail address, your language and the devices you’re signed in on. Each organisation you join also keeps your name, photo, card details, accreditations and compliance notes.",
		},
		visibility: {
			title: "Who sees it",
			text: "Administrators see your record in their own organisation only. Someone who scans your card sees its status, your photo, name, card details and accreditations, never your compliance notes. Your name and card number are inside the QR code, so show it only to people who need it.",
		},
		log: {
			title: "What is logged",
			text: "Each opening or scan of your card and each change to it, with the time, who did it and the site of the scan. Administrators can read the log, and nobody can edit it.",
		},
		phone: {
			title: "On this phone",
			text: "An encrypted copy of your card lets you use it offline for a limited time. Signing out erases it. The camera is used only to scan cards and take card photos.",
		},
		tracking: {
			title: "No tracking",
			text: "Crewmark doesn’t read your phone’s location or contacts, and shows no advertising.",
		},
		deletion: {
			title: "Deleting your data",
			text: "Request account deletion in Settings. Within 30 days your profile, photos and memberships are erased. Log entries remain, without your name.",
		},
	},
};

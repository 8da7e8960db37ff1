export const scan = {
	hint: "Point at the card’s code",
	torchOn: "Turn torch on",
	torchOff: "Turn torch off",
	next: "Scan next",
	resultLabel: "Scan result",
	site: {
		none: "Choose a site",
		button: "Site: {{site}}",
		title: "Where are you scanning?",
		message: "Each card is also checked for the accreditations that the site requires.",
		unnamed: "your site",
		noSite: "No site",
		noSiteDescription: "Check the card only",
		requires: "Requires {{names}}",
		noRequirements: "No requirements",
		unavailable: "Connect to the internet to load your organisation’s sites.",
	},
	camera: {
		undetermined: {
			title: "Scan cards with the camera",
			message: "Crewmark reads the code on a person’s card. It takes no pictures.",
			action: "Continue",
		},
		denied: {
			title: "Camera access is off",
			message:
				"Crewmark needs the camera to read the code on a card. Allow camera access in your phone’s settings, then come back.",
			action: "Open settings",
		},
		failed: {
			title: "The camera didn’t start",
			message: "Close any other app that uses the camera, then try again.",
			action: "Try again",
		},
	},
	synchronisation: {
		offline: "Offline",
		age: "Synced {{age}}",
		never: "Not synced yet",
		waiting_one: "{{count}} scan waiting",
		waiting_other: "{{count}} scans waiting",
	},
	verdict: {
		checking: "Checking…",
		valid: "Valid",
		invalid: "Invalid",
		notCleared: "Valid card, not cleared for {{site}}",
		unverifiable: "Can’t verify",
	},
	liveCheck: "Live check · {{time}}",
	localCheck: "Checked on this phone · {{time}}",
	offlineCredential: "Offline credential – status as of {{time}}",
	otherSite: "This card is assigned to {{cardSite}}, not {{site}}",
	photo: {
		label: "Photo of {{name}}",
		failed: "The photo didn’t load",
	},
	accreditations: {
		none: "None recorded",
		showAll: "Show all {{total}}",
	},
	missing: {
		title: "Required for {{site}}",
		badge: "Missing",
		advice: "Not on the card, or expired. Ask a site supervisor before letting this person in.",
	},
	local: {
		photo: "Photo not checked",
		photoAdvice: "Match the name to the card they show",
		site: "Site requirements not checked",
		siteAdvice: "Ask to see their accreditations for {{site}}",
		queueAdvice: "Sent to the log when you reconnect",
	},
	invalid: {
		unknown: {
			title: "Unknown code",
			advice:
				"This isn’t a card of your organisation. Ask the person to open Crewmark and show the right card.",
		},
		bad_signature: {
			title: "Bad signature",
			advice:
				"This code wasn’t issued by your organisation, or has been altered. Don’t accept it, and tell an administrator.",
		},
		token_expired: {
			title: "Token expired",
			advice:
				"This code is no longer current, and may be a picture of a card. Ask the person to open Crewmark and show their live code.",
		},
		revoked: {
			title: "Card revoked",
			advice: "This card has been withdrawn for good. Refer the person to an administrator.",
		},
		suspended: {
			title: "Card suspended",
			advice: "This card can’t be used for now. Refer the person to an administrator.",
		},
		card_expired: {
			title: "Card expired",
			advice: "This card is past its expiry date. An administrator can renew it.",
		},
		card_changed: {
			title: "Card changed",
			advice:
				"The card was updated after this code was made. Ask the person to connect, reopen their card and show the new code.",
		},
	},
	unverifiable: {
		not_synchronised: {
			title: "No connection",
			advice:
				"This phone needs to connect once before it can check cards offline. Connect to the internet, then scan again.",
		},
		snapshot_expired: {
			title: "Offline for too long",
			advice:
				"This phone’s list of withdrawn cards is out of date. Connect to the internet, then scan again.",
		},
		clock_set_back: {
			title: "This phone’s clock was changed",
			advice:
				"Codes can’t be checked offline after the clock is set back. Connect to the internet, then scan again.",
		},
		site_unknown: {
			title: "Site not found",
			advice: "The site you chose no longer exists. Choose another site, then scan again.",
		},
		refused: {
			title: "The check didn’t go through",
			advice: "Scan again. If it keeps happening, ask an administrator to check your access.",
		},
	},
	lateAlert: {
		invalid: "{{name}}’s card is not valid",
		notCleared: "{{name}} is not cleared for {{site}}",
		message: "The live check finished after you had moved on.",
		acknowledge: "Got it",
	},
	queueFailed: "This scan couldn’t be saved for the log. Check that the phone has free storage.",
};

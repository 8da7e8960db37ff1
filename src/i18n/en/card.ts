export const card = {
	switchOrganisation: "{{organisation}}, switch organisation",
	photoOf: "Photo of {{name}}",
	statusChanged: "Card status: {{status}}",
	empty: {
		title: "No card issued yet",
		message: "It appears here as soon as an administrator of {{organisation}} issues it.",
		issueOwn: "Set up my card",
	},
	loadError: {
		title: "Couldn’t load your card",
		message: "The server has a problem. Try again in a moment.",
	},
	offlineBanner: "Offline – verified as of {{time}}",
	hidden: {
		title: "Connect to refresh your card",
		unavailable: "This phone has no current copy of your card. It comes back once you’re online.",
		clockSetBack:
			"This phone’s clock was set back, so the offline card is switched off until you’re online.",
		noPasscode:
			"This phone has no passcode, so your card isn’t stored on it. Set one to use it offline.",
	},
	qr: {
		liveLabel: "Live QR code",
		offlineLabel: "Offline QR code",
		liveCaption: "Live code · refreshes by itself",
		offlineCaption: "Offline code · works until {{time}}",
		loading: "Getting your code",
		unavailableTitle: "Connect to get your code",
		unavailable: "It appears as soon as this phone is online.",
	},
	suspended: {
		title: "This card is suspended",
		message:
			"Your code comes back as soon as an administrator reinstates it. The reason is in Card details.",
	},
	revoked: {
		title: "This card is revoked",
		message: "It can’t be used again. Ask an administrator if you need a new one.",
	},
	expired: {
		title: "This card has expired",
		message: "Ask an administrator to renew it. Your code comes back as soon as they do.",
	},
	expiry: {
		cardToday: "Your card expires today",
		card_one: "Your card expires tomorrow",
		card_other: "Your card expires in {{count}} days",
		accreditationToday: "{{total}} expires today",
		accreditation_one: "{{total}} expires tomorrow",
		accreditation_other: "{{total}} expires in {{count}} days",
		several: "{{total}} expire within 30 days",
	},
	summary: {
		none: "No accreditations",
		accreditations_one: "{{count}} accreditation",
		accreditations_other: "{{count}} accreditations",
		expired_one: "{{count}} expired",
		expired_other: "{{count}} expired",
		missing_one: "{{count}} missing for your site",
		missing_other: "{{count}} missing for your site",
	},
	details: {
		title: "Card details",
		noneRecorded: "None recorded",
		statusReason: "Reason",
		issued: "Issued",
		requirements: "Required at {{site}}",
		requirementHeld: "Held",
		requirementMissing: "Missing",
		missingHelp: "Show an administrator your current certificate so they can record it.",
		number: "Number",
		complianceNotes: "Compliance notes",
	},
};

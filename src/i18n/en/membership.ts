export const membership = {
	state: { pending: "Awaiting approval", rejected: "Request declined", removed: "Access removed" },
	switcher: {
		title: "Your organisations",
		open: "Switch organisation",
		empty: "You haven’t joined an organisation yet. Enter its invite code to get started.",
		join: "Join another organisation",
	},
	activate: {
		first: {
			title: "Activate your card",
			message: "Enter the invite code from your employer. An administrator then approves you.",
		},
		join: {
			title: "Join another organisation",
			message: "You keep the cards you already have, and can switch between them.",
		},
		reapply: {
			title: "Apply again",
			message: "Enter the invite code again to send a new request.",
		},
		inviteCode: "Invite code",
		inviteCodeHint: "8 letters and digits",
		fullNameHint: "As it should appear on your card",
		submit: "Request access",
		alreadyApproved: "You already belong to {{organisationName}}.",
		alreadyPending: "Your request to {{organisationName}} is already waiting for approval.",
	},
	pending: {
		title: "Awaiting administrator approval",
		message: "We’ll e-mail you as soon as {{organisationName}} decides.",
	},
	rejected: {
		title: "Your request was declined",
		message: "{{organisationName}} didn’t approve your request. You can apply again.",
	},
	removed: {
		title: "Your access was removed",
		message:
			"You’re no longer a member of {{organisationName}}. If that’s a mistake, ask an administrator or apply again.",
	},
	checkAgain: "Check again",
	noDecision: "No decision yet at {{time}}.",
	applyAgain: "Apply again",
	photo: {
		title: "Photo for your card",
		optional: "Optional. Adding one now gets you your card sooner.",
		added: "An administrator checks it before it goes on your card.",
		saving: "Sending…",
		saved: "Photo sent.",
		preview: "Your photo",
		camera: "Camera",
		gallery: "Gallery",
		guide: "Fit your face in the oval, in good light, without sunglasses or a hard hat.",
		capture: "Take photo",
		retake: "Retake",
		use: "Use photo",
		permissionDenied: "Allow camera access, or choose a photo from your gallery.",
		openSettings: "Open settings",
		unreadable: "This photo can’t be opened. Choose another one.",
		cameraFailed: "The camera didn’t work. Try again, or choose a photo from your gallery.",
	},
};

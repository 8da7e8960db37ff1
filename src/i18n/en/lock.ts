export const lock = {
	title: "Crewmark is locked",
	message: "It locks after 5 minutes away. Unlock it with your face, fingerprint or passcode.",
	noPasscode:
		"This phone has no passcode, so you need to sign in again. Set a passcode in your phone’s settings to unlock faster and use your card offline.",
	prompt: "Unlock Crewmark",
	unlock: "Unlock",
	signInAgain: "Sign in again",
};

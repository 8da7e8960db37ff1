export const auth = {
	signIn: {
		title: "Sign in to Crewmark",
		tagline: "Your work ID, always up to date.",
		password: "Password",
		submit: "Sign in",
		requestCode: "E-mail me a code",
		codeHint: "New here, or forgot your password?\nSign in with a code.",
		wrongCredentials: "Wrong e-mail or password. Try again, or use a code.",
	},
	code: {
		title: "Check your e-mail",
		message: "Enter the 6-digit code we sent to {{email}}.",
		label: "Code",
		hint: "Valid for 10 minutes. Not there? Check your spam.",
		wrong: "That code is wrong or has expired.",
		resend: "Send a new code",
		resendIn: "You can ask for a new code in {{time}}",
		resent: "New code sent.",
		rateLimited: "We can’t send another code yet. Use the latest one you received, or wait.",
	},
	lockout: {
		title: "Locked after too many attempts",
		message: "You can try again in {{time}}.",
	},
};

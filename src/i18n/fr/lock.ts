import type { lock as english } from "../en/lock";

export const lock: typeof english = {
	title: "Crewmark est verrouillé",
	message:
		"L’application se verrouille après 5 minutes d’absence. Utilisez votre visage, votre empreinte ou votre code.",
	noPasscode:
		"Ce téléphone n’a pas de code : vous devez vous reconnecter. Définissez un code dans ses réglages pour déverrouiller plus vite et utiliser votre carte hors ligne.",
	prompt: "Déverrouiller Crewmark",
	unlock: "Déverrouiller",
	signInAgain: "Se reconnecter",
};

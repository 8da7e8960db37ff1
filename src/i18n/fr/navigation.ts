import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
	Card: "Carte",
	Scan: "Scanner",
	Approvals: "Demandes",
	People: "Équipe",
	Log: "Journal",
	Settings: "Réglages",
};

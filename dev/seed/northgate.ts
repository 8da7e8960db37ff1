import type { SeedOrganisation } from "./types";

const RIVERSIDE = "Riverside Tower";
const SITE_INDUCTION = { name: "Site induction", issuer: "Northgate Construction", daysLeft: 200 };

export const northgate: SeedOrganisation = {
	name: "Northgate Construction",
	timeZone: "Europe/Dublin",
	firstCardNumber: 1050,
	sites: { [RIVERSIDE]: [SITE_INDUCTION.name] },
	people: [
		{ key: "admin", fullName: "Niamh Doyle", appRole: "admin" },
		{ key: "verifier", fullName: "Samuel Osei", appRole: "verifier" },
		{
			key: "ronan",
			fullName: "Ronan Keane",
			card: {
				role: "Scaffolder",
				site: RIVERSIDE,
				daysLeft: 250,
				accreditations: [SITE_INDUCTION],
			},
		},
	],
};

import type { SeedAccreditation, SeedOrganisation, SeedPerson } from "./types";

const NORTH_DEPOT = "North Depot";
const EAST_YARD = "East Yard";
const HARBOUR_BRIDGE = "Harbour Bridge";

const TRACK_SAFETY = { name: "Personal track safety", issuer: "Rail Skills Board", daysLeft: 603 };
const WORKING_AT_HEIGHT = {
	name: "Working at height",
	issuer: "SafeAccess Training",
	daysLeft: 311,
};
const CONFINED_SPACES = { name: "Confined spaces", issuer: "SafeAccess Training", daysLeft: 420 };
const FIRST_AID = { name: "First aid at work", issuer: "County First Aid", daysLeft: 12 };

const REQUIREMENTS: Record<string, SeedAccreditation[]> = {
	[NORTH_DEPOT]: [TRACK_SAFETY],
	[EAST_YARD]: [TRACK_SAFETY, CONFINED_SPACES],
	[HARBOUR_BRIDGE]: [TRACK_SAFETY, WORKING_AT_HEIGHT],
};

/** A holder with an active card, who meets the requirements of their own site. */
function createWorker(
	key: string,
	fullName: string,
	role: string,
	site: string,
	daysLeft: number,
	isContractor = false,
): SeedPerson {
	return {
		key,
		fullName,
		card: { role, site, daysLeft, isContractor, accreditations: REQUIREMENTS[site] },
	};
}

export const harbourLine: SeedOrganisation = {
	name: "Harbour Line Rail",
	timeZone: "Europe/London",
	firstCardNumber: 4217,
	sites: Object.fromEntries(
		Object.entries(REQUIREMENTS).map(([site, accreditations]) => [
			site,
			accreditations.map(({ name }) => name),
		]),
	),
	people: [
		{
			key: "holder",
			fullName: "Amara Okafor",
			card: {
				role: "Signalling engineer",
				site: NORTH_DEPOT,
				daysLeft: 446,
				accreditations: [TRACK_SAFETY, WORKING_AT_HEIGHT, FIRST_AID],
				complianceNotes: "Medical passed. Must wear corrective lenses on the track.",
			},
		},
		{
			...createWorker("verifier", "Grace Mensah", "Gate officer", NORTH_DEPOT, 540),
			appRole: "verifier",
		},
		{
			...createWorker("admin", "Priya Nair", "Workforce manager", NORTH_DEPOT, 720),
			appRole: "admin",
		},
		{
			key: "chloe",
			fullName: "Chloé Marchand",
			card: {
				role: "Site supervisor",
				site: EAST_YARD,
				daysLeft: 280,
				accreditations: [TRACK_SAFETY, CONFINED_SPACES],
				status: "suspended",
				statusReason: "Medical overdue",
			},
		},
		{
			key: "farid",
			fullName: "Farid Haddad",
			card: {
				role: "Plant operator",
				site: EAST_YARD,
				daysLeft: 160,
				isContractor: true,
				status: "revoked",
				statusReason: "Contract ended",
			},
		},
		createWorker("eilidh", "Eilidh MacLeod", "Surveyor", HARBOUR_BRIDGE, -6),
		{
			key: "nikhil",
			fullName: "Nikhil Joshi",
			card: {
				role: "Electrician",
				site: EAST_YARD,
				daysLeft: 190,
				isContractor: true,
				accreditations: [TRACK_SAFETY, { ...CONFINED_SPACES, daysLeft: -20 }],
			},
		},
		{
			key: "freya",
			fullName: "Freya Lindqvist",
			card: { role: "Apprentice", site: NORTH_DEPOT, daysLeft: 365 },
		},
		createWorker("bartosz", "Bartosz Wójcik", "Track operative", EAST_YARD, 512),
		createWorker("dev", "Dev Raman", "Electrician", NORTH_DEPOT, 388),
		createWorker("hugo", "Hugo Berg", "Welder", EAST_YARD, 731, true),
		createWorker("ingrid", "Ingrid Solheim", "Surveyor", HARBOUR_BRIDGE, 24),
		createWorker("jamal", "Jamal Whitaker", "Track operative", NORTH_DEPOT, 296),
		createWorker("keiko", "Keiko Tanaka", "Signalling engineer", NORTH_DEPOT, 603),
		createWorker("liam", "Liam O'Connor-Smith", "Plant operator", EAST_YARD, 9, true),
		createWorker("marta", "Marta Kowalczyk", "Site supervisor", HARBOUR_BRIDGE, 455),
		createWorker("olu", "Oluwaseun Adeyemi", "Track operative", NORTH_DEPOT, 342),
		createWorker("petra", "Petra Müller", "Structures inspector", HARBOUR_BRIDGE, 810),
		createWorker("quentin", "Quentin Lefèvre", "Welder", HARBOUR_BRIDGE, 127, true),
		createWorker("rosa", "Rosa Jiménez", "Lookout", NORTH_DEPOT, 267),
		createWorker("sukarno", "Sukarno", "Plant operator", EAST_YARD, 533, true),
		createWorker("tariq", "Tariq Mahmood", "Signalling engineer", EAST_YARD, 678),
		createWorker("una", "Una Gallagher", "Lookout", HARBOUR_BRIDGE, 17),
		createWorker("viktor", "Viktor Novák", "Track operative", EAST_YARD, 401, true),
		createWorker("wen", "Wen Zhao", "Surveyor", NORTH_DEPOT, 589),
		createWorker("ximena", "Ximena Rojas", "Structures inspector", HARBOUR_BRIDGE, 230),
		createWorker("yusuf", "Yusuf Demir", "Electrician", NORTH_DEPOT, 356),
		createWorker("zoe", "Zoë Pritchard", "Track operative", EAST_YARD, 94),
		createWorker("aaron", "Aaron Blake", "Plant operator", NORTH_DEPOT, 472, true),
		createWorker("bea", "Beatriz Santos", "Site supervisor", NORTH_DEPOT, 915),
		createWorker("callum", "Callum Reid", "Welder", EAST_YARD, 148, true),
		createWorker("dana", "Dana Petrescu", "Lookout", NORTH_DEPOT, 311),
		createWorker("emeka", "Emeka Nwosu", "Signalling engineer", HARBOUR_BRIDGE, 644),
		{ key: "gareth", fullName: "Gareth Bowen" },
		{ key: "tomas", fullName: "Tomás Ferreira", state: "pending" },
		{ key: "mei", fullName: "Mei Lin", state: "pending" },
		{ key: "owen", fullName: "Owen Pryce", state: "pending" },
		{
			key: "harriet",
			fullName: "Harriet Cole",
			state: "rejected",
			rejectReason: "We have no contract on file for you. Ask your agency to send it.",
		},
		{ key: "ivan", fullName: "Ivan Horvat", state: "removed" },
	],
};

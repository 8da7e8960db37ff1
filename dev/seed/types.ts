export interface SeedAccreditation {
	name: string;
	issuer: string;
	/** Days from the day of seeding; negative for an expired one. */
	daysLeft?: number;
}

export interface SeedCard {
	role: string;
	site: string;
	daysLeft: number;
	accreditations?: SeedAccreditation[];
	isContractor?: boolean;
	status?: "suspended" | "revoked";
	statusReason?: string;
	complianceNotes?: string;
}

export interface SeedPerson {
	/** The local part of the e-mail address, and the file name in portraits/. */
	key: string;
	fullName: string;
	appRole?: "verifier" | "admin";
	state?: "pending" | "rejected" | "removed";
	rejectReason?: string;
	card?: SeedCard;
}

export interface SeedOrganisation {
	name: string;
	timeZone: string;
	firstCardNumber: number;
	/** The accreditations that each site requires, by site name. */
	sites: Record<string, string[]>;
	people: SeedPerson[];
}

/** Ids of a seeded organisation, for tests. */
export interface SeededOrganisation {
	id: string;
	inviteCode: string;
	siteIds: Record<string, string>;
	roleIds: Record<string, string>;
	/** By `SeedPerson.key`. */
	people: Record<string, SeededPerson>;
}

export interface SeededPerson {
	email: string;
	fullName: string;
	membershipId: string;
	cardId: string | null;
}

import type { Accreditation, Card, CardSnapshot } from "@/api/generated";

export function createAccreditation(fields: Partial<Accreditation> = {}): Accreditation {
	return {
		id: "accreditation",
		name: "First aid at work",
		issuer: null,
		number: null,
		notes: null,
		expiresOn: null,
		state: "valid",
		daysLeft: null,
		...fields,
	};
}

/** A Europe/Berlin card whose last day is 30 June 2027. */
export function createCard(fields: Partial<Card> = {}): Card {
	return {
		id: "card",
		fullName: "Amara Okafor",
		organisationName: "Harbour Line Rail",
		employmentType: "employee",
		role: { id: "role", name: "Engineer" },
		site: { id: "site", name: "North Depot" },
		cardNumber: "004217",
		photoId: "photo",
		photoPath: "/photos/photo",
		status: "active",
		displayStatus: "active",
		statusReason: null,
		version: 2,
		issuedAt: "2027-01-01T00:00:00.000Z",
		expiresOn: "2027-06-30",
		expiresAt: "2027-06-30T22:00:00.000Z",
		expiryState: "expiring",
		daysLeft: 1,
		complianceNotes: null,
		accreditations: [],
		siteRequirements: [],
		...fields,
	};
}

export function createSnapshot(cardFields: Partial<Card> = {}): CardSnapshot {
	return {
		card: createCard(cardFields),
		serverTime: "2027-06-29T08:00:00.000Z",
		offlineUntil: "2027-07-02T08:00:00.000Z",
		offlineToken: { token: "CM1.payload.signature", expiresAt: "2027-06-30T22:00:00.000Z" },
	};
}

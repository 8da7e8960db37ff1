import { i18n } from "@/i18n";
import { createAccreditation, createCard } from "@/test/cardFixtures";
import { describeAccreditations, describeCardExpiry } from "./describeCard";

const t = i18n.getFixedT("en");
const expiring = createAccreditation({ state: "expiring", daysLeft: 12 });

describe("describeCardExpiry", () => {
	it.each([
		[0, "Your card expires today"],
		[1, "Your card expires tomorrow"],
		[30, "Your card expires in 30 days"],
	])("describes %i days left", (daysLeft, expectedText) => {
		expect(describeCardExpiry(createCard({ daysLeft }), t)).toBe(expectedText);
	});

	it("returns null for a later expiry", () => {
		expect(describeCardExpiry(createCard({ expiryState: "valid", daysLeft: 31 }), t)).toBeNull();
	});
});

describe("describeAccreditations", () => {
	it.each([
		["No accreditations", {}],
		["1 accreditation · 1 expires in 12 days", { accreditations: [expiring] }],
		["2 accreditations · 2 expire within 30 days", { accreditations: [expiring, expiring] }],
		[
			"1 accreditation · 1 expired",
			{ accreditations: [createAccreditation({ state: "expired" })] },
		],
		[
			"No accreditations · 1 missing for your site",
			{ siteRequirements: [{ name: "Confined spaces", isMet: false }] },
		],
	])("returns %s", (expectedText, fields) => {
		expect(describeAccreditations(createCard(fields), false, t)).toBe(expectedText);
	});

	it("omits day counts offline", () => {
		const card = createCard({ accreditations: [expiring] });

		expect(describeAccreditations(card, true, t)).toBe("1 accreditation");
	});
});

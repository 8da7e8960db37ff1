import { i18n } from "@/i18n";
import { getEntrySubtitle, getEntryTitle } from "./entryText";

const scan = {
	action: "verify.scan",
	result: "valid",
	actor: { name: "Grace Mensah" },
	target: { type: "person", name: "Amara Okafor" },
	site: { name: "North Depot" },
	details: {},
};
const change = { ...scan, result: null, site: null, actor: { name: "Priya Nair" } };

it.each(
	[
		[scan, "Valid scan · Amara Okafor", "Grace Mensah at North Depot"],
		[
			{ ...scan, result: "invalid", target: null, details: { scanReason: "bad_signature" } },
			"Invalid scan",
			"Grace Mensah · bad signature",
		],
		[
			{ ...scan, details: { missingAccreditations: ["First aid"] } },
			"Not cleared · Amara Okafor",
			"Grace Mensah · missing First aid",
		],
		[
			{ ...scan, action: "verify.scan_offline" },
			"Valid scan · Amara Okafor",
			"Grace Mensah · offline",
		],
		[
			{ ...change, action: "card.suspend", reason: "Medical\noverdue" },
			"Suspended · Amara Okafor",
			"Priya Nair · “Medical overdue”",
		],
		[
			{ ...change, action: "card.update", details: { changedFields: ["siteId", "expiresOn"] } },
			"Edited · Amara Okafor",
			"Priya Nair · site, expiry date",
		],
		[
			{
				...change,
				action: "deletion.complete",
				actor: null,
				target: { type: "person", name: null },
			},
			"Data erased · Deleted user",
			"Crewmark",
		],
		[
			{
				...change,
				action: "invitation.cancel",
				actor: { name: null },
				target: { type: "invitation", name: null },
			},
			"Invitation withdrawn",
			"Deleted user",
		],
	].map(([entry, ...texts]) => [...texts, entry]),
)("describes an entry as %s / %s", (expectedTitle, expectedSubtitle, entry) => {
	expect(getEntryTitle(entry, i18n.t)).toBe(expectedTitle);
	expect(getEntrySubtitle(entry, i18n.t)).toBe(expectedSubtitle);
});

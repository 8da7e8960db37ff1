import { getSettingsChanges, settingsSchema } from "./settingsValues";

const values = { name: "Rail", timeZone: "UTC", offlineHours: "72", remindersEnabled: true };

it("returns only the edited fields", () => {
	const changes = getSettingsChanges(values, { ...values, name: "Rail ", offlineHours: " 08" });

	expect(changes).toEqual({ offlineHours: 8 });
});

it.each(["", "0", "169", "1,5", "two"])("refuses the offline period %j", (offlineHours) => {
	expect(settingsSchema.safeParse({ ...values, offlineHours }).success).toBe(false);
});

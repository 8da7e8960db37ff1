import { createTimeZoneOptions } from "./timeZones";

it("labels a zone with spaces and its UTC offset", () => {
	const name = "America/St_Johns";

	expect(createTimeZoneOptions([{ name, utcOffsetMinutes: -210 }], name)).toEqual([
		{ value: name, label: "America/St Johns", description: "UTC−3:30" },
	]);
});

it("offers the stored zone before the list has loaded", () => {
	expect(createTimeZoneOptions([], "Europe/Paris")).toMatchObject([{ value: "Europe/Paris" }]);
});

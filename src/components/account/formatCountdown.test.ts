import { formatCountdown } from "./formatCountdown";

it.each([
	[9, "0:09"],
	[899, "14:59"],
	[83_100, "23:05:00"],
])("formats %i seconds as %s", (seconds, expectedText) => {
	expect(formatCountdown(seconds)).toBe(expectedText);
});

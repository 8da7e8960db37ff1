import { act, renderHook } from "@testing-library/react-native";
import { dateFormatters, useDateFormatter } from "./dateFormatter";
import { setLanguage } from "./language";

const { en, fr } = dateFormatters;
const now = new Date(2027, 0, 10, 7, 42, 10);

it("formats a calendar date in each language", () => {
	expect([en.formatDate("2028-03-31"), fr.formatDate("2028-03-31")]).toEqual([
		"31 Mar 2028",
		"31 mars 2028",
	]);
});

it("reads a calendar date as local midnight", () => {
	expect(en.formatDateTime("2028-03-31")).toBe("31 Mar 2028, 00:00");
});

it("formats an ISO instant in local time", () => {
	expect(en.formatTimeWithSeconds(now.toISOString())).toBe("07:42:10");
});

it("formats a weekday with its time", () => {
	expect(en.formatWeekdayTime(new Date(2027, 0, 13, 6, 58))).toBe("Wed 06:58");
});

it.each([
	[new Date(2027, 0, 10, 7, 15), "Today, 07:15"],
	[new Date(2027, 0, 9, 23, 59), "Yesterday"],
	[new Date(2027, 0, 8, 12, 0), "8 Jan"],
	[new Date(2026, 11, 31, 12, 0), "31 Dec 2026"],
])("formats the recent instant %s as %s", (instant, expectedText) => {
	expect(en.formatRecent(instant, now)).toBe(expectedText);
});

it.each([
	[-120_000, "just now"],
	[59_000, "just now"],
	[330_000, "5 minutes ago"],
])("formats an age of %d ms as %s", (ageMs, expectedText) => {
	expect(en.formatAge(now.getTime() - ageMs, now)).toBe(expectedText);
});

it("returns the new language's formatter after a language change", async () => {
	const { result, unmount } = await renderHook(useDateFormatter);

	await act(() => setLanguage("fr"));

	expect(result.current).toBe(fr);
	await unmount();
	setLanguage("en");
});

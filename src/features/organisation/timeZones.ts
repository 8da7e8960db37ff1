import type { TimeZone } from "@/api/generated";
import type { Option } from "@/components/ui";

function formatUtcOffset(offsetMinutes: number): string {
	const hours = Math.trunc(Math.abs(offsetMinutes) / 60);
	const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, "0");
	return `UTC${offsetMinutes < 0 ? "−" : "+"}${hours}:${minutes}`;
}

/** Starts with `storedName`, which the field must show while `timeZones` is loading or lacks it. */
export function createTimeZoneOptions(timeZones: TimeZone[], storedName: string): Option<string>[] {
	const offsetsByName = new Map(timeZones.map((zone) => [zone.name, zone.utcOffsetMinutes]));
	return [...new Set([storedName, ...offsetsByName.keys()])].map((name) => {
		const offsetMinutes = offsetsByName.get(name);
		return {
			value: name,
			label: name.replaceAll("_", " "),
			description: offsetMinutes === undefined ? undefined : formatUtcOffset(offsetMinutes),
		};
	});
}

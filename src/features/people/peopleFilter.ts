import type { ListPeopleData } from "@/api/generated/types.gen";

export type PeopleFilter = Omit<NonNullable<ListPeopleData["query"]>, "cursor" | "limit">;

/** True if anything but the state chips restricts the list. */
export function isNarrowed({ search, siteId, employmentType }: PeopleFilter): boolean {
	return Boolean(search || siteId || employmentType);
}

export function differsOnlyInSearch(first: PeopleFilter, second: PeopleFilter): boolean {
	return (
		first.state === second.state &&
		first.siteId === second.siteId &&
		first.employmentType === second.employmentType
	);
}

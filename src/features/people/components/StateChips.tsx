import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PeopleCounts, PersonState } from "@/api/generated/types.gen";
import { FilterChips } from "@/components/ui";

/** The states that need attention come first. */
const STATES: PersonState[] = [
	"expiring",
	"suspended",
	"missing_accreditation",
	"expiring_accreditation",
	"no_card",
	"expired",
	"revoked",
	"active",
];

/** The server stops counting just above this. */
const MAX_EXACT_COUNT = 9999;

function appendCount(label: string, count: number | undefined): string {
	if (count === undefined) return label;
	return count > MAX_EXACT_COUNT ? `${label} ${MAX_EXACT_COUNT}+` : `${label} ${count}`;
}

type StateChipsProps = {
	state: PersonState | undefined;
	counts: PeopleCounts | undefined;
	onChange(state: PersonState | undefined): void;
};

export function StateChips({ state, counts, onChange }: StateChipsProps): ReactElement {
	const { t } = useTranslation();
	return (
		<FilterChips
			label={t("people.filters.state")}
			options={[
				{ value: "all", label: appendCount(t("common.all"), counts?.total) },
				...STATES.map((value) => ({
					value,
					label: appendCount(t(`people.states.${value}`), counts?.byState[value]),
				})),
			]}
			value={state ?? "all"}
			onChange={(value) => onChange(value === "all" ? undefined : value)}
		/>
	);
}

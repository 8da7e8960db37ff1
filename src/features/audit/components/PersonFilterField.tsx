import { keepPreviousData, useQuery } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listPeopleOptions } from "@/api/generated/@tanstack/react-query.gen";
import { MAX_SEARCH_LENGTH } from "@/components/card/fieldSchemas";
import { PersonPhoto } from "@/components/photo/PersonPhoto";
import {
	ErrorState,
	ListGroup,
	ListRow,
	ListSkeleton,
	PickerField,
	SearchField,
	Sheet,
	Text,
} from "@/components/ui";
import type { NamedChoice } from "../auditFilter";

const RESULT_LIMIT = 6;

type PersonFilterFieldProps = {
	person: NamedChoice | undefined;
	onChange(person: NamedChoice | undefined): void;
};

function PersonSearch({ onSelect }: { onSelect(person: NamedChoice): void }): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const [search, setSearch] = useState("");
	const { data, isPending, isError, isFetching, refetch } = useQuery({
		...listPeopleOptions({ client, query: { search, limit: RESULT_LIMIT } }),
		placeholderData: keepPreviousData,
		meta: { isSilent: true },
	});
	const hasNoMatches = data?.items.length === 0;

	return (
		<>
			<SearchField
				value={search}
				onChangeText={setSearch}
				placeholder={t("audit.filter.personSearch")}
				maxLength={MAX_SEARCH_LENGTH}
			/>
			{isPending && <ListSkeleton />}
			{isError && <ErrorState isRetrying={isFetching} onRetry={refetch} />}
			<ListGroup>
				{data?.items.map(({ id, fullName, email, card }) => (
					<ListRow
						key={id}
						title={fullName}
						subtitle={email}
						numberOfLines={1}
						leading={<PersonPhoto photoPath={card?.photoPath} name={fullName} />}
						onPress={() => onSelect({ id, name: fullName })}
					/>
				))}
			</ListGroup>
			{(hasNoMatches || data?.nextCursor) && (
				<Text variant="callout" color="textMuted" align="center">
					{t(hasNoMatches ? "common.noMatches" : "common.searchForMore")}
				</Text>
			)}
		</>
	);
}

export function PersonFilterField({ person, onChange }: PersonFilterFieldProps): ReactElement {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				label={t("audit.filter.person")}
				placeholder={t("audit.filter.anyone")}
				valueText={person?.name}
				icon={ChevronDown}
				onPress={() => setIsOpen(true)}
				onClear={() => onChange(undefined)}
			/>
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("audit.filter.person")}>
				<PersonSearch
					onSelect={(selectedPerson) => {
						setIsOpen(false);
						onChange(selectedPerson);
					}}
				/>
			</Sheet>
		</>
	);
}

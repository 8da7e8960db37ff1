import ScrollText from "lucide-react-native/icons/scroll-text";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AuditEntry } from "@/api/generated";
import { Button, EmptyState, PagedList } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import type { AuditQuery, NamedChoice } from "../auditFilter";
import { useAuditEntries } from "../hooks/useAuditEntries";
import { EntryRow } from "./EntryRow";
import { EntrySheet } from "./EntrySheet";

type EntryListProps = {
	auditQuery: AuditQuery;
	header?: ReactNode;
	/** Present while the user has narrowed the list. */
	onClearFilter?(): void;
	onShowPerson?(person: NamedChoice): void;
};

/** The entries under their day in the organisation's time zone, each opening its detail sheet. */
export function EntryList({
	auditQuery,
	header,
	onClearFilter,
	onShowPerson,
}: EntryListProps): ReactElement {
	const { t } = useTranslation();
	const { formatDay } = useDateFormatter();
	const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
	const query = useAuditEntries(auditQuery);
	const pages = query.data?.pages ?? [];
	const [firstPage] = pages;

	const emptyState = onClearFilter ? (
		<EmptyState
			icon={SearchX}
			title={t("audit.noMatches.title")}
			message={t("audit.noMatches.message")}
		>
			<Button
				variant="secondary"
				size="compact"
				label={t("audit.noMatches.clear")}
				onPress={onClearFilter}
			/>
		</EmptyState>
	) : (
		<EmptyState
			icon={ScrollText}
			title={t("audit.empty.title")}
			message={t("audit.empty.message")}
		/>
	);

	return (
		<>
			<PagedList
				// Another filter starts at the top, also when its entries are cached.
				key={JSON.stringify(auditQuery)}
				query={query}
				header={header}
				items={pages.flatMap((page) => page.items)}
				getKey={(entry) => entry.id}
				getSectionTitle={firstPage && ((entry) => formatDay(entry.localDate, firstPage.today))}
				renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
				emptyState={emptyState}
			/>
			<EntrySheet
				entry={openEntry}
				timeZone={firstPage?.timeZone ?? ""}
				onClose={() => setOpenEntry(null)}
				onShowPerson={onShowPerson}
			/>
		</>
	);
}

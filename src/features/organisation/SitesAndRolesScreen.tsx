import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Archive from "lucide-react-native/icons/archive";
import Briefcase from "lucide-react-native/icons/briefcase";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { Role, Site } from "@/api/generated";
import { listRolesOptions, listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { AddEntrySheet, type CatalogueType } from "@/components/catalogue/AddEntrySheet";
import {
	Button,
	EmptyState,
	IconButton,
	ListRow,
	PagedList,
	Screen,
	SegmentedControl,
	StackHeader,
	showToast,
} from "@/components/ui";
import { RenameSheet } from "./components/RenameSheet";

const TYPES: CatalogueType[] = ["site", "role"];
const ICON_BY_TYPE = { site: MapPin, role: Briefcase };

export function SitesAndRolesScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const navigation = useNavigation();
	const [type, setType] = useState<CatalogueType>("site");
	const [isAdding, setIsAdding] = useState(false);
	const [openRole, setOpenRole] = useState<Role | null>(null);

	const queries = {
		site: useQuery(listSitesOptions({ client })),
		role: useQuery(listRolesOptions({ client })),
	};
	const entries: (Site | Role)[] = queries[type].data?.items ?? [];
	const addLabel = t(`people.cardFields.add.${type}`);

	function describeRequirements({ requirements }: Site): string {
		if (requirements.length === 0) return t("organisation.requirements.none");
		const names = requirements.map(({ name }) => name).join(", ");
		return t("organisation.requirements.summary", { names });
	}

	function renderEntry(entry: Site | Role): ReactElement {
		const isSite = "requirements" in entry;
		return (
			<ListRow
				icon={entry.archived ? Archive : ICON_BY_TYPE[type]}
				tone={entry.archived ? "neutral" : "primary"}
				title={entry.name}
				subtitle={isSite ? describeRequirements(entry) : undefined}
				numberOfLines={2}
				hasChevron
				onPress={() =>
					isSite ? navigation.navigate("Site", { siteId: entry.id }) : setOpenRole(entry)
				}
			/>
		);
	}

	const header = (
		<StackHeader
			title={t("organisation.catalogue.title")}
			actions={
				<IconButton
					icon={Plus}
					variant="primary"
					label={addLabel}
					onPress={() => setIsAdding(true)}
				/>
			}
		>
			<SegmentedControl<CatalogueType>
				label={t("organisation.catalogue.title")}
				isLabelHidden
				options={TYPES.map((value) => ({ value, label: t(`organisation.${value}.tab`) }))}
				value={type}
				onChange={setType}
			/>
		</StackHeader>
	);

	return (
		<Screen header={header}>
			<PagedList
				key={type}
				query={queries[type]}
				items={[
					...entries.filter(({ archived }) => !archived),
					...entries.filter(({ archived }) => archived),
				]}
				getKey={(entry) => entry.id}
				getSectionTitle={({ archived }) =>
					t(`organisation.catalogue.${archived ? "archived" : "inUse"}`)
				}
				renderItem={renderEntry}
				emptyState={
					<EmptyState
						icon={ICON_BY_TYPE[type]}
						title={t(`organisation.${type}.emptyTitle`)}
						message={t(`organisation.${type}.emptyMessage`)}
					>
						<Button size="compact" label={addLabel} onPress={() => setIsAdding(true)} />
					</EmptyState>
				}
			/>
			<AddEntrySheet
				type={type}
				isOpen={isAdding}
				onAdded={({ name }) =>
					showToast({ tone: "success", message: t("organisation.catalogue.addedToast", { name }) })
				}
				onClose={() => setIsAdding(false)}
			/>
			<RenameSheet type="role" entry={openRole} onClose={() => setOpenRole(null)} />
		</Screen>
	);
}

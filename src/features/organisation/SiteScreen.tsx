import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import {
	Badge,
	ErrorState,
	IconButton,
	IconTile,
	ListSkeleton,
	ScrollScreen,
	StackHeader,
	Text,
} from "@/components/ui";
import { spacing } from "@/theme";
import { ArchiveSection } from "./components/ArchiveSection";
import { RenameSheet } from "./components/RenameSheet";
import { RequirementsSection } from "./components/RequirementsSection";

export function SiteScreen({ route }: StaticScreenProps<{ siteId: string }>): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const [isRenaming, setIsRenaming] = useState(false);
	const { data, isPending, isFetching, refetch } = useQuery(listSitesOptions({ client }));
	const site = data?.items.find(({ id }) => id === route.params.siteId);
	const title = t("common.fields.site");

	if (!site) {
		return (
			<ScrollScreen header={<StackHeader title={title} />}>
				{isPending ? <ListSkeleton /> : <ErrorState isRetrying={isFetching} onRetry={refetch} />}
			</ScrollScreen>
		);
	}

	const renameButton = (
		<IconButton
			icon={Pencil}
			label={t("organisation.site.edit")}
			onPress={() => setIsRenaming(true)}
		/>
	);
	return (
		<ScrollScreen header={<StackHeader title={title} actions={renameButton} />} onRefresh={refetch}>
			<View style={styles.identity}>
				<IconTile icon={MapPin} tone={site.archived ? "neutral" : "primary"} size={56} />
				<View style={styles.name}>
					<Text variant="name" role="heading">
						{site.name}
					</Text>
					{site.archived && <Badge tone="neutral" label={t("organisation.site.archived")} />}
				</View>
			</View>
			<RequirementsSection site={site} />
			<ArchiveSection type="site" entry={site} />
			<RenameSheet
				type="site"
				entry={isRenaming ? site : null}
				onClose={() => setIsRenaming(false)}
			/>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xs },
	name: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listDeletionRequestsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Badge, ListGroup, ListRow, Section } from "@/components/ui";

const ROWS = [
	{ screen: "Organisation", icon: SlidersHorizontal },
	{ screen: "SitesAndRoles", icon: MapPin },
	{ screen: "DeletionRequests", icon: UserX },
] as const;

export function AdministrationSection(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const client = useApiClient();
	const { data } = useQuery({
		...listDeletionRequestsOptions({ client, query: { limit: 1 } }),
		subscribed: useIsFocused(),
		meta: { isSilent: true },
	});
	const openRequestBadge = data?.openCount ? (
		<Badge tone="warning" label={String(data.openCount)} />
	) : null;

	return (
		<Section title={t("settings.sections.administration")}>
			<ListGroup>
				{ROWS.map(({ screen, icon }) => (
					<ListRow
						key={screen}
						hasChevron
						icon={icon}
						title={t(`settings.administration.${screen}`)}
						trailing={screen === "DeletionRequests" && openRequestBadge}
						onPress={() => navigation.navigate(screen)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

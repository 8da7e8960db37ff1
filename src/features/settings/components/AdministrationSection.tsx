import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow, Section } from "@/components/ui";

const ROWS = [
	{ screen: "Organisation", icon: SlidersHorizontal },
	{ screen: "SitesAndRoles", icon: MapPin },
	{ screen: "DeletionRequests", icon: UserX },
] as const;

export function AdministrationSection(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Section title={t("settings.sections.administration")}>
			<ListGroup>
				{ROWS.map(({ screen, icon }) => (
					<ListRow
						key={screen}
						hasChevron
						icon={icon}
						title={t(`settings.administration.${screen}`)}
						onPress={() => navigation.navigate(screen)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

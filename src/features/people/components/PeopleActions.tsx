import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileUp from "lucide-react-native/icons/file-up";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { exportPeople } from "@/api/generated/sdk.gen";
import { useCsvExport } from "@/components/export/useCsvExport";
import { IconButton, ListGroup, ListRow, Sheet } from "@/components/ui";
import type { PeopleFilter } from "../peopleFilter";

type PeopleActionsProps = { filter: PeopleFilter; onSelect(): void };

/** The buttons beside the list's title. */
export function PeopleActions({ filter, onSelect }: PeopleActionsProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const { isExporting, startExport } = useCsvExport("people.csv", (options) =>
		exportPeople({ ...options, query: filter }),
	);

	const menuItems = [
		{ name: "select", icon: ListChecks, run: onSelect },
		{ name: "invitations", icon: Mail, run: () => navigation.navigate("Invitations") },
		{ name: "export", icon: Share, run: startExport },
	] as const;

	return (
		<>
			<IconButton
				icon={Ellipsis}
				label={t("people.menu.title")}
				isLoading={isExporting}
				onPress={() => setIsMenuOpen(true)}
			/>
			<IconButton
				icon={FileUp}
				label={t("people.importRoster")}
				onPress={() => navigation.navigate("ImportRoster")}
			/>
			<IconButton
				icon={Plus}
				variant="primary"
				label={t("people.invite")}
				onPress={() => navigation.navigate("InvitePerson")}
			/>
			<Sheet
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				title={t("people.menu.title")}
			>
				<ListGroup>
					{menuItems.map(({ name, icon, run }) => (
						<ListRow
							key={name}
							icon={icon}
							title={t(`people.menu.${name}`)}
							subtitle={t(`people.menu.${name}Hint`)}
							onPress={() => {
								setIsMenuOpen(false);
								run();
							}}
						/>
					))}
				</ListGroup>
			</Sheet>
		</>
	);
}

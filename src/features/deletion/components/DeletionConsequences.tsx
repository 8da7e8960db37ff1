import Ban from "lucide-react-native/icons/ban";
import Eraser from "lucide-react-native/icons/eraser";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow, Section } from "@/components/ui";

const CONSEQUENCES = [
	{ key: "erased", icon: Eraser },
	{ key: "card", icon: Ban },
	{ key: "log", icon: ScrollText },
] as const;

export function DeletionConsequences(): ReactElement {
	const { t } = useTranslation();
	return (
		<Section title={t("deletion.request.consequences")}>
			<ListGroup>
				{CONSEQUENCES.map(({ key, icon }) => (
					<ListRow
						key={key}
						icon={icon}
						title={t(`deletion.request.${key}`)}
						subtitle={t(`deletion.request.${key}Hint`)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

import Eye from "lucide-react-native/icons/eye";
import IdCard from "lucide-react-native/icons/id-card";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile, Panel, ScrollScreen, StackHeader, Text } from "@/components/ui";
import { spacing } from "@/theme";

const TOPICS = [
	{ key: "stored", icon: IdCard },
	{ key: "visibility", icon: Eye },
	{ key: "log", icon: ScrollText },
	{ key: "phone", icon: Smartphone },
	{ key: "tracking", icon: MapPinOff },
	{ key: "deletion", icon: Trash },
] as const;

export function PrivacyScreen(): ReactElement {
	const { t } = useTranslation();
	return (
		<ScrollScreen header={<StackHeader title={t("settings.privacy.title")} />}>
			{TOPICS.map(({ key, icon }) => (
				// Focusable, so that a keyboard can scroll a page that has no control.
				<Panel key={key} tabIndex={0}>
					<View style={styles.heading}>
						<IconTile icon={icon} tone="primary" />
						<Text variant="headline" role="heading" style={styles.title}>
							{t(`settings.privacy.${key}.title`)}
						</Text>
					</View>
					<Text variant="callout" color="textSecondary">
						{t(`settings.privacy.${key}.text`)}
					</Text>
				</Panel>
			))}
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	title: { flex: 1 },
});

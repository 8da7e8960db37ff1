import { useNavigation } from "@react-navigation/native";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OrganisationSwitcher } from "@/components/organisation/OrganisationSwitcher";
import { Icon, IconButton, Logo, Text, Touchable } from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

/** Leads a user who has no tabs to the switcher and to Settings. */
export function MembershipHeader(): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const { membership } = useAccount();
	const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
	const title = membership?.organisationName ?? t("membership.switcher.title");

	return (
		<View style={styles.header}>
			<Touchable
				aria-label={`${title}, ${t("membership.switcher.open")}`}
				onPress={() => setIsSwitcherOpen(true)}
				style={styles.switcher}
			>
				<Logo size={26} />
				<Text variant="calloutStrong" numberOfLines={1} style={styles.title}>
					{title}
				</Text>
				<Icon icon={ChevronsUpDown} size={16} color="textMuted" />
			</Touchable>
			<IconButton
				icon={Settings}
				label={t("navigation.Settings")}
				onPress={() => navigation.navigate("AccountSettings")}
			/>
			<OrganisationSwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	header: {
		flexDirection: "row",
		justifyContent: "space-between",
		gap: spacing.md,
		paddingHorizontal: spacing.gutter,
		paddingTop: spacing.xs,
		paddingBottom: spacing.md,
	},
	switcher: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		minHeight: sizes.compactControl,
		paddingHorizontal: spacing.md,
		borderWidth: 1,
		borderRadius: radii.pill,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	title: { flexShrink: 1 },
}));

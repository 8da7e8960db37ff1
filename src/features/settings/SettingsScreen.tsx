import { useNavigation, useRoute } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
	ListGroup,
	ListRow,
	ScrollScreen,
	Section,
	StackHeader,
	Text,
	TitleHeader,
} from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { useAccount } from "@/stores/AccountContext";
import { AccountSummary } from "./components/AccountSummary";
import { AdministrationSection } from "./components/AdministrationSection";
import { PreferencesSection } from "./components/PreferencesSection";
import { SignOutRow } from "./components/SignOutRow";

export function SettingsScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { appInfo } = useServices();
	const { account, membership } = useAccount();
	const Header = useRoute().name === "Settings" ? TitleHeader : StackHeader;

	return (
		<ScrollScreen header={<Header title={t("navigation.Settings")} />}>
			<AccountSummary />
			{membership?.state === "approved" && membership.appRole === "admin" && (
				<AdministrationSection />
			)}
			<Section title={t("settings.sections.security")}>
				<ListGroup>
					<ListRow
						hasChevron
						icon={KeyRound}
						title={t("settings.password.title")}
						value={account.hasPassword ? undefined : t("settings.password.notSet")}
						onPress={() => navigation.navigate("Password")}
					/>
					<ListRow
						hasChevron
						icon={Smartphone}
						title={t("settings.devices.title")}
						onPress={() => navigation.navigate("Devices")}
					/>
					<ListRow
						hasChevron
						icon={ShieldCheck}
						title={t("settings.privacy.title")}
						onPress={() => navigation.navigate("Privacy")}
					/>
				</ListGroup>
			</Section>
			<PreferencesSection />
			<ListGroup>
				<SignOutRow />
				<ListRow
					hasChevron
					isDestructive
					icon={Trash}
					title={t("settings.requestDeletion")}
					onPress={() => navigation.navigate("RequestDeletion")}
				/>
			</ListGroup>
			<Text variant="monoSmall" color="textMuted" align="center">
				{t("settings.version", { version: appInfo.version })}
			</Text>
		</ScrollScreen>
	);
}

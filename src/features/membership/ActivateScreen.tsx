import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WaitingInvitations } from "@/components/invitations/WaitingInvitations";
import { ScrollScreen, StackHeader, Text } from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";
import { spacing } from "@/theme";
import { ActivationForm } from "./components/ActivationForm";
import { MembershipHeader } from "./components/MembershipHeader";

type ActivateScreenProps = Partial<StaticScreenProps<{ isReapplying: boolean } | undefined>>;

/** The home of a user without a membership, and a pushed screen for any further application. */
export function ActivateScreen({ route }: ActivateScreenProps): ReactElement {
	const { t } = useTranslation();
	const { membership } = useAccount();
	const laterPurpose = route?.params?.isReapplying ? "reapply" : "join";
	const purpose = membership ? laterPurpose : "first";

	return (
		<ScrollScreen header={membership ? <StackHeader /> : <MembershipHeader />}>
			<View style={styles.heading}>
				<Text variant="title" role="heading">
					{t(`membership.activate.${purpose}.title`)}
				</Text>
				<Text color="textSecondary">{t(`membership.activate.${purpose}.message`)}</Text>
			</View>
			<WaitingInvitations />
			<ActivationForm />
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	heading: { gap: spacing.xs, marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
});

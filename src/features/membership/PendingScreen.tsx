import { useNavigation } from "@react-navigation/native";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WaitingInvitations } from "@/components/invitations/WaitingInvitations";
import {
	Button,
	EmptyState,
	LabelledValue,
	Panel,
	ScrollScreen,
	Text,
	useAnnouncement,
} from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useAccount, useMembership } from "@/stores/AccountContext";
import { MembershipHeader } from "./components/MembershipHeader";
import { PendingPhoto } from "./components/PendingPhoto";
import { useDecisionCheck } from "./hooks/useDecisionCheck";

const APPEARANCE_BY_STATE = {
	pending: { icon: Hourglass, tone: "warning" },
	rejected: { icon: CircleX, tone: "danger" },
	removed: { icon: UserMinus, tone: "neutral" },
} as const;

export function PendingScreen(): ReactElement | null {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatTime } = useDateFormatter();
	const { account } = useAccount();
	const { state, organisationName, fullName, rejectReason } = useMembership();
	const { checkNow, isChecking, checkedAtMs } = useDecisionCheck();
	const checkNote = checkedAtMs
		? t("membership.noDecision", { time: formatTime(checkedAtMs) })
		: undefined;
	useAnnouncement(state === "pending" ? checkNote : undefined);
	if (state === "approved") return null;

	const footer =
		state === "pending" ? (
			<>
				{checkNote && (
					<Text variant="caption" color="textMuted" align="center">
						{checkNote}
					</Text>
				)}
				<Button
					variant="secondary"
					icon={RefreshCw}
					label={t("membership.checkAgain")}
					isLoading={isChecking}
					onPress={checkNow}
				/>
			</>
		) : (
			<Button
				label={t("membership.applyAgain")}
				onPress={() => navigation.navigate("JoinOrganisation", { isReapplying: true })}
			/>
		);

	return (
		<ScrollScreen header={<MembershipHeader />} footer={footer} onRefresh={checkNow}>
			<EmptyState
				{...APPEARANCE_BY_STATE[state]}
				title={t(`membership.${state}.title`)}
				message={t(`membership.${state}.message`, { organisationName })}
			/>
			<WaitingInvitations />
			<Panel>
				{state === "rejected" && rejectReason ? (
					<LabelledValue label={t("common.reason")} value={rejectReason} />
				) : null}
				<LabelledValue label={t("common.fields.fullName")} value={fullName} />
				<LabelledValue label={t("common.fields.email")} value={account.email} />
			</Panel>
			{state === "pending" && <PendingPhoto />}
		</ScrollScreen>
	);
}

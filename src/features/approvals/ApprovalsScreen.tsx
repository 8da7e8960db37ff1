import { useNavigation } from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ApprovalRequest } from "@/api/generated/types.gen";
import {
	Button,
	EmptyState,
	IconButton,
	ListGroup,
	ListRow,
	PagedList,
	Screen,
	TitleHeader,
} from "@/components/ui";
import { RejectionSheet } from "./components/RejectionSheet";
import { RequestPanel } from "./components/RequestPanel";
import { useApprovalRequests } from "./hooks/useApprovals";

export function ApprovalsScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { query, requests } = useApprovalRequests();
	const [requestToReject, setRequestToReject] = useState<ApprovalRequest | null>(null);

	const reviewLink = requests.some((request) => request.isComplete) && (
		<ListGroup>
			<ListRow
				icon={Images}
				tone="primary"
				title={t("approvals.review.open")}
				subtitle={t("approvals.review.openHint")}
				hasChevron
				onPress={() => navigation.navigate("ReviewRequests")}
			/>
		</ListGroup>
	);

	return (
		<Screen
			header={
				<TitleHeader
					title={t("navigation.Approvals")}
					actions={
						<IconButton
							icon={UserPlus}
							label={t("approvals.invitations")}
							onPress={() => navigation.navigate("Invitations")}
						/>
					}
				/>
			}
		>
			<PagedList
				layout="spaced"
				query={query}
				items={requests}
				header={reviewLink}
				getKey={(request) => request.id}
				renderItem={(request) => (
					<RequestPanel
						request={request}
						onApprove={() => navigation.navigate("ApproveRequest", { request })}
						onReject={() => setRequestToReject(request)}
					/>
				)}
				emptyState={
					<EmptyState
						icon={UserCheck}
						title={t("approvals.empty.title")}
						message={t("approvals.empty.message")}
					>
						<Button
							variant="secondary"
							size="compact"
							label={t("people.invite")}
							onPress={() => navigation.navigate("InvitePerson")}
						/>
					</EmptyState>
				}
			/>
			<RejectionSheet request={requestToReject} onClose={() => setRequestToReject(null)} />
		</Screen>
	);
}

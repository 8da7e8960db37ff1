import { useNavigation } from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useEffect, useState } from "react";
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
import { useApprovalCount, useApprovalRequests } from "./hooks/useApprovals";

export function ApprovalsScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { query, requests } = useApprovalRequests();
	const [requestToReject, setRequestToReject] = useState<ApprovalRequest | null>(null);

	// The tab's count is polled. The list follows it, so that the two agree.
	const approvalCount = useApprovalCount();
	const { refetch } = query;
	useEffect(() => {
		if (approvalCount > 0 && navigation.isFocused()) void refetch({ cancelRefetch: false });
	}, [approvalCount, navigation, refetch]);

	// Complete requests can be on a page that has not been loaded.
	const canReview = query.hasNextPage || requests.some((request) => request.isComplete);
	const reviewLink = canReview && (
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
						loadedAtMs={query.dataUpdatedAt}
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
						<Button
							variant="text"
							size="compact"
							label={t("approvals.empty.showInviteCode")}
							onPress={() => navigation.navigate("Organisation")}
						/>
					</EmptyState>
				}
			/>
			<RejectionSheet request={requestToReject} onClose={() => setRequestToReject(null)} />
		</Screen>
	);
}

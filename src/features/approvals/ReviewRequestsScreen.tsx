import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { approveRequestsMutation } from "@/api/generated/@tanstack/react-query.gen";
import { limitSelection } from "@/components/bulk/limitSelection";
import { showBulkResult } from "@/components/bulk/showBulkResult";
import {
	Banner,
	BulkActionBar,
	Button,
	Columns,
	EmptyState,
	PagedList,
	Screen,
	StackHeader,
} from "@/components/ui";
import { PhotoTile } from "./components/PhotoTile";
import { useApprovalRequests, useRemoveRequests } from "./hooks/useApprovals";

/** The server's limit for one bulk approval. */
const MAX_SELECTION_SIZE = 200;
const COLUMN_COUNT = 2;

function splitIntoRows<Item>(items: Item[]): Item[][] {
	return Array.from({ length: Math.ceil(items.length / COLUMN_COUNT) }, (_, rowIndex) =>
		items.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
	);
}

export function ReviewRequestsScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const client = useApiClient();
	const removeRequests = useRemoveRequests();
	const { query, requests } = useApprovalRequests();
	// By photo id, so that a request whose photo is replaced drops out of the selection.
	const [selectedPhotoIds, setSelectedPhotoIds] = useState<string[]>([]);

	const candidates = requests.flatMap((request) =>
		request.isComplete && request.proposal?.photoId
			? [{ request, photoId: request.proposal.photoId }]
			: [],
	);
	const selection = candidates.filter(({ photoId }) => selectedPhotoIds.includes(photoId));

	// The loaded pages can hold only incomplete requests while a later one has complete ones.
	const isSearching = candidates.length === 0 && query.hasNextPage && !query.isError;
	const { fetchNextPage, isFetching } = query;
	useEffect(() => {
		if (isSearching && !isFetching) void fetchNextPage();
	}, [isSearching, isFetching, fetchNextPage]);

	const approval = useMutation({
		...approveRequestsMutation({ client }),
		onSuccess(result) {
			showBulkResult(result, {
				describeChanged: (count) => t("approvals.review.done", { count }),
				describeSkipped: (count) => t("approvals.review.skipped", { count }),
			});
			removeRequests(result.changedIds);
			setSelectedPhotoIds([]);
		},
	});

	function selectPhotos(photoIds: string[]): void {
		setSelectedPhotoIds(limitSelection(photoIds, MAX_SELECTION_SIZE));
	}

	function togglePhoto(photoId: string): void {
		const otherIds = selectedPhotoIds.filter((id) => id !== photoId);
		selectPhotos(selectedPhotoIds.includes(photoId) ? otherIds : [...otherIds, photoId]);
	}

	function approveSelection(): void {
		const reviewed = selection.map(({ request, photoId }) => ({ id: request.id, photoId }));
		approval.mutate({ body: { requests: reviewed } });
	}

	const selectAllBanner = candidates.length > 0 && (
		<Banner
			tone="primary"
			message={t("approvals.review.hint")}
			action={{
				label: t("people.bulk.selectAll"),
				onPress: () => selectPhotos(candidates.map(({ photoId }) => photoId)),
			}}
		/>
	);

	return (
		<Screen header={<StackHeader title={t("approvals.review.title")} />}>
			<PagedList
				layout="spaced"
				query={{ ...query, isPending: query.isPending || isSearching }}
				items={splitIntoRows(candidates)}
				hasBulkActionBar
				header={selectAllBanner}
				getKey={(row) => row.map(({ photoId }) => photoId).join()}
				renderItem={(row) => (
					<Columns>
						{row.map(({ request, photoId }) => (
							<PhotoTile
								key={photoId}
								request={request}
								isSelected={selectedPhotoIds.includes(photoId)}
								onPress={() => togglePhoto(photoId)}
							/>
						))}
						{row.length < COLUMN_COUNT && <View />}
					</Columns>
				)}
				emptyState={
					<EmptyState
						icon={UserCheck}
						title={t("approvals.review.empty.title")}
						message={t("approvals.review.empty.message")}
					>
						<Button
							variant="secondary"
							size="compact"
							label={t("approvals.review.empty.action")}
							onPress={navigation.goBack}
						/>
					</EmptyState>
				}
			/>
			{selection.length > 0 && (
				<BulkActionBar selectedCount={selection.length} onCancel={() => setSelectedPhotoIds([])}>
					<Button
						size="compact"
						label={t("approvals.review.approve", { count: selection.length })}
						isLoading={approval.isPending}
						onPress={approveSelection}
					/>
				</BulkActionBar>
			)}
		</Screen>
	);
}

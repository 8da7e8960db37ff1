import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { createPagedOptions } from "@/api/createPagedOptions";
import type { DeletionRequest } from "@/api/generated";
import {
	completeDeletionRequestMutation,
	listDeletionRequestsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { listDeletionRequests } from "@/api/generated/sdk.gen";
import { hasErrorCode } from "@/api/problem";
import {
	ConfirmationSheet,
	EmptyState,
	PagedList,
	Screen,
	Section,
	StackHeader,
	showToast,
} from "@/components/ui";
import { DeletionRequestPanel } from "./components/DeletionRequestPanel";

export function DeletionRequestsScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const [requestToErase, setRequestToErase] = useState<DeletionRequest | null>(null);
	const query = useInfiniteQuery(
		createPagedOptions(listDeletionRequestsInfiniteQueryKey({ client }), (cursor, signal) =>
			listDeletionRequests({ client, query: { cursor }, signal }),
		),
	);
	const requests = query.data?.pages.flatMap((page) => page.items) ?? [];

	function reportErasure(): void {
		setRequestToErase(null);
		showToast({ tone: "success", message: t("deletion.list.erased") });
	}

	const completion = useMutation({
		...completeDeletionRequestMutation({ client }),
		meta: { handledCodes: ["not_found"] },
		onSuccess: reportErasure,
		onError(error) {
			// Another admin or the job has completed the request meanwhile.
			if (!hasErrorCode(error, "not_found")) return;
			reportErasure();
			void query.refetch();
		},
	});

	return (
		<Screen header={<StackHeader title={t("deletion.list.title")} />}>
			<PagedList
				query={query}
				items={requests}
				layout="spaced"
				getKey={(request) => request.id}
				header={requests.length > 0 && <Section footnote={t("deletion.list.intro")} />}
				renderItem={(request) => (
					<DeletionRequestPanel request={request} onErase={() => setRequestToErase(request)} />
				)}
				emptyState={
					<EmptyState
						icon={UserCheck}
						title={t("deletion.list.emptyTitle")}
						message={t("deletion.list.emptyMessage")}
					/>
				}
			/>
			<ConfirmationSheet
				isOpen={requestToErase !== null}
				isDestructive
				title={t("deletion.list.confirmTitle", { name: requestToErase?.fullName })}
				message={t("deletion.list.confirmMessage")}
				confirmLabel={t("deletion.list.confirm")}
				onConfirm={() =>
					requestToErase && completion.mutateAsync({ path: { id: requestToErase.id } })
				}
				onClose={() => setRequestToErase(null)}
			/>
		</Screen>
	);
}

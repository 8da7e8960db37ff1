import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { getDeletionStateOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ErrorState, ListSkeleton, ScrollScreen, StackHeader } from "@/components/ui";
import { DeletionSummary } from "./components/DeletionSummary";
import { RequestDeletionButton } from "./components/RequestDeletionButton";

export function RequestDeletionScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const query = useQuery(getDeletionStateOptions({ client }));
	const deletion = query.data;
	// An open request does not cover an organisation that the user joined after it.
	const canRequest =
		deletion?.state === "none" || deletion?.organisations.some(({ dueOn }) => dueOn === null);

	return (
		<ScrollScreen
			header={<StackHeader title={t("deletion.request.title")} />}
			onRefresh={query.refetch}
			footer={
				deletion && canRequest && <RequestDeletionButton organisations={deletion.organisations} />
			}
		>
			{deletion && <DeletionSummary deletion={deletion} />}
			{query.isPending && <ListSkeleton />}
			{query.isLoadingError && <ErrorState isRetrying={query.isFetching} onRetry={query.refetch} />}
		</ScrollScreen>
	);
}

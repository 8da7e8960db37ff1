import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { getOrganisationOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ErrorState, ListSkeleton, ScrollScreen, StackHeader } from "@/components/ui";
import { OrganisationEditor } from "./components/OrganisationEditor";

export function OrganisationScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const { data, isError, isFetching, refetch } = useQuery(getOrganisationOptions({ client }));

	if (data) return <OrganisationEditor organisation={data} />;
	return (
		<ScrollScreen header={<StackHeader title={t("organisation.title")} />}>
			{isError ? <ErrorState isRetrying={isFetching} onRetry={refetch} /> : <ListSkeleton />}
		</ScrollScreen>
	);
}

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useState } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { useServices } from "@/services/ServicesContext";
import { AccountContext, useMembership } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import { subscribeToTicks } from "@/stores/useTimeValue";
import { CardContext } from "./CardContext";
import { createCardStore } from "./createCardStore";
import { useServerEvents } from "./hooks/useServerEvents";

const QUERY_KEY = ["card"];
const POLL_INTERVAL_MS = 15_000;
/** Events bring every change; this only moves the offline window forward. */
const RENEWAL_INTERVAL_MS = 10 * 60_000;

function MemberCardProvider({ children }: { children: ReactNode }): ReactElement {
	const services = useServices();
	const stores = useStores();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const membershipId = useMembership().id;
	const [cardStore] = useState(() => createCardStore({ services, stores, client, membershipId }));

	async function reload(): Promise<void> {
		const filter = { queryKey: QUERY_KEY };
		// A refetch replaces a later request in progress but joins the first, which may be outdated.
		const isFirstLoad = queryClient.isFetching(filter) > 0 && !queryClient.getQueryData(QUERY_KEY);
		await queryClient.refetchQueries(filter);
		if (isFirstLoad) await queryClient.refetchQueries(filter);
	}

	const isSubscribed = useServerEvents((event) => {
		if (event.type === "membership.changed") stores.session.reloadAccountSilently();
		if (event.type === "card.changed") cardStore.applyChange(event);
		if (event.type === "card.changed" || event.type === "ready") void reload();
	});

	useQuery({
		queryKey: QUERY_KEY,
		queryFn: ({ signal }) => cardStore.load(signal),
		staleTime: 0,
		refetchInterval: ({ state }) =>
			isSubscribed && state.status === "success" ? RENEWAL_INTERVAL_MS : POLL_INTERVAL_MS,
		// Screens read the store, which merges the responses with the cache and the events.
		notifyOnChangeProps: [],
		meta: { isSilent: true },
	});

	const applyTime = useEffectEvent(() => {
		if (cardStore.applyTime()) void reload();
	});
	useEffect(() => {
		void cardStore.restore();
		return subscribeToTicks(services.appState, () => applyTime());
	}, [cardStore, services]);

	return <CardContext value={{ store: cardStore.store, reload }}>{children}</CardContext>;
}

/** Keeps an approved member's card current on every screen, so a revocation wipes it at once. */
export function CardProvider({ children }: { children: ReactNode }): ReactNode {
	const isApproved = use(AccountContext)?.membership?.state === "approved";
	return isApproved ? <MemberCardProvider>{children}</MemberCardProvider> : children;
}

import { useState } from "react";

type RefreshState = { isRefreshing: boolean; startRefresh(): void };

/** Tracks a pull to refresh alone, so that a background refetch shows no spinner. */
export function useRefreshState(onRefresh: (() => Promise<unknown>) | undefined): RefreshState {
	const [isRefreshing, setIsRefreshing] = useState(false);
	function startRefresh(): void {
		if (!onRefresh) return;
		setIsRefreshing(true);
		onRefresh().finally(() => setIsRefreshing(false));
	}
	return { isRefreshing, startRefresh };
}

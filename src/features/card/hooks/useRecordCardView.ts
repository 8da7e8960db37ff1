import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { recordCardViewMutation } from "@/api/generated/@tanstack/react-query.gen";

/** Writes one audit entry per mount of the caller, once a live code is on screen. */
export function useRecordCardView(isLiveCodeShown: boolean): void {
	const client = useApiClient();
	const { mutate, isIdle } = useMutation({
		...recordCardViewMutation({ client }),
		meta: { isSilent: true, isReadOnly: true },
	});
	useEffect(() => {
		if (isLiveCodeShown && isIdle) mutate({});
	}, [isLiveCodeShown, isIdle, mutate]);
}

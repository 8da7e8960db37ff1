import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { acceptInvitation, declineInvitation } from "@/api/generated/sdk.gen";
import type { Membership } from "@/api/generated/types.gen";
import { hasErrorCode } from "@/api/problem";
import { uploadProposedPhoto } from "@/components/photo/uploadProposedPhoto";
import { useStores } from "@/stores/StoresContext";

interface InvitationAnswer {
	/** Takes the photo to propose. On success the app switches to the new membership. */
	acceptance: UseMutationResult<void, Error, Uint8Array | null>;
	refusal: UseMutationResult<void, Error, void>;
}

/** `onClose` is called once the invitation is declined or no longer available. */
export function useInvitationAnswer(id: string, onClose: () => void): InvitationAnswer {
	const client = useApiClient();
	const queryClient = useQueryClient();
	const { session } = useStores();
	// An invitation can be accepted once, so a retry after a failed upload reuses its membership.
	const membershipRef = useRef<Membership>(null);

	function handleError(error: Error): void {
		if (!hasErrorCode(error, "invitation_unavailable")) return;
		onClose();
		void queryClient.invalidateQueries();
		// An earlier acceptance may have succeeded although its response was lost.
		session.reloadAccountSilently();
	}

	const acceptance = useMutation({
		async mutationFn(photo: Uint8Array | null) {
			const membership =
				membershipRef.current ?? (await acceptInvitation({ client, path: { id } })).data;
			membershipRef.current = membership;
			if (photo) await uploadProposedPhoto(client, membership.id, photo);
			await session.reloadAccount(membership.organisationId);
		},
		onError: handleError,
	});
	const refusal = useMutation({
		async mutationFn() {
			await declineInvitation({ client, path: { id } });
		},
		onSuccess: onClose,
		onError: handleError,
	});
	return { acceptance, refusal };
}

import { useMutation, useQueryClient } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { Organisation } from "@/api/generated";
import {
	getOrganisationQueryKey,
	rotateInviteCodeMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import {
	Button,
	Columns,
	ConfirmationSheet,
	Panel,
	Section,
	showToast,
	Text,
} from "@/components/ui";
import { useServices } from "@/services/ServicesContext";

export function InviteCodeSection({ organisation }: { organisation: Organisation }): ReactElement {
	const { t } = useTranslation();
	const { sharing } = useServices();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const [isConfirming, setIsConfirming] = useState(false);
	const { name, inviteCode } = organisation;
	const groupedCode = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;

	const rotation = useMutation({
		...rotateInviteCodeMutation({ client }),
		onSuccess(updatedOrganisation) {
			queryClient.setQueryData(getOrganisationQueryKey({ client }), updatedOrganisation);
			setIsConfirming(false);
			showToast({ tone: "success", message: t("organisation.inviteCode.rotated") });
		},
	});

	function shareInviteCode(): void {
		sharing
			.shareText(t("organisation.inviteCode.shareText", { name, code: inviteCode }))
			.catch(() =>
				showToast({ tone: "danger", message: t("organisation.inviteCode.shareFailed") }),
			);
	}

	return (
		<Section title={t("organisation.inviteCode.title")}>
			<Panel>
				<Text variant="monoLarge" align="center" selectable>
					{groupedCode}
				</Text>
				<Text variant="caption" color="textMuted" align="center">
					{t("organisation.inviteCode.hint")}
				</Text>
				<Columns>
					<Button
						variant="secondary"
						size="compact"
						icon={Share}
						label={t("common.share")}
						onPress={shareInviteCode}
					/>
					<Button
						variant="secondary"
						size="compact"
						icon={RefreshCw}
						label={t("organisation.inviteCode.rotate")}
						onPress={() => setIsConfirming(true)}
					/>
				</Columns>
			</Panel>
			<ConfirmationSheet
				isOpen={isConfirming}
				isDestructive
				title={t("organisation.inviteCode.rotateTitle")}
				message={t("organisation.inviteCode.rotateMessage", { code: groupedCode })}
				confirmLabel={t("organisation.inviteCode.rotateConfirm")}
				onConfirm={() => rotation.mutateAsync({})}
				onClose={() => setIsConfirming(false)}
			/>
		</Section>
	);
}

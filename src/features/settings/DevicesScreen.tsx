import { useMutation, useQuery } from "@tanstack/react-query";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import {
	listSessionsOptions,
	revokeSessionMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import type { DeviceSession } from "@/api/generated/types.gen";
import {
	Badge,
	Button,
	ConfirmationSheet,
	ListRow,
	PagedList,
	Screen,
	StackHeader,
	showToast,
	Text,
} from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useStores } from "@/stores/StoresContext";

export function DevicesScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const { serverClock } = useStores();
	const { formatAge, formatDate } = useDateFormatter();
	const [selectedDevice, setSelectedDevice] = useState<DeviceSession | null>(null);
	const query = useQuery(listSessionsOptions({ client }));
	const { mutateAsync: revokeSession } = useMutation({
		...revokeSessionMutation({ client }),
		onSuccess() {
			setSelectedDevice(null);
			showToast({ message: t("settings.devices.revoked"), tone: "success" });
		},
	});

	function getDeviceName(device: DeviceSession | null): string {
		return device?.deviceName ?? t("settings.devices.unnamed");
	}

	function renderDevice(device: DeviceSession): ReactElement {
		const name = getDeviceName(device);
		if (device.isCurrent) {
			return (
				<ListRow
					icon={Smartphone}
					tone="primary"
					title={name}
					subtitle={t("settings.devices.signedIn", { date: formatDate(device.createdAt) })}
					trailing={<Badge tone="primary" label={t("settings.devices.current")} />}
				/>
			);
		}
		const age = formatAge(device.lastUsedAt, serverClock.getTimeMs());
		return (
			<ListRow
				icon={Smartphone}
				title={name}
				subtitle={t("settings.devices.lastUsed", { age })}
				trailing={
					<Button
						variant="danger"
						size="pill"
						label={t("settings.devices.revoke")}
						aria-label={`${t("settings.devices.revoke")} ${name}`}
						onPress={() => setSelectedDevice(device)}
					/>
				}
			/>
		);
	}

	return (
		<Screen header={<StackHeader title={t("settings.devices.title")} />}>
			{/* No empty state: the list always holds the current device. */}
			<PagedList
				query={query}
				items={query.data?.items ?? []}
				getKey={({ id }) => id}
				renderItem={renderDevice}
				emptyState={null}
				header={
					<Text variant="callout" color="textSecondary">
						{t("settings.devices.message")}
					</Text>
				}
			/>
			<ConfirmationSheet
				isDestructive
				isOpen={selectedDevice !== null}
				title={t("settings.devices.confirmTitle", { name: getDeviceName(selectedDevice) })}
				message={t("settings.devices.confirmMessage")}
				confirmLabel={t("settings.devices.confirm")}
				onConfirm={() => selectedDevice && revokeSession({ path: { id: selectedDevice.id } })}
				onClose={() => setSelectedDevice(null)}
			/>
		</Screen>
	);
}

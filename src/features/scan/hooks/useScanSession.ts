import { useState } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { showToast } from "@/components/ui";
import { i18n } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { useMembership } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import { createScanChecker } from "../createScanChecker";
import { createScanSession, type ScanSession } from "../createScanSession";
import { useVerifierSnapshot } from "./useVerifierSnapshot";

export function useScanSession(): ScanSession {
	const { clock, random } = useServices();
	const stores = useStores();
	const client = useApiClient();
	const { organisationId } = useMembership();
	const { readData: readSnapshot } = useVerifierSnapshot();

	const [session] = useState(() => {
		const checkScan = createScanChecker({
			...stores,
			client,
			organisationId,
			readSnapshot,
			onQueueFailure: () => showToast({ message: i18n.t("scan.queueFailed"), tone: "danger" }),
		});
		return createScanSession({ clock, random, checkScan });
	});
	return session;
}

import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet, ListRow, useAnnouncement } from "@/components/ui";
import { useStores } from "@/stores/StoresContext";

export function SignOutRow(): ReactElement {
	const { t } = useTranslation();
	const { scanQueue, session } = useStores();
	const [isOpen, setIsOpen] = useState(false);
	const [unsentScanCount, setUnsentScanCount] = useState(0);
	// The upload can outlast the sheet, and Cancel must still prevent the sign-out.
	const isCancelledRef = useRef(false);

	function openSheet(): void {
		isCancelledRef.current = false;
		setUnsentScanCount(0);
		setIsOpen(true);
	}

	function closeSheet(): void {
		isCancelledRef.current = true;
		setIsOpen(false);
	}

	async function uploadScansAndSignOut(): Promise<void> {
		const count = await scanQueue.upload();
		if (isCancelledRef.current) return;
		if (count === 0) await session.signOut();
		else setUnsentScanCount(count);
	}

	const step =
		unsentScanCount === 0
			? {
					title: t("settings.signOut.title"),
					message: t("settings.signOut.message"),
					confirmLabel: t("settings.signOut.action"),
					onConfirm: uploadScansAndSignOut,
				}
			: {
					title: t("settings.signOut.unsentTitle", { count: unsentScanCount }),
					message: t("settings.signOut.unsentMessage"),
					confirmLabel: t("settings.signOut.anyway"),
					onConfirm: session.signOut,
					isDestructive: true,
				};
	useAnnouncement(unsentScanCount > 0 ? step.title : undefined);

	return (
		<>
			<ListRow icon={LogOut} title={t("settings.signOut.action")} onPress={openSheet} />
			<ConfirmationSheet {...step} isOpen={isOpen} onClose={closeSheet} />
		</>
	);
}

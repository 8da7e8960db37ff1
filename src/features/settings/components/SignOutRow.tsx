import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet, ListRow } from "@/components/ui";
import { useStores } from "@/stores/StoresContext";

export function SignOutRow(): ReactElement {
	const { t } = useTranslation();
	const { session } = useStores();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow icon={LogOut} title={t("settings.signOut.action")} onPress={() => setIsOpen(true)} />
			<ConfirmationSheet
				isOpen={isOpen}
				title={t("settings.signOut.title")}
				message={t("settings.signOut.message")}
				confirmLabel={t("settings.signOut.action")}
				onConfirm={session.signOut}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

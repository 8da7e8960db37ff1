import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Button, Logo, ScrollScreen, Text, useBackHandler } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { useAppStatus } from "@/services/useAppStatus";
import { useStores } from "@/stores/StoresContext";
import { spacing } from "@/theme";

export function LockScreen(): ReactElement {
	const { t } = useTranslation();
	const { localAuthentication } = useServices();
	const { appLock, session } = useStores();
	const isActive = useAppStatus() === "active";
	const [hasPasscode, setHasPasscode] = useState(true);
	const hasPrompted = useRef(false);
	useBackHandler(true, BackHandler.exitApp);

	async function requestUnlock(): Promise<void> {
		const canPrompt = await localAuthentication.hasPasscode();
		setHasPasscode(canPrompt);
		if (canPrompt) await appLock.requestUnlock(t("lock.prompt"));
	}

	// Once per lock: the prompt itself changes the app's status, so each return would repeat it.
	const promptOnce = useEffectEvent(() => {
		if (hasPrompted.current) return;
		hasPrompted.current = true;
		Keyboard.dismiss();
		void requestUnlock();
	});
	useEffect(() => {
		if (isActive) promptOnce();
	}, [isActive]);

	return (
		<ScrollScreen
			footer={
				hasPasscode ? (
					<Button label={t("lock.unlock")} icon={LockOpen} onPress={requestUnlock} />
				) : (
					<Button label={t("lock.signInAgain")} onPress={session.signOut} />
				)
			}
		>
			<View style={styles.content}>
				<Logo size={72} />
				<View style={styles.text}>
					<Text variant="name" role="heading" align="center">
						{t("lock.title")}
					</Text>
					<Text color="textSecondary" align="center">
						{t(hasPasscode ? "lock.message" : "lock.noPasscode")}
					</Text>
				</View>
			</View>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
	text: { gap: spacing.sm, maxWidth: 320 },
});

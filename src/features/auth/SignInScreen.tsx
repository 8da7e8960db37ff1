import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Banner, Logo, ScrollScreen, Text } from "@/components/ui";
import { useStores } from "@/stores/StoresContext";
import { spacing } from "@/theme";
import { SignInForm } from "./components/SignInForm";

export function SignInScreen(): ReactElement {
	const { t } = useTranslation();
	const hasSessionExpired = useStore(
		useStores().session.store,
		(state) => state.status === "signedOut" && state.hasExpired,
	);

	return (
		<ScrollScreen contentStyle={styles.content}>
			<View style={styles.topSpace} />
			<Logo />
			<View style={styles.heading}>
				<Text variant="title" role="heading">
					{t("auth.signIn.title")}
				</Text>
				<Text color="textSecondary">{t("auth.signIn.tagline")}</Text>
			</View>
			{hasSessionExpired && <Banner tone="warning" message={t("errors.unauthenticated")} />}
			<SignInForm />
			<Text variant="footnote" color="textMuted" align="center">
				{t("auth.signIn.codeHint")}
			</Text>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: spacing.gutter + spacing.xs },
	// Collapses on a short screen.
	topSpace: { flexGrow: 1, maxHeight: 40 },
	heading: { gap: spacing.xs, marginVertical: spacing.sm },
});

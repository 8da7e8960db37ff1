import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Logo } from "@/components/ui";
import { useAppStatus } from "@/services/useAppStatus";
import { useIsLocked } from "@/stores/StoresContext";
import { createThemedStyles } from "@/theme";
import { LockScreen } from "./LockScreen";

/** While locked, `children` are neither drawn nor accessible, but keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
	const styles = useStyles();
	const isLocked = useIsLocked();
	const isInBackground = useAppStatus() === "background";
	return (
		<View style={styles.fill}>
			<View aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.fill}>
				{children}
			</View>
			{isLocked && <LockScreen />}
			{/* Covers the first frame after a return, which is drawn before the lock is decided. */}
			{isInBackground && !isLocked && (
				<View style={[StyleSheet.absoluteFill, styles.cover]}>
					<Logo />
				</View>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	fill: { flex: 1 },
	hidden: { display: "none" },
	cover: { alignItems: "center", justifyContent: "center", backgroundColor: colors.background },
}));

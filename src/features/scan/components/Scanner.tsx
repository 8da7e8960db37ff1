import { StatusBar } from "expo-status-bar";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { IconButton, Text } from "@/components/ui";
import { warmUpEd25519 } from "@/domain/ed25519";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, radii, spacing } from "@/theme";
import type { ScanSession } from "../createScanSession";
import { useQueueUpload } from "../hooks/useQueueUpload";
import { useScanSite } from "../hooks/useScanSite";
import { useVerifierSnapshot } from "../hooks/useVerifierSnapshot";
import { AimingGuide } from "./AimingGuide";
import { ResultSheet } from "./ResultSheet";
import { SiteSelector } from "./SiteSelector";
import { SynchronisationStatus } from "./SynchronisationStatus";
import { usePillStyles } from "./usePillStyles";

const SYNCHRONISATION_INTERVAL_MS = 60_000;

type ScannerProps = { session: ScanSession; onCameraError(): void };

/** Holds the camera while mounted. Unmounting it clears the result. */
export function Scanner({ session, onCameraError }: ScannerProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const pillStyles = usePillStyles();
	const { top } = useSafeAreaInsets();
	const { camera, display } = useServices();
	const { ScannerView } = camera;
	const { scan, readCode, dismissScan } = useStore(session);
	const scanSite = useScanSite();
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [isSelectingSite, setIsSelectingSite] = useState(false);

	const { data: snapshot } = useVerifierSnapshot(SYNCHRONISATION_INTERVAL_MS);
	useQueueUpload(SYNCHRONISATION_INTERVAL_MS);
	useEffect(warmUpEd25519, []);
	// A queue of valid cards needs no touch, so the screen would otherwise turn off.
	useEffect(() => display.requestKeepAwake(), [display]);
	useEffect(() => dismissScan, [dismissScan]);

	return (
		<View style={[styles.overlay, { paddingTop: top + spacing.sm }]}>
			<StatusBar style="light" />
			<ScannerView
				isTorchOn={isTorchOn}
				onScan={(text) => isSelectingSite || readCode(text, scanSite.site)}
				onError={onCameraError}
				style={StyleSheet.absoluteFill}
			/>
			<View style={styles.controls}>
				<SiteSelector
					{...scanSite}
					isOpen={isSelectingSite}
					onOpenChange={(isOpen) => {
						// A result holds for the site that it was checked at.
						dismissScan();
						setIsSelectingSite(isOpen);
					}}
				/>
				<IconButton
					variant={isTorchOn ? "primary" : "camera"}
					icon={isTorchOn ? FlashlightOff : Flashlight}
					label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
					onPress={() => setIsTorchOn(!isTorchOn)}
				/>
			</View>
			<View style={[styles.guide, scan && styles.hidden]} aria-hidden={scan !== null}>
				<AimingGuide />
				<View style={pillStyles.pill}>
					<View style={styles.hintDot} />
					<Text variant="calloutStrong" color="onCameraControl" style={pillStyles.label}>
						{t("scan.hint")}
					</Text>
				</View>
			</View>
			<SynchronisationStatus synchronisedAtMs={snapshot?.synchronisedAtMs} />
			<ResultSheet scan={scan} onClose={dismissScan} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	overlay: { flex: 1, padding: spacing.gutter },
	controls: { flexDirection: "row", justifyContent: "space-between", gap: spacing.lg },
	guide: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxl },
	hidden: { opacity: 0 },
	hintDot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.primary },
}));

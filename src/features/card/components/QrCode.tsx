import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Skeleton } from "@/components/ui";
import { radii, useTheme } from "@/theme";

const MIN_SIZE = 196;
const MAX_SIZE = 300;
/** Four modules of a version 7 code. Every token needs a higher version, with smaller modules. */
const QUIET_ZONE_RATIO = 4 / 45;

type QrCodeProps = {
	/** Null shows a placeholder of the same size. */
	text: string | null;
	label: string;
};

/** Draws the largest code that fits the free space of its parent. */
export const QrCode = memo(function QrCode({ text, label }: QrCodeProps): ReactElement {
	const { colors } = useTheme();
	const [size, setSize] = useState(MIN_SIZE);
	return (
		<View
			style={styles.space}
			onLayout={({ nativeEvent: { layout } }) =>
				setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)))
			}
		>
			<View accessible role="img" aria-label={label} style={styles.code}>
				{text === null ? (
					<Skeleton width={size} height={size} />
				) : (
					<QRCode
						value={text}
						size={size}
						ecl="L"
						quietZone={size * QUIET_ZONE_RATIO}
						color={colors.qrForeground}
						backgroundColor={colors.qrBackground}
					/>
				)}
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	space: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: "center", justifyContent: "center" },
	// Out of the flow, so that the code's size does not feed back into the space that it measures.
	code: { position: "absolute", overflow: "hidden", borderRadius: radii.control },
});

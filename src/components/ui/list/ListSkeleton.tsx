import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { Skeleton } from "../feedback/Skeleton";
import { ListGroup } from "./ListGroup";

const TITLE_WIDTHS = ["55%", "42%", "64%", "48%", "58%", "38%"] as const;

/** Stands in for a loading list, with up to 6 rows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
	const { t } = useTranslation();
	return (
		<View accessible role="progressbar" aria-label={t("common.loading")}>
			<ListGroup>
				{TITLE_WIDTHS.slice(0, rowCount).map((titleWidth) => (
					<View key={titleWidth} style={styles.row}>
						<Skeleton width={44} height={44} borderRadius={radii.tile} />
						<View style={styles.text}>
							<Skeleton width={titleWidth} height={14} />
							<Skeleton width="75%" height={10} />
						</View>
					</View>
				))}
			</ListGroup>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingVertical: 10,
	},
	text: { flex: 1, gap: spacing.sm },
});

import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing, type Tone } from "@/theme";
import { Button } from "../Button";
import { type IconComponent, IconTile } from "../Icon";
import { Text } from "../Text";

type EmptyStateProps = {
	icon: IconComponent;
	title: string;
	/** What the user can do next. */
	message?: string;
	tone?: Tone;
	/** Buttons, stacked under the message. */
	children?: ReactNode;
};

/** Fills the free space of its parent and centres its content in it. */
export function EmptyState({
	icon,
	title,
	message,
	tone = "primary",
	children,
}: EmptyStateProps): ReactElement {
	return (
		<View style={styles.container}>
			<IconTile icon={icon} tone={tone} size={56} />
			<View style={styles.text}>
				<Text variant="heading" role="heading" align="center">
					{title}
				</Text>
				{message ? (
					<Text variant="callout" color="textSecondary" align="center">
						{message}
					</Text>
				) : null}
			</View>
			{children ? <View style={styles.actions}>{children}</View> : null}
		</View>
	);
}

type ErrorStateProps = { onRetry(): void; title?: string; message?: string; isRetrying?: boolean };

export function ErrorState({ onRetry, title, message, isRetrying }: ErrorStateProps): ReactElement {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={CloudAlert}
			tone="danger"
			title={title ?? t("common.loadError.title")}
			message={message ?? t("common.loadError.message")}
		>
			<Button
				label={t("common.retry")}
				variant="secondary"
				size="compact"
				isLoading={isRetrying}
				onPress={onRetry}
			/>
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.lg,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.xl,
	},
	text: { gap: spacing.sm, width: "100%", maxWidth: 310 },
	actions: { gap: spacing.sm, minWidth: 200, maxWidth: "100%", marginTop: spacing.xs },
});

import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { OrganisationSwitcher } from "@/components/organisation/OrganisationSwitcher";
import { useCaptureBlock } from "@/components/protection/useCaptureBlock";
import { ScrollScreen } from "@/components/ui";
import { useAppStatus } from "@/services/useAppStatus";
import { useMembership } from "@/stores/AccountContext";
import { spacing } from "@/theme";
import { useCardContext } from "./CardContext";
import { CardFrame } from "./components/CardFrame";
import { IssuedCard } from "./components/IssuedCard";
import { MissingCard } from "./components/MissingCard";
import { useCardView } from "./hooks/useCardView";
import { useIsCompact } from "./hooks/useIsCompact";

function CardContent({ onSwitchOrganisation }: { onSwitchOrganisation(): void }): ReactElement {
	const view = useCardView();
	const { organisationName } = useMembership();
	if (view.type === "issued") {
		return <IssuedCard view={view} onSwitchOrganisation={onSwitchOrganisation} />;
	}
	return (
		<CardFrame
			organisationName={organisationName}
			isMuted={view.type !== "loading"}
			onSwitchOrganisation={onSwitchOrganisation}
		>
			<MissingCard view={view} />
		</CardFrame>
	);
}

export function CardScreen(): ReactElement {
	const { reload } = useCardContext();
	const isCompact = useIsCompact();
	const isCaptureBlocked = useCaptureBlock();
	// Unmounted in the background, so that the first frame after a return has no expired token.
	const isInForeground = useAppStatus() !== "background";
	const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

	return (
		<ScrollScreen onRefresh={reload} contentStyle={isCompact ? styles.compact : styles.regular}>
			{isCaptureBlocked && isInForeground && (
				<CardContent onSwitchOrganisation={() => setIsSwitcherOpen(true)} />
			)}
			<OrganisationSwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	regular: { gap: spacing.md, paddingTop: spacing.sm },
	compact: { gap: spacing.sm, paddingBottom: spacing.sm },
});

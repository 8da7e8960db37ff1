import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCaptureBlock } from "@/components/protection/useCaptureBlock";
import { ScrollScreen, StackHeader } from "@/components/ui";
import { useIsServerReachable } from "@/stores/StoresContext";
import { useCardContext } from "./CardContext";
import { CardDetails } from "./components/CardDetails";
import { MissingCard } from "./components/MissingCard";
import { OfflineBanner } from "./components/OfflineBanner";
import { useCardView } from "./hooks/useCardView";

function DetailsContent(): ReactElement {
	const view = useCardView();
	const isServerReachable = useIsServerReachable();
	if (view.type !== "issued") return <MissingCard view={view} />;
	return (
		<>
			{!isServerReachable && <OfflineBanner verifiedAt={view.snapshot.serverTime} />}
			<CardDetails card={view.card} />
		</>
	);
}

export function CardDetailsScreen(): ReactElement {
	const { t } = useTranslation();
	const { reload } = useCardContext();
	const isCaptureBlocked = useCaptureBlock();
	return (
		<ScrollScreen header={<StackHeader title={t("card.details.title")} />} onRefresh={reload}>
			{isCaptureBlocked && <DetailsContent />}
		</ScrollScreen>
	);
}

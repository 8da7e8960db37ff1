import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import IdCard from "lucide-react-native/icons/id-card";
import { type ReactElement, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ErrorState } from "@/components/ui";
import { useMembership } from "@/stores/AccountContext";
import { useCardContext } from "../CardContext";
import type { MissingCardView } from "../hooks/useCardView";
import { CardSkeleton } from "./CardSkeleton";

/** Says why there is no card to show, and what to do. */
export function MissingCard({ view }: { view: MissingCardView }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id: membershipId, organisationName, appRole } = useMembership();
	const { reload } = useCardContext();
	const [isRetrying, startRetry] = useTransition();
	const retryLoad = (): void => startRetry(reload);

	switch (view.type) {
		case "loading":
			return <CardSkeleton />;
		case "error":
			return (
				<ErrorState
					title={t("card.loadError.title")}
					message={t("card.loadError.message")}
					isRetrying={isRetrying}
					onRetry={retryLoad}
				/>
			);
		case "notIssued":
			return (
				<EmptyState
					icon={IdCard}
					title={t("card.empty.title")}
					message={t("card.empty.message", { organisation: organisationName })}
				>
					{appRole === "admin" && (
						<Button
							size="compact"
							label={t("card.empty.issueOwn")}
							onPress={() => navigation.navigate("Person", { membershipId })}
						/>
					)}
				</EmptyState>
			);
		case "hidden":
			return (
				<EmptyState
					icon={CloudOff}
					tone="warning"
					title={t("card.hidden.title")}
					message={t(`card.hidden.${view.cause}`)}
				>
					<Button
						label={t("common.retry")}
						variant="secondary"
						size="compact"
						isLoading={isRetrying}
						onPress={retryLoad}
					/>
				</EmptyState>
			);
	}
}

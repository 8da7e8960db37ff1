import Building from "lucide-react-native/icons/building";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DeletionState, OrganisationDeletion } from "@/api/generated";
import { Banner, IconTile, ListGroup, ListRow, Section, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";
import { DeletionConsequences } from "./DeletionConsequences";

function OrganisationRow({ organisation }: { organisation: OrganisationDeletion }): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { organisationName, requestedAt, dueOn } = organisation;
	const subtitle =
		requestedAt && dueOn
			? t("deletion.request.dueOn", {
					requestedOn: formatDate(requestedAt),
					dueOn: formatDate(dueOn),
				})
			: t("deletion.request.notRequested");
	return <ListRow icon={Building} title={organisationName} subtitle={subtitle} />;
}

/** What a request would do or, once there is one, when each organisation completes it. */
export function DeletionSummary({ deletion }: { deletion: DeletionState }): ReactElement {
	const { t } = useTranslation();
	const { organisations } = deletion;
	const isOpen = deletion.state === "open";
	const hasOrganisation = organisations.length > 0;
	const intro = t(hasOrganisation ? "deletion.request.intro" : "deletion.request.introImmediate");

	return (
		<>
			<View style={styles.introduction}>
				<IconTile icon={isOpen ? Clock : UserX} tone={isOpen ? "warning" : "danger"} size={56} />
				<Text variant="name" role="heading" align="center">
					{t(isOpen ? "deletion.request.openHeading" : "deletion.request.heading")}
				</Text>
				<Text variant="callout" color="textSecondary" align="center">
					{isOpen ? t("deletion.request.openIntro") : intro}
				</Text>
			</View>
			{organisations
				.filter(({ isLastAdmin }) => isLastAdmin)
				.map(({ organisationId, organisationName }) => (
					<Banner
						key={organisationId}
						tone="warning"
						icon={TriangleAlert}
						title={t("deletion.request.lastAdminTitle")}
						message={t("deletion.request.lastAdminMessage", { organisation: organisationName })}
					/>
				))}
			{isOpen && (
				<Section title={t("deletion.request.organisations")}>
					<ListGroup>
						{organisations.map((organisation) => (
							<OrganisationRow key={organisation.organisationId} organisation={organisation} />
						))}
					</ListGroup>
				</Section>
			)}
			{hasOrganisation && <DeletionConsequences />}
		</>
	);
}

const styles = StyleSheet.create({
	introduction: { alignItems: "center", gap: spacing.md, padding: spacing.sm },
});

import { useMutation } from "@tanstack/react-query";
import Award from "lucide-react-native/icons/award";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { NamedReference, Site } from "@/api/generated";
import { removeSiteRequirementMutation } from "@/api/generated/@tanstack/react-query.gen";
import { ConfirmationSheet, IconButton, ListGroup, ListRow, Section } from "@/components/ui";
import { useCatalogueCache } from "../hooks/useCatalogueUpdate";
import { AddRequirementSheet } from "./AddRequirementSheet";

export function RequirementsSection({ site }: { site: Site }): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const cacheSite = useCatalogueCache("site");
	const [isAdding, setIsAdding] = useState(false);
	const [requirementToRemove, setRequirementToRemove] = useState<NamedReference | null>(null);
	const removal = useMutation({
		...removeSiteRequirementMutation({ client }),
		onSuccess(savedSite) {
			cacheSite(savedSite);
			setRequirementToRemove(null);
		},
	});

	return (
		<Section
			title={t("organisation.requirements.title")}
			footnote={t(
				`organisation.requirements.${site.requirements.length > 0 ? "hint" : "noneHint"}`,
			)}
		>
			<ListGroup>
				{site.requirements.map((requirement) => (
					<ListRow
						key={requirement.id}
						icon={Award}
						title={requirement.name}
						accessory={
							<IconButton
								icon={X}
								variant="plain"
								label={t("organisation.requirements.remove", { name: requirement.name })}
								onPress={() => setRequirementToRemove(requirement)}
							/>
						}
					/>
				))}
				<ListRow
					icon={Plus}
					tone="primary"
					title={t("organisation.requirements.add")}
					onPress={() => setIsAdding(true)}
				/>
			</ListGroup>
			<AddRequirementSheet site={site} isOpen={isAdding} onClose={() => setIsAdding(false)} />
			<ConfirmationSheet
				isOpen={requirementToRemove !== null}
				isDestructive
				title={t("organisation.requirements.removeTitle", { name: requirementToRemove?.name })}
				message={t("organisation.requirements.removeMessage", { site: site.name })}
				confirmLabel={t("organisation.requirements.removeConfirm")}
				onConfirm={() =>
					requirementToRemove &&
					removal.mutateAsync({ path: { id: site.id, requirementId: requirementToRemove.id } })
				}
				onClose={() => setRequirementToRemove(null)}
			/>
		</Section>
	);
}

import { useMutation, useQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import type { Site } from "@/api/generated";
import {
	addSiteRequirementMutation,
	listAccreditationNamesOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { NameSheet } from "@/components/catalogue/NameSheet";
import { listSuggestions } from "@/components/catalogue/suggestions";
import { ListGroup, ListRow, Section, showToast } from "@/components/ui";
import { useCatalogueCache } from "../hooks/useCatalogueUpdate";

type AddRequirementSheetProps = { site: Site; isOpen: boolean; onClose(): void };

export function AddRequirementSheet({
	site,
	isOpen,
	onClose,
}: AddRequirementSheetProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const cacheSite = useCatalogueCache("site");
	const names = useQuery({
		...listAccreditationNamesOptions({ client }),
		meta: { isSilent: true },
	});
	const addition = useMutation({
		...addSiteRequirementMutation({ client }),
		meta: { handledCodes: ["validation_failed"] },
		onSuccess(savedSite) {
			cacheSite(savedSite);
			onClose();
		},
	});

	function addRequirement(name: string): Promise<Site> {
		return addition.mutateAsync({ path: { id: site.id }, body: { name } });
	}

	function addSuggestion(name: string): void {
		addRequirement(name).catch((error: unknown) => {
			const message = getFieldErrorMessages(error).name;
			if (message) showToast({ tone: "danger", message });
		});
	}

	function renderSuggestions(typedText: string): ReactNode {
		const requiredNames = site.requirements.map(({ name }) => name);
		const suggestions = listSuggestions(names.data?.items ?? [], typedText, requiredNames);
		if (suggestions.length === 0) return null;
		return (
			<Section title={t("organisation.requirements.suggestions")}>
				<ListGroup>
					{suggestions.map((name) => (
						<ListRow
							key={name}
							icon={Plus}
							tone="primary"
							title={name}
							isDisabled={addition.isPending}
							onPress={() => addSuggestion(name)}
						/>
					))}
				</ListGroup>
			</Section>
		);
	}

	return (
		<NameSheet
			isOpen={isOpen}
			title={t("organisation.requirements.add")}
			message={t("organisation.requirements.addMessage")}
			label={t("organisation.requirements.name")}
			onSubmit={addRequirement}
			onClose={onClose}
			renderFooter={renderSuggestions}
		/>
	);
}

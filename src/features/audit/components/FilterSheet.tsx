import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { zAuditAction } from "@/api/generated/zod.gen";
import {
	Button,
	Columns,
	DateField,
	ListGroup,
	SelectField,
	Sheet,
	SwitchRow,
} from "@/components/ui";
import { type AuditFilter, mergeFilter } from "../auditFilter";
import { ICON_BY_ACTION } from "../entryIcons";
import { PersonFilterField } from "./PersonFilterField";

type FilterFormProps = { filter: AuditFilter; onApply(filter: AuditFilter): void };

function FilterForm({ filter, onApply }: FilterFormProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const sites = useQuery(listSitesOptions({ client })).data?.items ?? [];
	const [draft, setDraft] = useState(filter);
	const updateDraft = (changes: AuditFilter): void => setDraft(mergeFilter(draft, changes));

	return (
		<>
			<SelectField
				label={t("audit.filter.action")}
				placeholder={t("audit.filter.anyAction")}
				options={zAuditAction.options.map((action) => ({
					value: action,
					label: t(`audit.actions.${action}`),
					icon: ICON_BY_ACTION[action].icon,
				}))}
				value={draft.action}
				onChange={(action) => updateDraft({ action })}
				onClear={() => updateDraft({ action: undefined })}
			/>
			<PersonFilterField person={draft.person} onChange={(person) => updateDraft({ person })} />
			<SelectField
				label={t("audit.filter.site")}
				placeholder={t("audit.filter.anySite")}
				options={sites.map(({ id, name }) => ({ value: id, label: name }))}
				value={draft.site?.id}
				onChange={(siteId) => updateDraft({ site: sites.find(({ id }) => id === siteId) })}
				onClear={() => updateDraft({ site: undefined })}
			/>
			<Columns>
				<DateField
					label={t("audit.filter.from")}
					placeholder={t("audit.filter.anyDate")}
					value={draft.from}
					maximumDate={draft.to}
					onChange={(from) => updateDraft({ from })}
					onClear={() => updateDraft({ from: undefined })}
				/>
				<DateField
					label={t("audit.filter.to")}
					placeholder={t("audit.filter.anyDate")}
					value={draft.to}
					minimumDate={draft.from}
					onChange={(to) => updateDraft({ to })}
					onClear={() => updateDraft({ to: undefined })}
				/>
			</Columns>
			<ListGroup>
				<SwitchRow
					title={t("audit.filter.flagged")}
					subtitle={t("audit.filter.flaggedHint")}
					value={draft.isFlagged ?? false}
					onChange={(isFlagged) => updateDraft({ isFlagged })}
				/>
			</ListGroup>
			<Columns>
				<Button variant="secondary" label={t("audit.filter.reset")} onPress={() => onApply({})} />
				<Button label={t("audit.filter.apply")} onPress={() => onApply(draft)} />
			</Columns>
		</>
	);
}

export function FilterSheet({
	isOpen,
	onClose,
	filter,
	onApply,
}: FilterFormProps & { isOpen: boolean; onClose(): void }): ReactElement {
	const { t } = useTranslation();
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title={t("audit.filter.title")}>
			<FilterForm
				filter={filter}
				onApply={(appliedFilter) => {
					onClose();
					onApply(appliedFilter);
				}}
			/>
		</Sheet>
	);
}

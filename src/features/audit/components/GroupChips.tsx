import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AuditGroup } from "@/api/generated";
import { zAuditGroup } from "@/api/generated/zod.gen";
import { FilterChips } from "@/components/ui";

type GroupChipsProps = {
	group: AuditGroup | undefined;
	onChange(group: AuditGroup | undefined): void;
	groups?: readonly AuditGroup[];
};

export function GroupChips({
	group,
	onChange,
	groups = zAuditGroup.options,
}: GroupChipsProps): ReactElement {
	const { t } = useTranslation();
	return (
		<FilterChips<AuditGroup | "all">
			label={t("audit.groupsLabel")}
			options={[
				{ value: "all", label: t("common.all") },
				...groups.map((value) => ({ value, label: t(`audit.groups.${value}`) })),
			]}
			value={group ?? "all"}
			onChange={(value) => onChange(value === "all" ? undefined : value)}
		/>
	);
}

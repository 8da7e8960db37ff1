import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Person } from "@/api/generated/types.gen";
import { Banner, useAnnouncement } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import type { PersonField } from "../personValues";

type ConflictBannerProps = { person: Person; fields: PersonField[]; onDismiss(): void };

/** Lists what someone else changed, so that the admin can decide before saving again. */
export function ConflictBanner({ person, fields, onDismiss }: ConflictBannerProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { fullName, card } = person;
	const title = t("people.editor.conflict.title");
	useAnnouncement(title);

	const descriptions: Record<PersonField, { label: string; value?: string | null }> = {
		fullName: { label: t("common.fields.fullName"), value: fullName },
		photoId: { label: t("people.photo.label") },
		employmentType: {
			label: t("common.fields.employmentType"),
			value: card && t(`common.employmentType.${card.employmentType}`),
		},
		roleId: { label: t("common.fields.role"), value: card?.role.name },
		siteId: { label: t("common.fields.site"), value: card?.site.name },
		expiresOn: { label: t("common.fields.expires"), value: card && formatDate(card.expiresOn) },
		complianceNotes: { label: t("people.editor.complianceNotes") },
	};
	const lines = fields.map((field) => {
		const { label, value } = descriptions[field];
		return value
			? t("people.editor.conflict.change", { label, value })
			: t("people.editor.conflict.replaced", { label });
	});

	return (
		<Banner
			tone="warning"
			action={{ label: t("common.dismiss"), onPress: onDismiss }}
			title={title}
			message={[...lines, t("people.editor.conflict.message")].join("\n")}
		/>
	);
}

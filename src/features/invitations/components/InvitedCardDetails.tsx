import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnInvitation } from "@/api/generated/types.gen";
import { Columns, LabelledValue } from "@/components/ui";
import { useDateFormatter } from "@/i18n";

type InvitedCardDetailsProps = Pick<
	OwnInvitation,
	"roleName" | "siteName" | "employmentType" | "expiresOn"
>;

export function InvitedCardDetails({
	roleName,
	siteName,
	employmentType,
	expiresOn,
}: InvitedCardDetailsProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	return (
		<>
			<Columns>
				<LabelledValue label={t("common.fields.role")} value={roleName} />
				<LabelledValue label={t("common.fields.site")} value={siteName} />
			</Columns>
			<Columns>
				<LabelledValue
					label={t("common.fields.employmentType")}
					value={t(`common.employmentType.${employmentType}`)}
				/>
				<LabelledValue label={t("invitations.cardExpires")} value={formatDate(expiresOn)} />
			</Columns>
		</>
	);
}

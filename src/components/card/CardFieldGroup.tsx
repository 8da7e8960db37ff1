import { useTranslation } from "react-i18next";
import { CatalogueField } from "@/components/catalogue/CatalogueField";
import { Columns, withFieldGroup } from "@/components/ui";
import { type CardFieldSource, getCardFieldValues } from "./cardFieldValues";
import { useEmploymentTypeOptions } from "./useEmploymentTypeOptions";
import { useExpiryRange } from "./useExpiryRange";

/** The `fields` prop for a form that holds the card fields at its top level. */
export const CARD_FIELD_NAMES = {
	employmentType: "employmentType",
	roleId: "roleId",
	siteId: "siteId",
	expiresOn: "expiresOn",
} as const;

type CardFieldGroupProps = {
	/** The origin of the initial values. It names the role and site before their lists load. */
	source?: CardFieldSource | null;
};

/** Employment type, role, site and expiry. Validate them with `cardFieldsSchema`. */
export const CardFieldGroup = withFieldGroup({
	defaultValues: getCardFieldValues(),
	props: {} as CardFieldGroupProps,
	render: function CardFieldInputs({ group, source }) {
		const { t } = useTranslation();
		const expiryRange = useExpiryRange();
		const employmentTypes = useEmploymentTypeOptions();

		return (
			<>
				<group.AppField name="employmentType">
					{(field) => (
						<field.SegmentedControl
							label={t("common.fields.employmentType")}
							isLabelHidden
							options={employmentTypes}
						/>
					)}
				</group.AppField>
				<group.AppField name="roleId">
					{() => <CatalogueField type="role" initialEntry={source?.role} />}
				</group.AppField>
				<Columns>
					<group.AppField name="siteId">
						{() => <CatalogueField type="site" initialEntry={source?.site} />}
					</group.AppField>
					<group.AppField name="expiresOn">
						{(field) => <field.DateField label={t("common.fields.expires")} {...expiryRange} />}
					</group.AppField>
				</Columns>
			</>
		);
	},
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Accreditation, Card, Person } from "@/api/generated/types.gen";
import { AccreditationBadge } from "@/components/card/AccreditationBadge";
import { useExpiryText } from "@/components/card/useExpiryText";
import { getNameKey } from "@/components/catalogue/suggestions";
import { Badge, ListGroup, ListRow, Section } from "@/components/ui";

type AccreditationSectionProps = { person: Person; card: Card };

/** The card's accreditations, after those that its site requires and it lacks. */
export function AccreditationSection({ person, card }: AccreditationSectionProps): ReactElement {
	const { t } = useTranslation();
	const describeExpiry = useExpiryText();
	const navigation = useNavigation();
	const isEditable = card.status !== "revoked";
	const heldKeys = card.accreditations.map(({ name }) => getNameKey(name));
	// An expired one is not repeated here: it has a row of its own.
	const absentRequirements = card.siteRequirements.filter(
		({ name, isMet }) => isEditable && !isMet && !heldKeys.includes(getNameKey(name)),
	);

	function openForm(params: { accreditation?: Accreditation; initialName?: string }): void {
		navigation.navigate("Accreditation", {
			membershipId: person.id,
			fullName: person.fullName,
			...params,
		});
	}

	const addAction = {
		label: t("common.add"),
		"aria-label": t("people.accreditations.add"),
		onPress: () => openForm({}),
	};

	return (
		<Section title={t("common.fields.accreditations")} action={isEditable ? addAction : undefined}>
			<ListGroup>
				{absentRequirements.map(({ name }) => (
					<ListRow
						key={name}
						title={name}
						subtitle={t("people.accreditations.requiredAt", { site: card.site.name })}
						trailing={<Badge tone="warning" label={t("people.accreditations.missing")} />}
						hasChevron
						onPress={() => openForm({ initialName: name })}
					/>
				))}
				{card.accreditations.map((accreditation) => (
					<ListRow
						key={accreditation.id}
						title={accreditation.name}
						subtitle={describeExpiry(accreditation)}
						trailing={
							accreditation.state !== "valid" && (
								<AccreditationBadge state={accreditation.state} daysLeft={accreditation.daysLeft} />
							)
						}
						hasChevron={isEditable}
						onPress={isEditable ? () => openForm({ accreditation }) : undefined}
					/>
				))}
				{card.accreditations.length + absentRequirements.length === 0 && (
					<ListRow title={t("people.accreditations.none")} />
				)}
			</ListGroup>
		</Section>
	);
}

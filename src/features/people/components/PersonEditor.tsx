import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Person, PersonSummary } from "@/api/generated/types.gen";
import { CARD_FIELD_NAMES, CardFieldGroup } from "@/components/card/CardFieldGroup";
import { FullNameField } from "@/components/card/FullNameField";
import { formatCardNumber } from "@/components/card/formatCardNumber";
import { StatusBadge } from "@/components/card/StatusBadge";
import { PhotoField } from "@/components/photo/PhotoField";
import { useIsUploadingPhoto } from "@/components/photo/usePhotoUpload";
import { Badge, ScrollScreen, StackHeader, Text } from "@/components/ui";
import { usePersonForm } from "../hooks/usePersonForm";
import { hasEditableCard } from "../personValues";
import { AccessSection } from "./AccessSection";
import { AccreditationSection } from "./AccreditationSection";
import { CardNotice } from "./CardNotice";
import { ConflictBanner } from "./ConflictBanner";
import { IssueCardPanel } from "./IssueCardPanel";
import { StatusActions } from "./StatusActions";

type PersonEditorProps = {
	/** `person`, or the list's summary until it has loaded. */
	profile: Person | PersonSummary;
	person: Person | undefined;
	/** Stands in for the sections that need `person`. */
	placeholder: ReactNode;
	onRefresh(): Promise<unknown>;
};

export function PersonEditor({
	profile,
	person,
	placeholder,
	onRefresh,
}: PersonEditorProps): ReactElement {
	const { t } = useTranslation();
	const { form, hasChanges, conflictFields, dismissConflict, discardSheet } = usePersonForm(
		profile,
		person,
	);
	const isUploadingPhoto = useIsUploadingPhoto();
	const isCardEditable = hasEditableCard(profile);
	const { card } = profile;

	const header = (
		<StackHeader
			title={t("people.editor.title")}
			actions={
				<form.SubmitButton
					size="pill"
					label={t("common.save")}
					isDisabled={!person || !hasChanges || isUploadingPhoto}
				/>
			}
		>
			{person && conflictFields && (
				<ConflictBanner person={person} fields={conflictFields} onDismiss={dismissConflict} />
			)}
		</StackHeader>
	);

	return (
		<form.AppForm>
			<ScrollScreen header={header} onRefresh={onRefresh}>
				<form.AppField name="photoId">
					{() => (
						<PhotoField
							membershipId={profile.id}
							name={profile.fullName}
							photoPath={card?.photoPath}
							isReadOnly={!isCardEditable}
						>
							{card ? (
								<StatusBadge status={card.displayStatus} />
							) : (
								<Badge label={t("people.states.no_card")} />
							)}
							{card && <Text variant="mono">{formatCardNumber(card.cardNumber)}</Text>}
							<Text variant="caption" color="textMuted">
								{profile.email}
							</Text>
						</PhotoField>
					)}
				</form.AppField>
				{person?.card && <CardNotice card={person.card} />}
				<form.AppField name="fullName">{() => <FullNameField />}</form.AppField>
				{isCardEditable && <CardFieldGroup form={form} fields={CARD_FIELD_NAMES} source={card} />}
				{!person && placeholder}
				{person && !isCardEditable && <IssueCardPanel person={person} />}
				{person?.card && <AccreditationSection person={person} card={person.card} />}
				{person?.card && isCardEditable && (
					<>
						<form.AppField name="complianceNotes">
							{(field) => (
								<field.TextField
									multiline
									label={t("people.editor.complianceNotes")}
									hint={t("people.editor.complianceNotesHint")}
								/>
							)}
						</form.AppField>
						<StatusActions person={person} status={person.card.status} />
					</>
				)}
				{person && <AccessSection person={person} />}
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}

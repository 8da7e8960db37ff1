import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import {
	changeAppRoleMutation,
	removePersonMutation,
	signOutPersonMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import type { Person } from "@/api/generated/types.gen";
import { MAX_REASON_LENGTH } from "@/components/card/fieldSchemas";
import { useAppRoleOptions } from "@/components/card/useAppRoleOptions";
import { ConfirmationSheet, ListGroup, ListRow, Section, showToast } from "@/components/ui";

type AccessAction = "appRole" | "signOut" | "remove";

/** The actions on a membership, as opposed to its card. */
export function AccessSection({ person }: { person: Person }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const client = useApiClient();
	const appRoleOptions = useAppRoleOptions();
	const [openAction, setOpenAction] = useState<AccessAction | null>(null);
	const [chosenAppRole, setChosenAppRole] = useState(person.appRole);
	const { id, fullName } = person;
	const path = { id };

	function finishAction(action: AccessAction): void {
		setOpenAction(null);
		showToast({ tone: "success", message: t(`people.access.${action}.done`, { name: fullName }) });
	}

	const appRoleChange = useMutation({
		...changeAppRoleMutation({ client }),
		onSuccess: () => finishAction("appRole"),
	});
	const signOut = useMutation({
		...signOutPersonMutation({ client }),
		onSuccess: () => finishAction("signOut"),
	});
	const removal = useMutation({
		...removePersonMutation({ client }),
		onSuccess() {
			finishAction("remove");
			if (navigation.isFocused()) navigation.goBack();
		},
	});

	const getSheetProps = (action: AccessAction) => ({
		isOpen: openAction === action,
		title: t(`people.access.${action}.title`, { name: fullName }),
		message: t(`people.access.${action}.message`),
		confirmLabel: t(`people.access.${action}.confirm`),
		onClose: () => setOpenAction(null),
	});

	return (
		<Section title={t("people.access.title")}>
			<ListGroup>
				<ListRow
					icon={KeyRound}
					title={t("people.access.appRole.action")}
					value={t(`common.appRole.${person.appRole}`)}
					hasChevron
					onPress={() => {
						setChosenAppRole(person.appRole);
						setOpenAction("appRole");
					}}
				/>
				<ListRow
					icon={History}
					title={t("people.access.history")}
					hasChevron
					onPress={() => navigation.navigate("PersonHistory", { membershipId: id, fullName })}
				/>
				<ListRow
					icon={LogOut}
					title={t("people.access.signOut.action")}
					onPress={() => setOpenAction("signOut")}
				/>
				<ListRow
					icon={UserMinus}
					isDestructive
					title={t("people.access.remove.action")}
					onPress={() => setOpenAction("remove")}
				/>
			</ListGroup>
			<ConfirmationSheet
				{...getSheetProps("appRole")}
				onConfirm={() => appRoleChange.mutateAsync({ path, body: { appRole: chosenAppRole } })}
			>
				<ListGroup>
					{appRoleOptions.map(({ value, label, description }) => (
						<ListRow
							key={value}
							title={label}
							subtitle={description}
							selectionRole="radio"
							isSelected={value === chosenAppRole}
							onPress={() => setChosenAppRole(value)}
						/>
					))}
				</ListGroup>
			</ConfirmationSheet>
			<ConfirmationSheet
				{...getSheetProps("signOut")}
				isDestructive
				onConfirm={() => signOut.mutateAsync({ path })}
			/>
			<ConfirmationSheet
				{...getSheetProps("remove")}
				isDestructive
				reason={{ maxLength: MAX_REASON_LENGTH }}
				onConfirm={(reason) => removal.mutateAsync({ path, body: { reason } })}
			/>
		</Section>
	);
}

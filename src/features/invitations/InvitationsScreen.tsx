import { useNavigation } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import MailPlus from "lucide-react-native/icons/mail-plus";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { createPagedOptions } from "@/api/createPagedOptions";
import { listInvitationsInfiniteQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { listInvitations } from "@/api/generated/sdk.gen";
import type { Invitation } from "@/api/generated/types.gen";
import { MAX_SEARCH_LENGTH } from "@/components/card/fieldSchemas";
import {
	Avatar,
	Button,
	EmptyState,
	IconButton,
	ListRow,
	PagedList,
	Screen,
	SearchField,
	StackHeader,
} from "@/components/ui";
import { InvitationBadge } from "./components/InvitationBadge";
import { InvitationSheets } from "./components/InvitationSheets";

export function InvitationsScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const navigation = useNavigation();
	const [searchText, setSearchText] = useState("");
	const search = searchText.trim();
	const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);
	const query = useInfiniteQuery({
		...createPagedOptions(
			listInvitationsInfiniteQueryKey({ client, query: { search } }),
			(cursor, signal) => listInvitations({ client, query: { search, cursor }, signal }),
		),
		placeholderData: keepPreviousData,
	});
	const openInviteForm = (): void => navigation.navigate("InvitePerson");

	const header = (
		<StackHeader
			title={t("invitations.list.title")}
			actions={
				<IconButton
					variant="primary"
					icon={Plus}
					label={t("invitations.invite.title")}
					onPress={openInviteForm}
				/>
			}
		>
			<SearchField
				value={searchText}
				onChangeText={setSearchText}
				placeholder={t("invitations.list.search")}
				maxLength={MAX_SEARCH_LENGTH}
			/>
		</StackHeader>
	);
	const emptyState = search ? (
		<EmptyState
			icon={SearchX}
			title={t("invitations.list.noMatch")}
			message={t("invitations.list.noMatchMessage")}
		/>
	) : (
		<EmptyState
			icon={MailPlus}
			title={t("invitations.list.empty")}
			message={t("invitations.list.emptyMessage")}
		>
			<Button
				size="compact"
				label={t("invitations.list.importRoster")}
				onPress={() => navigation.navigate("ImportRoster")}
			/>
			<Button
				variant="secondary"
				size="compact"
				label={t("invitations.list.inviteOne")}
				onPress={openInviteForm}
			/>
		</EmptyState>
	);

	return (
		<Screen header={header}>
			<PagedList
				query={query}
				items={query.data?.pages.flatMap((page) => page.items) ?? []}
				getKey={(invitation) => invitation.id}
				emptyState={emptyState}
				renderItem={(invitation) => (
					<ListRow
						leading={<Avatar name={invitation.fullName} />}
						title={invitation.fullName}
						subtitle={invitation.email}
						numberOfLines={1}
						trailing={<InvitationBadge state={invitation.state} />}
						onPress={() => setSelectedInvitation(invitation)}
					/>
				)}
			/>
			<InvitationSheets
				invitation={selectedInvitation}
				onClose={() => setSelectedInvitation(null)}
			/>
		</Screen>
	);
}

import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Person, PersonSummary } from "@/api/generated/types.gen";
import {
	Button,
	EmptyState,
	ErrorState,
	ListSkeleton,
	ScrollScreen,
	StackHeader,
} from "@/components/ui";
import { PersonEditor } from "./components/PersonEditor";
import { usePerson } from "./hooks/usePerson";

type PersonScreenProps = StaticScreenProps<{ membershipId: string; summary?: PersonSummary }>;

export function PersonScreen({ route }: PersonScreenProps): ReactElement {
	const { membershipId, summary } = route.params;
	const { t } = useTranslation();
	const query = usePerson(membershipId);
	const person = query.data?.person;

	const isUnavailable = person === null || (person !== undefined && person.state !== "approved");
	const placeholder = query.isError ? (
		<ErrorState isRetrying={query.isFetching} onRetry={query.refetch} />
	) : (
		<ListSkeleton rowCount={3} />
	);

	const profile = person ?? summary;
	if (isUnavailable || !profile) {
		return (
			<ScrollScreen header={<StackHeader title={t("people.editor.title")} />}>
				{isUnavailable ? <UnavailablePerson person={person} /> : placeholder}
			</ScrollScreen>
		);
	}
	return (
		<PersonEditor
			key={membershipId}
			profile={profile}
			person={person}
			placeholder={placeholder}
			onRefresh={query.refetch}
		/>
	);
}

function UnavailablePerson({ person }: { person: Person | null }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!person) {
		return (
			<EmptyState
				icon={UserX}
				title={t("people.editor.notFound.title")}
				message={t("people.editor.notFound.message")}
			/>
		);
	}
	const { id: membershipId, fullName } = person;
	return (
		<EmptyState
			icon={UserX}
			title={t("people.editor.notMember.title", { name: fullName })}
			message={t("people.editor.notMember.message")}
		>
			<Button
				variant="secondary"
				size="compact"
				label={t("people.access.history")}
				onPress={() => navigation.navigate("PersonHistory", { membershipId, fullName })}
			/>
		</EmptyState>
	);
}

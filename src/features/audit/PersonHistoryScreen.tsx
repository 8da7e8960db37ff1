import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AuditGroup } from "@/api/generated";
import { Screen, StackHeader } from "@/components/ui";
import { EntryList } from "./components/EntryList";
import { ExportButton } from "./components/ExportButton";
import { GroupChips } from "./components/GroupChips";

const PERSON_GROUPS: AuditGroup[] = ["scans", "cards", "approvals", "people"];

/** The entries in which one person is the actor or the target. */
export function PersonHistoryScreen({
	route,
}: StaticScreenProps<{ membershipId: string; fullName: string }>): ReactElement {
	const { t } = useTranslation();
	const { membershipId, fullName } = route.params;
	const [group, setGroup] = useState<AuditGroup>();
	const auditQuery = { personId: membershipId, group };

	return (
		<Screen
			header={
				<StackHeader
					title={t("audit.historyTitle", { name: fullName })}
					actions={<ExportButton auditQuery={auditQuery} />}
				>
					<GroupChips groups={PERSON_GROUPS} group={group} onChange={setGroup} />
				</StackHeader>
			}
		>
			<EntryList auditQuery={auditQuery} onClearFilter={group && (() => setGroup(undefined))} />
		</Screen>
	);
}

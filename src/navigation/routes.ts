import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
	Accreditation,
	ApprovalRequest,
	OwnInvitation,
	Person,
	PersonSummary,
} from "@/api/generated/types.gen";
import type { CodeDelivery } from "@/components/account/useCodeRequest";

export type TabParamList = {
	Card: undefined;
	Scan: undefined;
	Approvals: undefined;
	People: undefined;
	Log: undefined;
	Settings: undefined;
};

export type RootStackParamList = {
	// Signed out
	SignIn: undefined;
	SignInCode: { delivery: CodeDelivery };

	// Signed in
	Home: NavigatorScreenParams<TabParamList> | undefined;
	/** Settings for a user who has no tabs. */
	AccountSettings: undefined;
	JoinOrganisation: { isReapplying: boolean } | undefined;
	AcceptInvitation: { invitation: OwnInvitation };
	Password: undefined;
	Devices: undefined;
	Privacy: undefined;

	RequestDeletion: undefined;

	// Approved member
	CardDetails: undefined;

	// Admin: people
	ApproveRequest: { request: ApprovalRequest };
	ReviewRequests: undefined;
	/** `summary` is shown until the person has loaded. */
	Person: { membershipId: string; summary?: PersonSummary };
	IssueCard: { person: Person };
	Accreditation: {
		membershipId: string;
		fullName: string;
		accreditation?: Accreditation;
		initialName?: string;
	};

	// Admin: organisation
	PersonHistory: { membershipId: string; fullName: string };
	Organisation: undefined;
	SitesAndRoles: undefined;
	Site: { siteId: string };
	DeletionRequests: undefined;

	// Admin: roster
	InvitePerson: undefined;
	Invitations: undefined;
	ImportRoster: undefined;
};

// Types useNavigation() in features, which do not import this directory.
declare global {
	namespace ReactNavigation {
		interface RootParamList extends RootStackParamList {}
	}
}

import { randomUUID } from "node:crypto";
import { createEmail, receiveCode, signInWithCode } from "../accounts.ts";
import { createCsv, createLine } from "../rosters.ts";
import type { SampleData } from "../sample-data.ts";
import { createClient, type TestServer } from "../test-server.ts";
import type { Operation, SampleRequest } from "./operations.ts";

type CreateSample = (
	data: SampleData,
	server: TestServer,
) => SampleRequest | Promise<SampleRequest>;

const reason = "Left the project";
const withoutInput: CreateSample = () => ({});
const withRoster: CreateSample = () => ({ body: Buffer.from(createCsv(createLine())) });
const withRefreshToken: CreateSample = async (_data, server) => ({
	body: { refreshToken: (await signInWithCode(server)).refreshToken },
});

function createHolderSample(body?: unknown): CreateSample {
	return ({ holder }) => ({ params: { id: holder.membershipId }, body });
}

function createCardFields({ organisation: { roleId, siteId, expiresOn } }: SampleData) {
	return { employmentType: "contractor", roleId, siteId, expiresOn };
}

async function createScan({ holder }: SampleData, server: TestServer) {
	const { body } = await createClient(server.url, holder.accessToken).get("/card/qr");
	return { scanId: randomUUID(), token: body.token };
}

/**
 * A request for each operationId that succeeds when the sample data's admin sends it. The groups
 * state each route's access independently of openapi.json.
 */
export const SAMPLES_BY_ACCESS: Record<string, Record<string, CreateSample>> = {
	public: {
		getLiveness: withoutInput,
		getReadiness: withoutInput,
		signInWithPassword: ({ admin, password }) => ({ body: { email: admin.email, password } }),
		requestSignInCode: ({ admin }) => ({ body: { email: admin.email } }),
		signInWithCode: async ({ admin: { email } }, server) => ({
			body: { email, code: await receiveCode(server, email) },
		}),
		refreshSession: withRefreshToken,
		signOut: withRefreshToken,
	},

	user: {
		getMe: withoutInput,
		updateMe: () => ({ body: { language: "fr" } }),
		setPassword: ({ password }) => ({
			body: { currentPassword: password, newPassword: password },
		}),
		listSessions: withoutInput,
		revokeSession: ({ adminApplication }) => ({ params: { id: adminApplication.sessionId } }),
		requestMembership: ({ secondInviteCode }) => ({
			body: { inviteCode: secondInviteCode, fullName: "Priya Nair" },
		}),
		proposePhoto: ({ adminApplication, jpeg }) => ({
			params: { id: adminApplication.membershipId },
			body: jpeg,
		}),
		getProposedPhoto: ({ adminApplication }) => ({ params: { id: adminApplication.membershipId } }),
		listOwnInvitations: withoutInput,
		acceptInvitation: ({ adminInvitation }) => ({ params: { id: adminInvitation.id } }),
		declineInvitation: ({ adminInvitation }) => ({ params: { id: adminInvitation.id } }),
		requestDeletion: withoutInput,
		getDeletionState: withoutInput,
		async uploadOfflineScans(data, server) {
			const scannedAt = server.clock.now().toISOString();
			const scan = { ...(await createScan(data, server)), scannedAt, result: "valid" };
			return { body: { organisationId: data.organisation.id, scans: [scan] } };
		},
	},

	holder: {
		getCard: withoutInput,
		getCardQr: withoutInput,
		recordCardView: withoutInput,
		getPhoto: ({ admin }) => ({ params: { id: admin.photoId } }),
		listSites: withoutInput,
		listRoles: withoutInput,
	},

	verifier: {
		verifyScan: async (data, server) => ({ body: await createScan(data, server) }),
		getScanPhoto: ({ scanId }) => ({ params: { scanId } }),
		getRevocationList: withoutInput,
	},

	admin: {
		listApprovals: withoutInput,
		getApprovalCount: withoutInput,
		approveRequests: ({ applicant }) => ({
			body: { requests: [{ id: applicant.membershipId, photoId: applicant.photoId }] },
		}),
		approveRequest: (data) => ({
			params: { id: data.applicant.membershipId },
			body: {
				appRole: "holder",
				card: { ...createCardFields(data), photoId: data.applicant.photoId },
			},
		}),
		rejectRequest: ({ applicant }) => ({
			params: { id: applicant.membershipId },
			body: { reason },
		}),

		listPeople: withoutInput,
		getPeopleCounts: withoutInput,
		exportPeople: withoutInput,
		getPerson: createHolderSample(),
		updatePerson: ({ holder }, { clock }) => ({
			params: { id: holder.membershipId },
			body: { fullName: "Amara Okafor", updatedAt: clock.now().toISOString() },
		}),
		uploadPersonPhoto: ({ holder, jpeg }) => ({ params: { id: holder.membershipId }, body: jpeg }),
		changeCardStatus: createHolderSample({ status: "suspended", reason }),
		issueCard: (data) => ({
			params: { id: data.memberWithoutCard.membershipId },
			body: { ...createCardFields(data), photoId: data.memberWithoutCard.photoId },
		}),
		changeAppRole: createHolderSample({ appRole: "verifier" }),
		signOutPerson: createHolderSample(),
		removePerson: createHolderSample({ reason }),
		suspendCards: ({ holder }) => ({ body: { ids: [holder.membershipId], reason } }),
		renewCards: ({ holder }) => ({
			body: { ids: [holder.membershipId], reason, expiresOn: "2030-01-31" },
		}),

		listAccreditationNames: withoutInput,
		addAccreditation: createHolderSample({ name: "First aid" }),
		updateAccreditation: ({ holder, accreditationId }) => ({
			params: { id: holder.membershipId, accreditationId },
			body: { name: "First aid" },
		}),
		removeAccreditation: ({ holder, accreditationId }) => ({
			params: { id: holder.membershipId, accreditationId },
		}),

		listInvitations: withoutInput,
		createInvitation: (data) => ({
			body: { ...createCardFields(data), email: createEmail(), fullName: "Sukarno" },
		}),
		resendInvitation: ({ invitation }) => ({ params: { id: invitation.id } }),
		cancelInvitation: ({ invitation }) => ({ params: { id: invitation.id } }),
		getImportTemplate: withoutInput,
		previewImport: withRoster,
		applyImport: withRoster,

		getOrganisation: withoutInput,
		updateOrganisation: () => ({ body: { offlineHours: 24 } }),
		rotateInviteCode: withoutInput,
		listTimeZones: withoutInput,
		createSite: () => ({ body: { name: "East Yard" } }),
		updateSite: ({ organisation }) => ({
			params: { id: organisation.siteId },
			body: { archived: true },
		}),
		addSiteRequirement: ({ organisation }) => ({
			params: { id: organisation.siteId },
			body: { name: "First aid" },
		}),
		removeSiteRequirement: ({ organisation, requirementId }) => ({
			params: { id: organisation.siteId, requirementId },
		}),
		createRole: () => ({ body: { name: "Signaller" } }),
		updateRole: ({ organisation }) => ({
			params: { id: organisation.roleId },
			body: { archived: true },
		}),

		listAuditEntries: ({ holder }) => ({ query: { personId: holder.membershipId } }),
		exportAuditEntries: ({ holder }) => ({ query: { personId: holder.membershipId } }),
		listDeletionRequests: withoutInput,
		completeDeletionRequest: ({ deletionRequestId }) => ({ params: { id: deletionRequestId } }),
	},
};

export async function createSampleRequest(
	{ access, operationId }: Operation,
	data: SampleData,
	server: TestServer,
): Promise<SampleRequest> {
	return SAMPLES_BY_ACCESS[access][operationId](data, server);
}

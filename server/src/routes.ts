import { accountRoutes } from "./account/routes.ts";
import { accreditationRoutes } from "./accreditations/routes.ts";
import { approvalRoutes } from "./approvals/routes.ts";
import { auditRoutes } from "./audit/routes.ts";
import { authRoutes } from "./auth/routes.ts";
import { deletionRoutes } from "./deletion/routes.ts";
import { exportRoutes } from "./exports/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import { holderRoutes } from "./holder/routes.ts";
import type { Route } from "./http/route.ts";
import { importRoutes } from "./imports/routes.ts";
import { invitationRoutes } from "./invitations/routes.ts";
import { membershipRoutes } from "./memberships/routes.ts";
import { organisationRoutes } from "./organisation/routes.ts";
import { peopleRoutes } from "./people/routes.ts";
import { photoRoutes } from "./photos/routes.ts";
import { siteAndRoleRoutes } from "./sites-and-roles/routes.ts";
import { verificationRoutes } from "./verification/routes.ts";

/** Express tries routes in this order. A literal path precedes a parameterised one that matches it. */
export const routes: Route[] = [
	// First, because POST /verify is the most frequent request.
	...verificationRoutes,
	...healthRoutes,
	...authRoutes,
	...accountRoutes,
	...membershipRoutes,
	// Routes of a signed-in user.
	...holderRoutes,
	...photoRoutes,
	...deletionRoutes,
	...auditRoutes,
	...organisationRoutes,
	...siteAndRoleRoutes,
	...approvalRoutes,
	...invitationRoutes,
	...importRoutes,
	...exportRoutes,
	...peopleRoutes,
	...accreditationRoutes,
];

import { z } from "zod";
import { defineRoute, type Route } from "../http/route.ts";
import { organisationChangesSchema, organisationSchema, timeZoneSchema } from "./schemas.ts";
import { getOrganisation, rotateInviteCode, updateOrganisation } from "./settings.ts";
import { listTimeZones } from "./time-zones.ts";

export const organisationRoutes: Route[] = [
	defineRoute({
		operationId: "getOrganisation",
		summary: "Get the organisation's settings and invite code",
		method: "get",
		path: "/organisation",
		access: "admin",
		response: organisationSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction((transaction) => getOrganisation(transaction, caller.organisationId)),
	}),
	defineRoute({
		operationId: "updateOrganisation",
		summary: "Change the organisation's settings",
		method: "patch",
		path: "/organisation",
		access: "admin",
		body: organisationChangesSchema,
		response: organisationSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => updateOrganisation(transaction, caller, body)),
	}),
	defineRoute({
		operationId: "rotateInviteCode",
		summary: "Replace the invite code; the previous one stops working",
		method: "post",
		path: "/organisation/invite-code",
		access: "admin",
		response: organisationSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction((transaction) => rotateInviteCode(transaction, caller)),
	}),
	defineRoute({
		operationId: "listTimeZones",
		summary: "List the time zones that an organisation can use",
		method: "get",
		path: "/time-zones",
		access: "admin",
		response: z.object({ items: z.array(timeZoneSchema) }),
		handler: async ({ dependencies }) => ({
			items: await listTimeZones(dependencies.requestPool),
		}),
	}),
];

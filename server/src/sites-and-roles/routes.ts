import { z } from "zod";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { createCatalogueEntry, updateCatalogueEntry } from "./catalogue.ts";
import { getSite, listRoles, listSites } from "./queries.ts";
import { addSiteRequirement, removeSiteRequirement } from "./requirements.ts";
import {
	catalogueChangesSchema,
	nameInputSchema,
	requirementParamsSchema,
	roleSchema,
	siteSchema,
} from "./schemas.ts";

export const siteAndRoleRoutes: Route[] = [
	defineRoute({
		operationId: "listSites",
		summary: "List every site by name, archived ones included",
		method: "get",
		path: "/sites",
		access: "holder",
		response: z.object({ items: z.array(siteSchema) }),
		handler: async ({ caller, runTransaction }) => ({
			items: await runTransaction((transaction) => listSites(transaction, caller.organisationId)),
		}),
	}),
	defineRoute({
		operationId: "createSite",
		summary: "Add a site",
		method: "post",
		path: "/sites",
		access: "admin",
		body: nameInputSchema,
		status: 201,
		response: siteSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction(async (transaction) => {
				const site = await createCatalogueEntry(transaction, caller, "site", body.name);
				return { ...site, requirements: [] };
			}),
	}),
	defineRoute({
		operationId: "updateSite",
		summary: "Rename, archive or restore a site",
		method: "patch",
		path: "/sites/:id",
		access: "admin",
		params: idParamsSchema,
		body: catalogueChangesSchema,
		response: siteSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction(async (transaction) => {
				await updateCatalogueEntry(transaction, caller, { type: "site", id: params.id }, body);
				return getSite(transaction, params.id);
			}),
	}),
	defineRoute({
		operationId: "addSiteRequirement",
		summary: "Require an accreditation at a site",
		method: "post",
		path: "/sites/:id/requirements",
		access: "admin",
		params: idParamsSchema,
		body: nameInputSchema,
		status: 201,
		response: siteSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) =>
				addSiteRequirement(transaction, caller, params.id, body.name),
			),
	}),
	defineRoute({
		operationId: "removeSiteRequirement",
		summary: "Stop requiring an accreditation at a site",
		method: "delete",
		path: "/sites/:id/requirements/:requirementId",
		access: "admin",
		params: requirementParamsSchema,
		response: siteSchema,
		handler: ({ params, caller, runTransaction }) =>
			runTransaction((transaction) =>
				removeSiteRequirement(transaction, caller, params.id, params.requirementId),
			),
	}),
	defineRoute({
		operationId: "listRoles",
		summary: "List every role by name, archived ones included",
		method: "get",
		path: "/roles",
		access: "holder",
		response: z.object({ items: z.array(roleSchema) }),
		handler: async ({ caller, runTransaction }) => ({
			items: await runTransaction((transaction) => listRoles(transaction, caller.organisationId)),
		}),
	}),
	defineRoute({
		operationId: "createRole",
		summary: "Add a role",
		method: "post",
		path: "/roles",
		access: "admin",
		body: nameInputSchema,
		status: 201,
		response: roleSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => createCatalogueEntry(transaction, caller, "role", body.name)),
	}),
	defineRoute({
		operationId: "updateRole",
		summary: "Rename, archive or restore a role",
		method: "patch",
		path: "/roles/:id",
		access: "admin",
		params: idParamsSchema,
		body: catalogueChangesSchema,
		response: roleSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) =>
				updateCatalogueEntry(transaction, caller, { type: "role", id: params.id }, body),
			),
	}),
];

import { z } from "zod";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { personSchema } from "../people/schemas.ts";
import {
	addAccreditation,
	listAccreditationNames,
	removeAccreditation,
	updateAccreditation,
} from "./queries.ts";
import { accreditationFieldsSchema, accreditationParamsSchema } from "./schemas.ts";

export const accreditationRoutes: Route[] = [
	defineRoute({
		operationId: "listAccreditationNames",
		summary: "List the accreditation names that cards hold or sites require",
		method: "get",
		path: "/accreditation-names",
		access: "admin",
		response: z.object({ items: z.array(z.string()) }),
		async handler({ caller, runTransaction }) {
			const items = await runTransaction((transaction) =>
				listAccreditationNames(transaction, caller.organisationId),
			);
			return { items };
		},
	}),
	defineRoute({
		operationId: "addAccreditation",
		summary: "Add an accreditation to a person's card",
		method: "post",
		path: "/people/:id/accreditations",
		access: "admin",
		params: idParamsSchema,
		body: accreditationFieldsSchema,
		status: 201,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => addAccreditation(transaction, caller, params.id, body)),
	}),
	defineRoute({
		operationId: "updateAccreditation",
		summary: "Replace the fields of an accreditation",
		method: "put",
		path: "/people/:id/accreditations/:accreditationId",
		access: "admin",
		params: accreditationParamsSchema,
		body: accreditationFieldsSchema,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => updateAccreditation(transaction, caller, params, body)),
	}),
	defineRoute({
		operationId: "removeAccreditation",
		summary: "Remove an accreditation from a person's card",
		method: "delete",
		path: "/people/:id/accreditations/:accreditationId",
		access: "admin",
		params: accreditationParamsSchema,
		response: personSchema,
		handler: ({ params, caller, runTransaction }) =>
			runTransaction((transaction) => removeAccreditation(transaction, caller, params)),
	}),
];

import { recordAuditEntry } from "../audit/record.ts";
import { ApiError } from "../http/api-error.ts";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { encodePhoto, photoBody } from "./encode.ts";
import { findPhotoJpeg, insertPhoto } from "./queries.ts";
import { photoQuerySchema, storedPhotoSchema } from "./schemas.ts";

export const photoRoutes: Route[] = [
	defineRoute({
		operationId: "getPhoto",
		summary: "Get the caller's own photo or, for an admin, any member's",
		method: "get",
		path: "/photos/:id",
		access: "holder",
		params: idParamsSchema,
		query: photoQuerySchema,
		response: { contentType: "image/jpeg" },
		async handler({ params, query, runTransaction }) {
			const jpeg = await runTransaction((transaction) =>
				findPhotoJpeg(transaction, params.id, query.size),
			);
			if (!jpeg) throw new ApiError("not_found", `No photo has id ${params.id}`);
			return jpeg;
		},
	}),
	defineRoute({
		operationId: "uploadPersonPhoto",
		summary: "Store a photo, which a later save or approval puts on the card by its photoId",
		method: "post",
		path: "/people/:id/photos",
		access: "admin",
		params: idParamsSchema,
		body: photoBody,
		status: 201,
		response: storedPhotoSchema,
		async handler({ params, body, caller, runTransaction }) {
			const photo = await encodePhoto(body);
			return runTransaction(async (transaction) => {
				const stored = await insertPhoto(transaction, caller.organisationId, params.id, photo);
				if (!stored) throw new ApiError("not_found", `No person has id ${params.id}`);
				await recordAuditEntry(transaction, caller, {
					action: "photo.upload",
					target: { type: "person", id: params.id },
				});
				return stored;
			});
		},
	}),
];

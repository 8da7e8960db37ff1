import { hoursToMilliseconds } from "date-fns";
import { ApiError } from "../http/api-error.ts";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { encodePhoto, photoBody } from "../photos/encode.ts";
import { consumeRateLimit, type RateLimit } from "../rate-limits/rate-limit.ts";
import { findProposedPhotoJpeg, proposePhoto, requestMembership } from "./queries.ts";
import { membershipRequestSchema, membershipSchema } from "./schemas.ts";

const INVITE_CODE_LIMIT: RateLimit = {
	name: "invite-codes",
	maxRequests: 10,
	windowMs: hoursToMilliseconds(1),
};
const PROPOSED_PHOTO_LIMIT: RateLimit = {
	name: "proposed-photos",
	maxRequests: 20,
	windowMs: hoursToMilliseconds(1),
};

export const membershipRoutes: Route[] = [
	defineRoute({
		operationId: "requestMembership",
		summary: "Apply to an organisation with its invite code, also after a rejection or removal",
		method: "post",
		path: "/memberships",
		access: "user",
		body: membershipRequestSchema,
		status: 201,
		response: membershipSchema,
		async handler({ body, caller, dependencies, runTransaction }) {
			await consumeRateLimit(dependencies, INVITE_CODE_LIMIT, caller.userId);
			return runTransaction((transaction) => requestMembership(transaction, body));
		},
	}),
	defineRoute({
		operationId: "proposePhoto",
		summary: "Propose a card photo for the caller's pending membership",
		method: "put",
		path: "/memberships/:id/photo",
		access: "user",
		params: idParamsSchema,
		body: photoBody,
		response: membershipSchema,
		async handler({ params, body, caller, dependencies, runTransaction }) {
			await consumeRateLimit(dependencies, PROPOSED_PHOTO_LIMIT, caller.userId);
			const photo = await encodePhoto(body);
			return runTransaction((transaction) => proposePhoto(transaction, params.id, photo));
		},
	}),
	defineRoute({
		operationId: "getProposedPhoto",
		summary: "Get the photo proposed for the caller's pending membership",
		method: "get",
		path: "/memberships/:id/photo",
		access: "user",
		params: idParamsSchema,
		response: { contentType: "image/jpeg" },
		async handler({ params, runTransaction }) {
			const jpeg = await runTransaction((transaction) =>
				findProposedPhotoJpeg(transaction, params.id),
			);
			if (!jpeg) throw new ApiError("not_found", `Membership ${params.id} has no proposed photo`);
			return jpeg;
		},
	}),
];

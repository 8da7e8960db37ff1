import { z } from "zod";
import { cardStatusSchema } from "../cards/schemas.ts";

export const authenticateMessageSchema = z.object({
	type: z.literal("authenticate"),
	accessToken: z.string(),
});

export const serverEventSchema = z
	.discriminatedUnion("type", [
		z.object({ type: z.literal("ready") }),
		z.object({ type: z.literal("heartbeat") }),
		z.object({ type: z.literal("membership.changed") }),
		z.object({ type: z.literal("card.changed"), version: z.int(), status: cardStatusSchema }),
	])
	.meta({
		id: "ServerEvent",
		description:
			'A message on the WebSocket /events, whose first client message is { "type": "authenticate", "accessToken" }. Every change committed after "ready" is sent, so a client reads its state again on "ready".',
	});
export type ServerEvent = z.infer<typeof serverEventSchema>;

/** The codes from 4000 are 4000 plus the HTTP status with the same meaning. */
export const CLOSE_CODES = {
	serverStopping: 1001,
	databaseUnavailable: 1013,
	unauthenticated: 4401,
	membershipEnded: 4403,
	authenticationTimeout: 4408,
} as const;

import type { WebSocket } from "ws";
import type { AccessClaims } from "../auth/access-token.ts";
import type { SubscriptionState } from "./queries.ts";
import { CLOSE_CODES, type ServerEvent } from "./schemas.ts";

export interface Subscription {
	socket: WebSocket;
	claims: AccessClaims;
	/** Null until the first read. */
	state: SubscriptionState | null;
	/** The ids of the rows whose change concerns this socket. */
	topics: string[];
}

/** Why a subscription's state is read: something that it shows changed, or a heartbeat is due. */
export type ReadCause = "change" | "heartbeat";

function sendEvent(socket: WebSocket, event: ServerEvent): void {
	socket.send(JSON.stringify(event));
}

function listTopics(claims: AccessClaims, state: SubscriptionState): string[] {
	const { membershipId, cardId, siteId, roleId } = state;
	const topics = [claims.sessionId, claims.organisationId, membershipId, cardId, siteId, roleId];
	return topics.filter((topic) => topic !== null);
}

/** Tells the socket how `state` differs from what it last learned, or closes it. */
export function applyState(
	subscription: Subscription,
	state: SubscriptionState | null,
	cause: ReadCause,
): void {
	const { socket, claims, state: previous } = subscription;
	if (state === null) {
		socket.close(CLOSE_CODES.unauthenticated);
		return;
	}
	if (state.membershipState !== "approved" && state.membershipState !== "pending") {
		socket.close(CLOSE_CODES.membershipEnded);
		return;
	}
	subscription.state = state;
	subscription.topics = listTopics(claims, state);

	if (previous === null) {
		sendEvent(socket, { type: "ready" });
		return;
	}
	if (state.appRole !== previous.appRole || state.membershipState !== previous.membershipState) {
		sendEvent(socket, { type: "membership.changed" });
	}
	if (cause === "heartbeat") {
		sendEvent(socket, { type: "heartbeat" });
	} else if (state.cardId !== null) {
		sendEvent(socket, { type: "card.changed", version: state.version, status: state.status });
	}
}

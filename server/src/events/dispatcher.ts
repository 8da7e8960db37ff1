import type { Dependencies } from "../dependencies.ts";
import { startListener } from "./listener.ts";
import { listSubscriptionStates } from "./queries.ts";
import { CLOSE_CODES } from "./schemas.ts";
import { applyState, type ReadCause, type Subscription } from "./subscription.ts";

/** Bounds the time for which one batch of sends blocks the event loop. */
const MAX_BATCH_SIZE = 250;

export interface Dispatcher {
	add(subscription: Subscription): void;
	remove(subscription: Subscription): void;
	/** Sends a heartbeat once the session is confirmed, so none is sent while events could be lost. */
	requestHeartbeat(subscription: Subscription): void;
	stop(): Promise<void>;
}

/**
 * Turns published topics into events. One loop reads the state of the subscriptions concerned, a
 * batch at a time, so a socket's events are in order and never older than the previous one.
 */
export async function startDispatcher(dependencies: Dependencies): Promise<Dispatcher> {
	const subscriptions = new Set<Subscription>();
	const pendingTopics = new Set<string>();
	const pendingReads = new Map<Subscription, ReadCause>();
	let isReading = false;

	const listener = await startListener(dependencies, {
		onTopic(topic) {
			if (subscriptions.size === 0) return;
			pendingTopics.add(topic);
			void readPending();
		},
		onConnect() {
			for (const subscription of subscriptions) requestRead(subscription, "change");
		},
	});

	function requestRead(subscription: Subscription, cause: ReadCause): void {
		if (pendingReads.get(subscription) !== "change") pendingReads.set(subscription, cause);
		void readPending();
	}

	// Topics are matched between batches, not on arrival: a read in progress may add the topic.
	function matchPendingTopics(): void {
		if (pendingTopics.size === 0) return;
		for (const subscription of subscriptions) {
			if (subscription.topics.some((topic) => pendingTopics.has(topic))) {
				pendingReads.set(subscription, "change");
			}
		}
		pendingTopics.clear();
	}

	function takeBatch(): [Subscription, ReadCause][] {
		matchPendingTopics();
		const batch = Array.from(pendingReads).slice(0, MAX_BATCH_SIZE);
		for (const [subscription] of batch) pendingReads.delete(subscription);
		return batch;
	}

	async function readBatch(batch: [Subscription, ReadCause][]): Promise<void> {
		const client = listener.getClient();
		const claimsList = batch.map(([subscription]) => subscription.claims);
		try {
			if (!client) throw new Error("The event listener has no database connection");
			const states = await listSubscriptionStates(client, claimsList, dependencies.clock.now());
			batch.forEach(([subscription, cause], index) => {
				applyState(subscription, states[index] ?? null, cause);
			});
		} catch (error) {
			dependencies.logger.warn({ err: error }, "subscription read failed");
			for (const [{ socket }] of batch) socket.close(CLOSE_CODES.databaseUnavailable);
			// The listener replaces the connection, which may be half-open.
			await client?.end();
		}
	}

	async function readPending(): Promise<void> {
		if (isReading) return;
		isReading = true;
		for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) await readBatch(batch);
		isReading = false;
	}

	return {
		add(subscription) {
			subscriptions.add(subscription);
			requestRead(subscription, "change");
		},
		remove(subscription) {
			subscriptions.delete(subscription);
			pendingReads.delete(subscription);
		},
		requestHeartbeat: (subscription) => requestRead(subscription, "heartbeat"),
		stop: listener.stop,
	};
}

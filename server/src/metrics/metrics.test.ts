import { once } from "node:events";
import { describe, expect, it, onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createTestOrganisation, insertRow } from "../../test/fixtures.ts";
import { createDependenciesWithoutDatabase } from "../../test/instances.ts";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer, startInstance } from "../../test/test-server.ts";
import { startMetricsServer } from "./metrics-server.ts";

const server = setUpTestServer();

function enableMetrics(dependencies) {
	return { ...dependencies, config: { ...dependencies.config, metricsPort: 0 } };
}

async function readMetrics(port) {
	return (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
}

async function startMeasuredInstance() {
	const { url, metricsPort, stop } = await startInstance(enableMetrics(server.dependencies));
	onTestFinished(stop);
	return { ...server, url, scrape: () => readMetrics(metricsPort) };
}

describe("metrics", () => {
	it("have no listener by default", async () => {
		const { metricsPort, stop } = await startInstance(server.dependencies);
		onTestFinished(stop);

		expect(metricsPort).toBeNull();
	});

	it("are never on the API's port", async () => {
		const { url } = await startMeasuredInstance();

		expect((await fetch(`${url}/metrics`)).status).toBe(404);
	});

	it("time requests by route pattern and status", async () => {
		const { url, scrape } = await startMeasuredInstance();

		await fetch(`${url}/people/1`);
		await fetch(`${url}/people/2`);

		expect(await scrape()).toContain(
			'crewmark_request_duration_seconds_count{method="GET",route="/people/:id",status="401"} 2',
		);
	});

	it("count scans by result", async () => {
		const instance = await startMeasuredInstance();
		const { verify } = await createScanFixture(instance);

		await verify();
		await verify({ token: "https://example.com" });

		const text = await instance.scrape();
		expect(text).toContain('crewmark_scans_total{result="valid"} 1');
		expect(text).toContain('crewmark_scans_total{result="unknown"} 1');
	});

	it("count open sockets", async () => {
		const { url, scrape } = await startMeasuredInstance();

		await once(new WebSocket(`${url}/events`), "open");

		expect(await scrape()).toContain("crewmark_open_sockets 1");
	});

	it("count undelivered mail", async () => {
		const { scrape } = await startMeasuredInstance();
		const { id } = await createTestOrganisation(server);
		const message = { recipient: "zoe@example.com", content: {}, fallback_language: "en" };

		await insertRow(server, "outbox_messages", { org_id: id, ...message });

		expect(await scrape()).toContain("crewmark_outbox_messages 1");
	});

	it("are still served while the database is unavailable", async () => {
		const dependencies = enableMetrics(await createDependenciesWithoutDatabase(server));
		const { port, stop } = await startMetricsServer(dependencies, () => 0);
		onTestFinished(stop);

		expect(await readMetrics(port)).toMatch(/crewmark_outbox_messages NaN/i);
	});
});

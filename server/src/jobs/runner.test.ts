import { describe, expect, it, vi } from "vitest";
import { createDeferred, createTestDependencies } from "../../test/instances.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob, startJobs } from "./runner.ts";

const server = setUpTestServer();

function createJob(runBatch = async () => false, name = "test-job") {
	return { name, intervalMs: 1, runBatch: vi.fn(runBatch) };
}

/** Starts test-job on another instance, and returns a function that lets it finish. */
async function holdJobLock() {
	const started = createDeferred();
	const finished = createDeferred();
	const job = createJob(() => {
		started.resolve();
		return finished.promise;
	});
	const run = runJob(createTestDependencies(server, {}), job);
	await started.promise;
	return () => {
		finished.resolve();
		return run;
	};
}

describe("runJob", () => {
	it("runs batches until no work remains", async () => {
		const job = createJob();
		job.runBatch.mockResolvedValueOnce(true).mockResolvedValueOnce(true);

		await runJob(server.dependencies, job);

		expect(job.runBatch).toHaveBeenCalledTimes(3);
	});

	it("skips a job that another instance is running", async () => {
		const releaseLock = await holdJobLock();
		const job = createJob();

		await runJob(server.dependencies, job);
		await releaseLock();

		expect(job.runBatch).not.toHaveBeenCalled();
	});

	it("runs a job while another instance runs a different one", async () => {
		const releaseLock = await holdJobLock();
		const job = createJob(undefined, "other-job");

		await runJob(server.dependencies, job);
		await releaseLock();

		expect(job.runBatch).toHaveBeenCalledOnce();
	});

	it("releases the lock after a failed batch", async () => {
		const job = createJob();
		job.runBatch.mockRejectedValueOnce(new Error("batch failed"));
		await expect(runJob(server.dependencies, job)).rejects.toThrow("batch failed");

		await runJob(createTestDependencies(server, {}), job);

		expect(job.runBatch).toHaveBeenCalledTimes(2);
	});
});

describe("startJobs", () => {
	it("logs a failure and runs the job again", async () => {
		const repeated = createDeferred();
		const job = createJob(async () => repeated.resolve());
		job.runBatch.mockRejectedValueOnce(new Error("batch failed"));

		const stopJobs = startJobs(server.dependencies, [job]);
		await repeated.promise;
		await stopJobs();

		expect(server.logLines.join()).toContain('"job":"test-job"');
	});

	it("stops between batches although work remains", async () => {
		const job = createJob(async () => true);

		await startJobs(server.dependencies, [job])();

		expect(job.runBatch).toHaveBeenCalledOnce();
	});
});

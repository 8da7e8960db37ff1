import { MutationObserver, QueryObserver } from "@tanstack/react-query";
import { AxiosError } from "axios";
import { createQueryClient } from "./queryClient";

const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK);
const conflictError = new AxiosError("Conflict", undefined, undefined, undefined, {
	status: 409,
	data: { code: "name_taken" },
});

const reportFailure = jest.fn();
const queryClient = createQueryClient(reportFailure);

function runMutation(options) {
	const observer = new MutationObserver(queryClient, { gcTime: Infinity, ...options });
	return observer.mutate("variables").catch(() => {});
}

afterEach(() => {
	reportFailure.mockClear();
	queryClient.clear();
});

it("offers a retry that completes a mutation after a network failure", async () => {
	const mutationFn = jest.fn().mockRejectedValueOnce(networkError).mockResolvedValue("saved");
	reportFailure.mockImplementationOnce((_error, retry) => setImmediate(retry));

	const result = await new Promise((onSuccess) => runMutation({ mutationFn, onSuccess }));

	expect(result).toBe("saved");
});

it("withdraws the retry when the mutation is submitted again", async () => {
	const withdrawReport = jest.fn();
	reportFailure.mockReturnValueOnce(withdrawReport);
	const mutationFn = jest.fn().mockRejectedValueOnce(networkError).mockResolvedValue("saved");
	const observer = new MutationObserver(queryClient, { gcTime: Infinity, mutationFn });
	await observer.mutate("first").catch(() => {});

	await observer.mutate("second");

	expect(withdrawReport).toHaveBeenCalledTimes(1);
});

it("reports a refused mutation without a retry", async () => {
	await runMutation({ mutationFn: () => Promise.reject(conflictError) });

	expect(reportFailure).toHaveBeenCalledWith(conflictError, undefined);
});

it("does not report a code in handledCodes", async () => {
	const meta = { handledCodes: ["name_taken"] };

	await runMutation({ mutationFn: () => Promise.reject(conflictError), meta });

	expect(reportFailure).not.toHaveBeenCalled();
});

it("refetches a mounted query after a successful mutation", async () => {
	const queryFn = jest.fn(async () => "fresh");
	const options = { queryKey: ["people"], queryFn, initialData: "cached", gcTime: Infinity };
	const unsubscribe = new QueryObserver(queryClient, options).subscribe(() => {});

	await runMutation({ mutationFn: async () => "saved" });

	expect(queryFn).toHaveBeenCalledTimes(1);
	unsubscribe();
});

import document from "../../openapi.json" with { type: "json" };

export interface SampleRequest {
	params?: Record<string, unknown>;
	query?: Record<string, unknown>;
	/** A Buffer is sent as it is, and anything else as JSON. */
	body?: unknown;
	headers?: Record<string, string>;
}

export const componentSchemas = document.components.schemas;

/** Every route of openapi.json. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
	Object.entries(pathItem).map(([method, operation]) => {
		const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
		return {
			operationId: operation.operationId,
			method,
			path,
			access: operation["x-access"],
			parameters: operation.parameters ?? [],
			contentType,
			bodySchema: content?.schema,
			successStatus: Number(Object.keys(operation.responses)[0]),
		};
	}),
);
export type Operation = (typeof operations)[number];

/** An array value repeats its key. */
function formatQuery(query: object): string {
	const pairs = Object.entries(query).flatMap(([key, value]) =>
		[value].flat().map((item) => [key, String(item)]),
	);
	return String(new URLSearchParams(pairs));
}

export async function sendRequest(
	serverUrl: string,
	{ method, path, contentType }: Operation,
	{ params = {}, query = {}, body, headers }: SampleRequest,
	accessToken?: string,
) {
	const pathname = path.replace(/{(\w+)}/g, (_match, name) => String(params[name]));
	const response = await fetch(`${serverUrl}${pathname}?${formatQuery(query)}`, {
		method: method.toUpperCase(),
		headers: {
			...(accessToken && { Authorization: `Bearer ${accessToken}` }),
			...(contentType && { "Content-Type": contentType }),
			...headers,
		},
		body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
	});
	return { status: response.status, headers: response.headers, text: await response.text() };
}

import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { componentSchemas, type Operation, type SampleRequest } from "./operations.ts";

const SEED = 20_270_310;
const GENERATED_VALUE_COUNT = 3;

const WRONG_TYPES = [undefined, null, -1, true, [["a"], "b"], { a: 1 }];
const ODD_TEXTS = [
	"",
	"ab\u0000cd",
	"ab\uD800cd",
	"'); -- %_\\ $1 {a,\"}",
	"\u0301\u0301",
	"\uFDFA".repeat(50),
	"x".repeat(5000),
];
const ODD_NUMBERS = [0, 0.5, 2 ** 31, 2 ** 63, 1e308, "1e999", "NaN"];
const ODD_DATES = [
	"0000-01-01",
	"0001-01-01",
	"1900-01-01",
	"2027-02-30",
	"9999-12-31",
	"infinity",
];
const ODD_INSTANTS = [
	...ODD_DATES.map((date) => `${date}T00:00:00Z`),
	"9999-12-31T23:59:59.9999999Z",
	"2027-03-10T23:59:60Z",
	"2027-03-10T09:00Z",
	"2027-03-10T09:00:00+23:59",
	`2027-03-10T09:00:00.${"1".repeat(200)}Z`,
];
const NIL_UUID = "00000000-0000-0000-0000-000000000000";
const ODD_IDS = [NIL_UUID, "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "1", "%00", "%E0%A4%A"];

/** A cursor encodes a name or an instant, then a UUID or an audit entry's id. */
const ODD_CURSORS = [
	...[...ODD_TEXTS.slice(0, 4), ...ODD_INSTANTS].flatMap((key) => [
		[key, NIL_UUID],
		[key, "1"],
	]),
	["2027-03-10T09:00:00Z", "9".repeat(19)],
	[null, null],
	{},
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url"));

const ODD_VALUES_BY_FORMAT = { uuid: ODD_IDS, date: ODD_DATES, "date-time": ODD_INSTANTS };

/** Follows references, and takes the first alternative: the others are null or "anything". */
function resolveSchema(schema) {
	if (schema.$ref) return resolveSchema(componentSchemas[schema.$ref.split("/").at(-1)]);
	const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
	if (alternative) return resolveSchema(alternative);
	const parts = (schema.allOf ?? []).map(resolveSchema);
	return {
		...Object.assign({}, ...parts, schema),
		properties: Object.assign({}, ...[...parts, schema].map((part) => part.properties)),
		type: [schema.type ?? parts[0]?.type].flat()[0],
	};
}

/** Values that satisfy `schema`. A UUID is one of `knownIds`, usually of the wrong kind of row. */
function createArbitrary(unresolvedSchema, knownIds: string[]) {
	const schema = resolveSchema(unresolvedSchema);
	const { type, format, minLength, maxLength, minimum, maximum } = schema;
	const instants = fc.date({ noInvalidDate: true, min: new Date(0), max: new Date("2200") });
	if (schema.enum) return fc.constantFrom(...schema.enum);
	if (format === "uuid") return fc.constantFrom(...knownIds);
	if (format === "email") return fc.emailAddress();
	if (format === "date") return instants.map((date) => date.toISOString().slice(0, 10));
	if (format === "date-time") return instants.map((date) => date.toISOString());
	if (type === "string") return fc.string({ unit: "binary", minLength, maxLength });
	if (type === "integer") return fc.integer({ min: minimum, max: maximum });
	if (type === "boolean") return fc.boolean();
	if (type === "array") return fc.array(createArbitrary(schema.items, knownIds), { minLength: 1 });
	if (type !== "object") throw new Error(`No arbitrary for the schema ${JSON.stringify(schema)}`);
	const fields = Object.entries(schema.properties).map(([name, fieldSchema]) => [
		name,
		createArbitrary(fieldSchema, knownIds),
	]);
	return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

function listOddValues(path: string[], { type, format, enum: options }) {
	if (path.at(-1) === "cursor") return ODD_CURSORS;
	if (type === "integer") return ODD_NUMBERS;
	if (type !== "string" || options) return [];
	return ODD_VALUES_BY_FORMAT[format] ?? ODD_TEXTS;
}

/** The value at `path`, and each field and first element within it. */
function listFields(path: string[], unresolvedSchema) {
	const schema = resolveSchema(unresolvedSchema);
	const children = Object.entries(schema.items ? [schema.items] : schema.properties);
	return [
		{ path, schema },
		...children.flatMap(([key, childSchema]) => listFields([...path, key], childSchema)),
	];
}

function replaceValue(container, [key, ...remainingPath]: string[], value) {
	if (key === undefined) return value;
	const copy = Array.isArray(container) ? [...container] : { ...container };
	return Object.assign(copy, { [key]: replaceValue(container?.[key], remainingPath, value) });
}

type Mutation = (sample: SampleRequest) => SampleRequest;

function listFieldMutations(operation: Operation, knownIds: string[]): Mutation[] {
	const { parameters, contentType, bodySchema } = operation;
	const fields = [
		...parameters.flatMap(({ in: location, name, schema }) =>
			listFields([location === "path" ? "params" : "query", name], schema),
		),
		...(contentType === "application/json" ? listFields(["body"], bodySchema) : []),
	];
	return fields.flatMap(({ path, schema }, index) => {
		const generatedValues = fc.sample(createArbitrary(schema, knownIds), {
			seed: SEED + index,
			numRuns: GENERATED_VALUE_COUNT,
		});
		const wrongTypes = path[0] === "params" ? [] : WRONG_TYPES;
		return [...generatedValues, ...listOddValues(path, schema), ...wrongTypes].map(
			(value) => (sample) => replaceValue(sample, path, value),
		);
	});
}

function getBodyBytes({ body }: SampleRequest): Buffer {
	return Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
}

const BODY_MUTATIONS: Mutation[] = [
	(sample) => ({ ...sample, body: Buffer.alloc(0) }),
	(sample) => ({ ...sample, body: getBodyBytes(sample).subarray(0, -3) }),
	(sample) => ({
		...sample,
		body: getBodyBytes(sample).map((byte, index) => (index === 80 ? 0 : byte)),
	}),
	(sample) => ({ ...sample, body: Buffer.from(`${"[".repeat(20_000)}${"]".repeat(20_000)}`) }),
	(sample) => ({ ...sample, body: Buffer.from('{"__proto__": {"name": 1e999}}') }),
	(sample) => ({ ...sample, headers: { "Content-Type": "text/html; charset" } }),
	(sample) => ({ ...sample, headers: { "Content-Type": "application/json; charset=koi8-r" } }),
	(sample) => ({ ...sample, headers: { "Content-Encoding": "compress" } }),
	(sample) => ({
		...sample,
		body: gzipSync(getBodyBytes(sample)).subarray(0, 15),
		headers: { "Content-Encoding": "gzip" },
	}),
];

/** Each mutation changes one part of a valid request, so that the rest passes validation. */
export function listMutations(operation: Operation, knownIds: string[]): Mutation[] {
	return [
		...listFieldMutations(operation, knownIds),
		...(operation.contentType ? BODY_MUTATIONS : []),
	];
}

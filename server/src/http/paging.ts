import { z } from "zod";
import { createValidationError } from "./api-error.ts";
import { idSchema, instantSchema, normaliseLine } from "./fields.ts";

export const pageQuerySchema = z.object({
	cursor: z.string().max(2000).optional(),
	limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const nameSortKeySchema = z.tuple([z.string().overwrite(normaliseLine), idSchema]);
export const instantSortKeySchema = z.tuple([instantSchema, idSchema]);

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
	itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
	return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query with `limit + 1`: an extra row shows that another page follows. */
export function createPage<Row>(
	rows: Row[],
	limit: number,
	getSortKey: (row: Row) => unknown[],
): Page<Row> {
	const items = rows.slice(0, limit);
	const lastItem = rows.length > limit ? items.at(-1) : undefined;
	if (lastItem === undefined) return { items, nextCursor: null };
	const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString("base64url");
	return { items, nextCursor };
}

/** Returns the sort key that createPage encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(
	cursor: string | undefined,
	sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
	if (cursor === undefined) return undefined;
	try {
		return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
	} catch {
		const message = "Expected the nextCursor of a previous page";
		throw createValidationError({ field: "cursor", code: "invalid_format", message });
	}
}

import { z } from 'zod';

/** The sort value and id of the last row of the previous page. */
export interface Cursor {
  sortValue: string;
  id: string;
}

export interface PageRequest {
  cursor?: Cursor;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

// An id holds no comma, so the first comma ends it.
const CURSOR_PATTERN = /^([^,]+),(.*)$/s;

const cursorSchema = z.string().transform((encodedCursor, context): Cursor => {
  const [, id, sortValue] =
    CURSOR_PATTERN.exec(Buffer.from(encodedCursor, 'base64url').toString()) ?? [];
  if (id !== undefined && sortValue !== undefined) return { id, sortValue };
  context.addIssue({ code: 'custom', message: 'That page is not available. Reload the list.' });
  return z.NEVER;
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

/** For a list that a screen normally loads whole. */
export const fullPageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
});

export function pageOf<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that selected `limit + 1` rows; the extra row proves a next page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortValue: (row: Row) => string,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(`${lastRow.id},${getSortValue(lastRow)}`).toString('base64url')
      : null,
  };
}

import { setImmediate } from 'node:timers/promises';
import type { Cursor, PageRequest } from '../schemas/pagination.ts';

/** Small enough that one batch occupies the event loop for about as long as one request. */
export const EXPORT_BATCH_SIZE = 25;

/** Yields each page of a keyset query, and lets other requests run between pages. */
export async function* iterateBatches<Row extends { id: string }>(
  listRows: (page: PageRequest) => Row[],
  getSortValue: (row: Row) => string,
): AsyncGenerator<Row[]> {
  let cursor: Cursor | undefined;
  for (;;) {
    const rows = listRows({ cursor, limit: EXPORT_BATCH_SIZE });
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    cursor = { id: lastRow.id, sortValue: getSortValue(lastRow) };
    await setImmediate();
  }
}

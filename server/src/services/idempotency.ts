import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import { findStoredResponse, insertStoredResponse } from '../repositories/idempotent-writes.ts';

export interface CreateResult<Result> {
  record: Result;
  isDuplicate: boolean;
}

/**
 * Runs `create` in a transaction, at most once for each caller, `operation` and `clientTempId`.
 * A retry gets the first response, before any rule inside `create` is checked.
 */
export function createOnce<Result>(
  { database, organization, caller }: RequestContext,
  operation: string,
  clientTempId: string | undefined,
  create: () => Result,
): CreateResult<Result> {
  return runInTransaction(database, () => {
    if (clientTempId === undefined) return { record: create(), isDuplicate: false };

    const key = { userId: caller.id, operation, clientTempId };
    const storedResponse = findStoredResponse(database, organization.id, key);
    if (storedResponse !== undefined)
      return { record: storedResponse as Result, isDuplicate: true };

    const record = create();
    insertStoredResponse(database, organization.id, key, record);
    return { record, isDuplicate: false };
  });
}

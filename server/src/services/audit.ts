import { isDeepStrictEqual } from 'node:util';
import type { OrganizationContext } from '../context.ts';
import { insertAuditEvent } from '../repositories/audit-events.ts';

export interface AuditEntry {
  /** `<entity>.<past participle>`, for example `shift.cancelled`. */
  action: `${string}.${string}`;
  entityId: string;
  oldValues?: object;
  newValues?: object;
  reason?: string | null;
}

/** Call it inside the transaction of the change that it describes. */
export function recordAuditEvent(
  { database, clock, organization, caller }: OrganizationContext,
  { action, entityId, oldValues = {}, newValues = {}, reason }: AuditEntry,
): void {
  insertAuditEvent(database, organization.id, {
    action,
    entityId,
    oldValues,
    newValues,
    reason: reason || null,
    actorId: caller?.id ?? null,
    createdAt: clock.now(),
  });
}

/** The old and new values of the fields in `changes` that are defined and differ from `record`. */
export function diffValues<Row extends object>(
  record: Row,
  changes: Partial<Row>,
): { oldValues: Partial<Row>; newValues: Partial<Row> } {
  const oldValues: Partial<Row> = {};
  const newValues: Partial<Row> = {};
  for (const field of Object.keys(changes) as (keyof Row)[]) {
    if (changes[field] !== undefined && !isDeepStrictEqual(record[field], changes[field])) {
      oldValues[field] = record[field];
      newValues[field] = changes[field];
    }
  }
  return { oldValues, newValues };
}

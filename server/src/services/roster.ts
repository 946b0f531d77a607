import type { RequestContext } from '../context.ts';
import { DAY_MS, HOUR_MS } from '../domain/instant.ts';
import { MAX_RANGE_DAYS } from '../domain/limits.ts';
import { NotPermittedError, ValidationError } from '../errors.ts';
import { requireClient, requireUser } from '../policies/records.ts';
import { toShift } from '../policies/shifts.ts';
import { readRoster, type RosterFilter } from '../repositories/roster.ts';
import { toPage } from '../schemas/pagination.ts';
import type { RosterPage, RosterQuery } from '../schemas/shifts.ts';

// The extra hour admits 62 local days that include the end of daylight saving.
const MAX_RANGE_MS = MAX_RANGE_DAYS * DAY_MS + HOUR_MS;

function assertValidRange({ from, to }: RosterQuery): void {
  if (to <= from) throw new ValidationError({ to: 'The end must be after the start.' });
  if (Date.parse(to) - Date.parse(from) > MAX_RANGE_MS) {
    throw new ValidationError({ to: `Ask for at most ${MAX_RANGE_DAYS} days at a time.` });
  }
}

function resolveFilter(context: RequestContext, query: RosterQuery): RosterFilter {
  const { caller } = context;
  const { from, to, workerId, clientId, status } = query;
  const scope = query.scope ?? (caller.role === 'coordinator' ? 'all' : 'mine');
  // These filters would reveal a hidden client or another worker's request.
  if (caller.role === 'worker' && (scope === 'all' || workerId || clientId || status)) {
    throw new NotPermittedError();
  }
  if (workerId) requireUser(context, workerId);
  if (clientId) requireClient(context, clientId);
  return {
    from,
    to,
    clientId,
    status,
    workerId: scope === 'mine' ? caller.id : workerId,
    isUnfilled: scope === 'open',
  };
}

export function listRoster(context: RequestContext, query: RosterQuery): RosterPage {
  const { database, clock, organization, caller } = context;
  assertValidRange(query);
  const { listings, previousShiftStart, nextShiftStart } = readRoster(
    database,
    organization.id,
    caller.id,
    resolveFilter(context, query),
    query,
  );
  const now = clock.now();
  const shifts = listings.map((listing) => toShift(listing, caller, now));
  const { items, nextCursor } = toPage(shifts, query.limit, (shift) => shift.start);
  return { items, nextCursor, previousShiftStart, nextShiftStart };
}

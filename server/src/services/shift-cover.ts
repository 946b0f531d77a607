import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { AssignmentFinding } from '../domain/assignment-finding.ts';
import { extendObject } from '../domain/extend-object.ts';
import { calculateMinutesBetween } from '../domain/instant.ts';
import { validateShiftRelease } from '../domain/shift.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { formatShiftTimes } from '../domain/time-format.ts';
import { assertValidFields, ConflictError } from '../errors.ts';
import { requireClient } from '../policies/records.ts';
import { readShift, requireHeldShift } from '../policies/shifts.ts';
import { listCandidateRows } from '../repositories/shift-candidates.ts';
import { toPage } from '../schemas/pagination.ts';
import type {
  CandidatePage,
  CandidateQuery,
  CoverAlertResult,
  ShiftCandidate,
} from '../schemas/shift-candidates.ts';
import type { ReleaseShiftBody } from '../schemas/shift-editing.ts';
import type { Shift } from '../schemas/shifts.ts';
import { alertCoordinators, alertUsers, formatAlertBody } from './alert-delivery.ts';
import { validateAssignments } from './assignment-validation.ts';
import { applyShiftChanges } from './shift-changes.ts';
import { assertShiftAvailable } from './shift-requests.ts';

const URGENT_RELEASE_HOURS = 24;

// Without it, a worker who has just called in sick would rank first for continuity of care.
const FORMER_WORKER_WARNING: AssignmentFinding = {
  code: 'former_worker',
  message: 'Came off this shift',
};

interface RankedCandidate {
  /** The worker's id, which is the cursor of a page. */
  id: string;
  searchName: string;
  candidate: ShiftCandidate;
}

export function releaseShift(
  context: RequestContext,
  shiftId: string,
  body: ReleaseShiftBody,
): Shift {
  const { database, clock, organization, caller } = context;
  return runInTransaction(database, () => {
    const shift = requireHeldShift(context, shiftId);
    assertValidFields(validateShiftRelease(body));
    if (shift.workerId !== caller.id || shift.status === 'cancelled') {
      throw new ConflictError('shift_not_held', 'This shift is no longer on your roster.');
    }
    const minutesToStart = calculateMinutesBetween(clock.now(), shift.start);
    if (shift.status !== 'assigned' || minutesToStart <= 0) {
      throw new ConflictError(
        'shift_started',
        "This shift has started. Call your coordinator if you can't work it.",
      );
    }

    applyShiftChanges(
      context,
      shift,
      { workerId: null, status: 'open', isDetached: shift.seriesId !== null },
      { action: 'shift.released', reason: body.reason },
    );
    const { preferredName } = requireClient(context, shift.clientId);
    alertCoordinators(context, {
      kind: 'shift_released',
      title: `${caller.name} can't make a shift`,
      body: formatAlertBody(
        preferredName,
        formatShiftTimes(shift, organization.timeZone),
        body.reason,
      ),
      link: { type: 'shift', id: shift.id },
      isUrgent: minutesToStart <= URGENT_RELEASE_HOURS * 60,
    });
    return readShift(context, shiftId);
  });
}

function hasFormerWorkerWarning({ warnings }: ShiftCandidate): boolean {
  return warnings.includes(FORMER_WORKER_WARNING);
}

/** Workers without a finding, then with warnings, then who came off the shift, then not free. */
function getTier(candidate: ShiftCandidate): number {
  if (candidate.violations.length > 0) return 3;
  if (hasFormerWorkerWarning(candidate)) return 2;
  return candidate.warnings.length > 0 ? 1 : 0;
}

function compareCandidates(first: RankedCandidate, second: RankedCandidate): number {
  return (
    getTier(first.candidate) - getTier(second.candidate) ||
    second.candidate.completedShiftCount - first.candidate.completedShiftCount ||
    first.candidate.weekHours - second.candidate.weekHours ||
    (first.searchName + first.id < second.searchName + second.id ? -1 : 1)
  );
}

function rankCandidates(context: RequestContext, shift: Shift): RankedCandidate[] {
  const proposals = listCandidateRows(context.database, context.organization.id, shift).map(
    (row) => ({ workerId: row.workerId, shift, row }),
  );
  return validateAssignments(context, proposals)
    .map(({ row: { searchName, isFormerWorker, ...worker }, violations, warnings, weekHours }) => {
      if (isFormerWorker && worker.workerId !== shift.workerId) {
        warnings.unshift(FORMER_WORKER_WARNING);
      }
      const candidate = extendObject(worker, { violations, warnings, weekHours });
      return { id: worker.workerId, searchName, candidate };
    })
    .sort(compareCandidates);
}

function selectAvailable(ranking: RankedCandidate[]): RankedCandidate[] {
  return ranking.filter(
    ({ candidate }) =>
      candidate.violations.length === 0 &&
      !hasFormerWorkerWarning(candidate) &&
      !candidate.hasRequested,
  );
}

export function listShiftCandidates(
  context: RequestContext,
  shiftId: string,
  { search = '', cursor, limit }: CandidateQuery,
): CandidatePage {
  const shift = readShift(context, shiftId);
  const ranking = rankCandidates(context, shift);
  const searchText = normalizeSearchText(search);
  const matches = ranking.filter(({ searchName }) => searchName.includes(searchText));
  const startIndex = matches.findIndex(({ id }) => id === cursor?.id) + 1;
  const { items, nextCursor } = toPage(matches.slice(startIndex), limit, () => '');
  return {
    shift,
    items: items.map(({ candidate }) => candidate),
    nextCursor,
    availableCount: selectAvailable(ranking).length,
  };
}

/** The alert gives the suburb only, because most recipients are not assigned to the client. */
export function alertAvailableWorkers(context: RequestContext, shiftId: string): CoverAlertResult {
  return runInTransaction(context.database, () => {
    const shift = readShift(context, shiftId);
    assertShiftAvailable(shift, context.clock.now());
    const workerIds = selectAvailable(rankCandidates(context, shift)).map(({ id }) => id);
    const times = formatShiftTimes(shift, context.organization.timeZone);
    alertUsers(context, workerIds, {
      kind: 'shift_available',
      title: 'A shift needs cover',
      body: formatAlertBody(times, shift.client.suburb),
      link: { type: 'shift', id: shift.id },
      deduplicationKey: `shift_available:${shift.id}:${shift.version}`,
    });
    return { recipientCount: workerIds.length };
  });
}

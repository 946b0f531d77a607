import type { RequestContext } from '../context.ts';
import { CLOCK_IN_GRACE_MINUTES } from '../domain/clock.ts';
import { addMilliseconds, addMinutes, HOUR_MS } from '../domain/instant.ts';
import { addDays } from '../domain/local-date.ts';
import { getStartOfDay, toLocalDate } from '../domain/time-zone.ts';
import { toShift } from '../policies/shifts.ts';
import { countUnreadAlerts, listAlerts } from '../repositories/alert-inbox.ts';
import {
  countGroupShifts,
  countTodayShifts,
  listGroupShifts,
  type HomeTimeBounds,
} from '../repositories/home-shifts.ts';
import {
  countQueueItems,
  readSeriousIncidents,
  readSetupProgress,
} from '../repositories/home-summary.ts';
import type {
  CoordinatorHome,
  HomeShiftGroup,
  HomeShiftsQuery,
  ShiftPreview,
} from '../schemas/home.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import type { Shift } from '../schemas/shifts.ts';

const PREVIEW_ITEM_COUNT = 5;
const CLOCK_OUT_GRACE_MINUTES = 30;
const UNFILLED_HORIZON_MS = 24 * HOUR_MS;
// An older shift without a clock-in is no longer urgent; the pay period lists it.
const MISSING_CLOCK_IN_LOOKBACK_MS = 24 * HOUR_MS;

function getTimeBounds({ clock, organization: { timeZone } }: RequestContext): HomeTimeBounds {
  const now = clock.now();
  const today = toLocalDate(now, timeZone);
  return {
    now,
    dayStart: getStartOfDay(today, timeZone),
    dayEnd: getStartOfDay(addDays(today, 1), timeZone),
    clockInCutoff: addMinutes(now, -CLOCK_IN_GRACE_MINUTES),
    clockInLookback: addMilliseconds(now, -MISSING_CLOCK_IN_LOOKBACK_MS),
    clockOutCutoff: addMinutes(now, -CLOCK_OUT_GRACE_MINUTES),
    unfilledHorizon: addMilliseconds(now, UNFILLED_HORIZON_MS),
  };
}

function readGroupPage(
  { database, organization, caller }: RequestContext,
  bounds: HomeTimeBounds,
  { group, ...page }: HomeShiftsQuery,
): Page<Shift> {
  const filter = { group, bounds, viewerId: caller.id };
  const shifts = listGroupShifts(database, organization.id, filter, page).map((listing) =>
    toShift(listing, caller, bounds.now),
  );
  return toPage(shifts, page.limit, (shift) => shift.start);
}

export function listHomeShifts(context: RequestContext, query: HomeShiftsQuery): Page<Shift> {
  return readGroupPage(context, getTimeBounds(context), query);
}

export function getCoordinatorHome(context: RequestContext): CoordinatorHome {
  const { database, organization, caller } = context;
  const bounds = getTimeBounds(context);
  const limit = PREVIEW_ITEM_COUNT;
  const readShiftPreview = (group: HomeShiftGroup): ShiftPreview => ({
    items: readGroupPage(context, bounds, { group, limit }).items,
    totalCount: countGroupShifts(database, organization.id, group, bounds),
  });
  const alertFilter = { userId: caller.id, isUnreadOnly: true };
  return {
    date: toLocalDate(bounds.now, organization.timeZone),
    todayCounts: countTodayShifts(database, organization.id, bounds),
    seriousIncidents: readSeriousIncidents(database, organization.id, limit),
    missingClockIns: readShiftPreview('missing_clock_in'),
    missingClockOuts: readShiftPreview('missing_clock_out'),
    unfilledSoon: readShiftPreview('unfilled_soon'),
    unreadAlerts: {
      items: listAlerts(database, organization.id, alertFilter, { limit }).slice(0, limit),
      totalCount: countUnreadAlerts(database, organization.id, caller.id),
    },
    queueCounts: countQueueItems(database, organization.id),
    setupProgress: readSetupProgress(database, organization.id),
  };
}

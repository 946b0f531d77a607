import type { NotificationKind, ReportableCategory } from './enums.ts';
import type { FieldErrors } from './field-errors.ts';
import { validateNotInFuture } from './incident.ts';
import { addMilliseconds, DAY_MS, type Instant } from './instant.ts';
import { MAX_NAME_LENGTH } from './limits.ts';
import { addDays, getWeekday } from './local-date.ts';
import { validateRequiredText } from './text.ts';
import { toInstant, toLocalDateTime } from './time-zone.ts';

const FRIDAY = 5;
const FIVE_DAY_PERIOD = 5;

export interface ReportableClassification {
  category: ReportableCategory;
  awareAt: Instant;
  /** Changes the deadline of an unauthorised restrictive practice only. */
  causedHarm: boolean;
}

export interface NotificationDeadline {
  kind: NotificationKind;
  dueAt: Instant;
}

// Public holidays count as business days, so the result is never later than the legal deadline.
function addBusinessDays(instant: Instant, dayCount: number, timeZone: string): Instant {
  const start = toLocalDateTime(instant, timeZone);
  let date = start.date;
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    date = addDays(date, 1);
    if (getWeekday(date) <= FRIDAY) remainingDayCount -= 1;
  }
  return toInstant({ date, time: start.time }, timeZone);
}

/** The notifications that the NDIS Commission requires, earliest first. */
export function calculateNotificationDeadlines(
  { category, awareAt, causedHarm }: ReportableClassification,
  timeZone: string,
): NotificationDeadline[] {
  const immediate: NotificationDeadline = {
    kind: 'immediate',
    dueAt: addMilliseconds(awareAt, DAY_MS),
  };
  const fiveDay: NotificationDeadline = {
    kind: 'five_day',
    dueAt: addBusinessDays(awareAt, FIVE_DAY_PERIOD, timeZone),
  };
  if (category !== 'unauthorised_restrictive_practice') return [immediate, fiveDay];
  return causedHarm ? [immediate] : [fiveDay];
}

export function validateNotificationRecord(
  { notifiedAt, reference }: { notifiedAt: Instant; reference: string },
  awareAt: Instant,
  now: Instant,
): FieldErrors<'notifiedAt' | 'reference'> {
  // A time picker has no seconds, so the instants are compared to the minute.
  const isBeforeAwareness = notifiedAt.slice(0, 16) < awareAt.slice(0, 16);
  return {
    notifiedAt: isBeforeAwareness
      ? 'That is before you became aware of the incident. Check the date and time.'
      : validateNotInFuture(notifiedAt, now),
    reference: validateRequiredText(
      reference,
      MAX_NAME_LENGTH,
      "Enter the Commission's reference.",
    ),
  };
}

import type { LocalDate } from '@domain/local-date';
import { formatCount } from '@domain/text';
import type {
  AssignmentCheck,
  AssignmentFinding,
  SeriesClash,
  SeriesOutcome,
} from '@/api/generated';
import type { IconName } from '@/components/ui';
import { formatDay } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';
import type { Tone } from '@/theme';

/** One consequence of a roster change, shown before it is confirmed. */
export interface Notice {
  title: string;
  detail: string;
  tone: Tone;
  icon: IconName;
}

interface PeopleNames {
  workerName: string;
  clientName: string;
}

const MAX_LISTED_DATES = 4;

export const ALREADY_ENDED_NOTICE: Notice = {
  title: 'This shift has already ended',
  detail: "Workers can't request it or clock in. Check the date and times.",
  tone: 'warning',
  icon: 'time-outline',
};

function compactNotices(notices: (Notice | false)[]): Notice[] {
  return notices.filter((notice) => notice !== false);
}

function joinMessages(findings: AssignmentFinding[], separator = '\n'): string {
  return findings.map(({ message }) => message).join(separator);
}

/** "Mon 11 Jan, Wed 13 Jan, Fri 15 Jan, Mon 18 Jan and 9 more" */
function formatDateList(dates: LocalDate[], today: LocalDate): string {
  const listed = dates.slice(0, MAX_LISTED_DATES).map((date) => formatDay(date, today));
  const remainingCount = dates.length - listed.length;
  return listed.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

function formatDateSpan(dates: LocalDate[], today: LocalDate): string {
  const outerDates = dates.filter((_date, index) => index === 0 || index === dates.length - 1);
  return outerDates.map((date) => formatDay(date, today)).join(' to ');
}

/** One line for each reason, with every date that it affects. */
function formatClashes(clashes: SeriesClash[], today: LocalDate): string {
  const daysByReason = new Map<string, string[]>();
  for (const { date, violations } of clashes) {
    const reason = joinMessages(violations, '; ');
    daysByReason.set(reason, [...(daysByReason.get(reason) ?? []), formatDay(date, today)]);
  }
  return [...daysByReason].map(([reason, days]) => `${reason}: ${days.join(', ')}`).join('\n');
}

function describeClientAccess({ workerName, clientName }: PeopleNames): Notice {
  return {
    title: `${getFirstName(workerName)} gets access to ${clientName}`,
    detail: "They'll be able to see this client's profile, address and medical alerts.",
    tone: 'info',
    icon: 'key-outline',
  };
}

function describeWarnings(detail: string): Notice {
  return { title: 'Check first', detail, tone: 'warning', icon: 'alert-circle-outline' };
}

export function describeAssignmentCheck(check: AssignmentCheck, names: PeopleNames): Notice[] {
  const firstName = getFirstName(names.workerName);
  if (check.violations.length > 0) {
    const detail = joinMessages(check.violations);
    return [{ title: `${firstName} isn't free`, detail, tone: 'danger', icon: 'ban-outline' }];
  }
  return compactNotices([
    check.warnings.length > 0 && describeWarnings(joinMessages(check.warnings)),
    check.warnings.length === 0 &&
      firstName !== '' && {
        title: `${firstName} is free`,
        detail: 'No clashes, leave or warnings.',
        tone: 'success',
        icon: 'checkmark-circle-outline',
      },
    check.createsAssignment && describeClientAccess(names),
  ]);
}

export function describeRemovedAndKeptShifts(
  { cancelledDates, keptDates }: Pick<SeriesOutcome, 'cancelledDates' | 'keptDates'>,
  today: LocalDate,
): Notice[] {
  return compactNotices([
    cancelledDates.length > 0 && {
      title: `${formatCount(cancelledDates.length, 'shift')} will be cancelled`,
      detail: formatDateList(cancelledDates, today),
      tone: 'danger',
      icon: 'close-circle-outline',
    },
    keptDates.length > 0 && {
      title: `${formatCount(keptDates.length, 'shift')} will be kept`,
      detail: `Already started or edited separately: ${formatDateList(keptDates, today)}`,
      tone: 'neutral',
      icon: 'lock-closed-outline',
    },
  ]);
}

export function describeSeriesOutcome(
  outcome: SeriesOutcome,
  names: PeopleNames,
  today: LocalDate,
): Notice[] {
  const { dates, clashes, warnings, adjustedDates, unassignedShiftCount } = outcome;
  const warningLines = warnings.map(
    (warning) => `${warning.message}: ${formatDateList(warning.dates, today)}`,
  );
  return compactNotices([
    {
      title: formatCount(dates.length, 'shift'),
      detail: formatDateSpan(dates, today),
      tone: 'accent',
      icon: 'repeat',
    },
    clashes.length > 0 && {
      title: `${clashes.length} will be left open`,
      detail: formatClashes(clashes, today),
      tone: 'warning',
      icon: 'person-remove-outline',
    },
    warnings.length > 0 && describeWarnings(warningLines.join('\n')),
    outcome.createsAssignment && describeClientAccess(names),
    unassignedShiftCount > 0 && {
      title: `${formatCount(unassignedShiftCount, 'shift')} will come off a worker's roster`,
      detail: "They'll get an alert.",
      tone: 'warning',
      icon: 'swap-horizontal-outline',
    },
    adjustedDates.length > 0 && {
      title: 'Daylight saving moves a time forward',
      detail: formatDateList(adjustedDates, today),
      tone: 'info',
      icon: 'sunny-outline',
    },
    ...describeRemovedAndKeptShifts(outcome, today),
  ]);
}

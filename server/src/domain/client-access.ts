import { addMilliseconds, DAY_MS, type Instant } from './instant.ts';

const ENDED_ASSIGNMENT_ACCESS_DAYS = 30;

export interface AssignmentPeriod {
  createdAt: Instant;
  endedAt: Instant | null;
}

export function isAssignmentActive(assignment: AssignmentPeriod | null | undefined): boolean {
  return assignment?.endedAt === null;
}

/** When a worker loses access to the client of a past shift; null while the assignment lasts. */
export function getProfileAccessEnd({ endedAt }: AssignmentPeriod): Instant | null {
  return endedAt && addMilliseconds(endedAt, ENDED_ASSIGNMENT_ACCESS_DAYS * DAY_MS);
}

/** Whether a worker who has a shift with the client may open the client's profile. */
export function hasProfileAccess(
  assignment: AssignmentPeriod | null | undefined,
  now: Instant,
): boolean {
  if (!assignment) return false;
  const accessEnd = getProfileAccessEnd(assignment);
  return accessEnd === null || now < accessEnd;
}

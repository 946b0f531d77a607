export const ASSIGNMENT_FINDING_CODES = [
  // Violations, which refuse an assignment.
  'worker_inactive',
  'shift_overlap',
  'on_leave',
  'screening_expired',
  'shift_ended',
  // Warnings, which only inform.
  'former_worker',
  'marked_unavailable',
  'credential_expired',
  'short_shift',
  'daily_hours',
  'daily_span',
  'weekly_hours',
  'short_rest_before',
  'short_rest_after',
] as const;

/** A violation or a warning. `message` is short enough for a chip. */
export interface AssignmentFinding {
  code: (typeof ASSIGNMENT_FINDING_CODES)[number];
  message: string;
}

export const ROLES = ['worker', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

export const SHIFT_STATUSES = [
  'open',
  'requested',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const CLOCK_KINDS = ['in', 'out'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

export const RECORD_FLAGS = [
  'outside_radius',
  'low_accuracy',
  'no_location',
  'mock_location',
  'late_sync',
  'manual_entry',
  'shift_cancelled',
  'shift_reassigned',
] as const;
export type RecordFlag = (typeof RECORD_FLAGS)[number];

/** The statuses of a shift request and of a leave application. */
export const APPLICATION_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;

export const REPORT_STATUSES = ['draft', 'submitted'] as const;

/** A timesheet that is sent back is stored as `draft` with a `reviewerComment`. */
export const TIMESHEET_STATUSES = ['draft', 'submitted', 'approved'] as const;

export const LEAVE_TYPES = ['annual', 'personal', 'unpaid', 'other'] as const;

export const INCIDENT_CATEGORIES = [
  'injury',
  'behaviour',
  'medication',
  'property',
  'abuse_or_neglect',
  'other',
] as const;
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export const INCIDENT_STATUSES = ['submitted', 'under_review', 'closed'] as const;
export const INCIDENT_ENTRY_KINDS = ['review_started', 'follow_up', 'closed'] as const;

/** The kinds of incident that a provider must notify to the NDIS Commission. */
export const REPORTABLE_CATEGORIES = [
  'death',
  'serious_injury',
  'abuse_or_neglect',
  'unlawful_contact_or_assault',
  'sexual_misconduct',
  'unauthorised_restrictive_practice',
] as const;
export type ReportableCategory = (typeof REPORTABLE_CATEGORIES)[number];

/** `immediate` is due in 24 hours and `five_day` in 5 business days. */
export const NOTIFICATION_KINDS = ['immediate', 'five_day'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const PHOTO_PARENT_TYPES = ['note', 'incident', 'client'] as const;

export const ALERT_LINK_TYPES = [
  'shift',
  'leave',
  'timesheet',
  'incident',
  'user',
  'none',
] as const;
export type AlertLinkType = (typeof ALERT_LINK_TYPES)[number];

export const ALERT_KINDS = [
  'shift_assigned',
  'shift_changed',
  'shift_unassigned',
  'shift_cancelled',
  'shift_released',
  'shift_available',
  'shift_reminder',
  'request_approved',
  'request_rejected',
  'leave_approved',
  'leave_rejected',
  'leave_cancelled',
  'timesheet_sent_back',
  'timesheet_reminder',
  'record_flagged',
  'clock_correction_requested',
  'incident_reported',
  'incident_deadline',
  'credential_expiring',
  'broadcast',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Why a payroll export lists a timesheet whose period has already been exported. */
export const PAYROLL_MARKS = ['late', 'changed'] as const;
export type PayrollMark = (typeof PAYROLL_MARKS)[number];

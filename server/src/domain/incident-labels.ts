import type {
  INCIDENT_ENTRY_KINDS,
  INCIDENT_STATUSES,
  NotificationKind,
  ReportableCategory,
} from './enums.ts';
import type { IncidentCategory, IncidentSeverity } from './incident.ts';

export const INCIDENT_CATEGORY_LABELS: Record<IncidentCategory, string> = {
  injury: 'Injury',
  behaviour: 'Behaviour',
  medication: 'Medication',
  property: 'Property',
  abuse_or_neglect: 'Abuse or neglect',
  other: 'Other',
};

export const INCIDENT_SEVERITY_LABELS: Record<IncidentSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const INCIDENT_STATUS_LABELS: Record<(typeof INCIDENT_STATUSES)[number], string> = {
  submitted: 'Submitted',
  under_review: 'Under review',
  closed: 'Closed',
};

export const INCIDENT_ENTRY_LABELS: Record<(typeof INCIDENT_ENTRY_KINDS)[number], string> = {
  review_started: 'Review started',
  follow_up: 'Follow-up',
  closed: 'Closed',
};

export const REPORTABLE_CATEGORY_LABELS: Record<ReportableCategory, string> = {
  death: 'Death',
  serious_injury: 'Serious injury',
  abuse_or_neglect: 'Abuse or neglect',
  unlawful_contact_or_assault: 'Unlawful contact or assault',
  sexual_misconduct: 'Sexual misconduct',
  unauthorised_restrictive_practice: 'Unauthorised restrictive practice',
};

export const NOTIFICATION_LABELS: Record<NotificationKind, string> = {
  immediate: '24-hour notification',
  five_day: '5-day notification',
};

import type { OrganizationContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { UserRow } from '../database/schema/users.ts';
import type { AlertKind, AlertLinkType } from '../domain/enums.ts';
import { insertAlert } from '../repositories/alerts.ts';
import { listActiveUsers, listUsersById } from '../repositories/users.ts';
import { enqueueEmail } from './email-queue.ts';

export interface AlertContent {
  kind: AlertKind;
  /** Also the subject of the email, so it must hold no client name or health detail. */
  title: string;
  /** Shown only in the app. Build it with `formatAlertBody`. */
  body: string;
  link?: { type: AlertLinkType; id: string };
  /** A user gets at most one alert with this key. */
  deduplicationKey?: string;
  /** Emails the recipients whatever their settings. */
  isUrgent?: boolean;
}

const ROSTER_CHANGE_KINDS: AlertKind[] = [
  'shift_assigned',
  'shift_changed',
  'shift_unassigned',
  'shift_cancelled',
  'request_approved',
];

/** Joins the non-blank `parts`, without a final full stop, because the app appends the alert's age. */
export function formatAlertBody(...parts: (string | null | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join(' · ')
    .replace(/(?<!\.)\.$/, '');
}

function deliverAlert(
  context: OrganizationContext,
  recipient: UserRow,
  content: AlertContent,
): void {
  const { database, clock, organization } = context;
  const isNew = insertAlert(database, organization.id, {
    id: createId(),
    userId: recipient.id,
    kind: content.kind,
    title: content.title,
    body: content.body,
    linkType: content.link?.type ?? 'none',
    linkId: content.link?.id ?? null,
    deduplicationKey: content.deduplicationKey ?? null,
    readAt: null,
    createdAt: clock.now(),
  });
  const isEmailRequested =
    recipient.emailRosterChanges && ROSTER_CHANGE_KINDS.includes(content.kind);
  if (isNew && (content.isUrgent || isEmailRequested)) {
    enqueueEmail(context, {
      to: recipient.email,
      subject: content.title,
      isUrgent: content.isUrgent,
      text: `${content.title}.\n\nOpen Alongside to see the details.\n\n${organization.name}`,
    });
  }
}

/** Alerts those of `userIds` who are active. Call it inside the transaction of the change. */
export function alertUsers(
  context: OrganizationContext,
  userIds: string[],
  content: AlertContent,
): void {
  for (const user of listUsersById(context.database, context.organization.id, userIds)) {
    if (user.active) deliverAlert(context, user, content);
  }
}

export function alertCoordinators(context: OrganizationContext, content: AlertContent): void {
  for (const user of listActiveUsers(context.database, context.organization.id, 'coordinator')) {
    deliverAlert(context, user, content);
  }
}

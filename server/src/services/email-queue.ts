import type { Email } from '../adapters/mailer.ts';
import type { OrganizationContext } from '../context.ts';
import { insertQueuedEmail } from '../repositories/queued-emails.ts';

/** Stores an email for the sending job. It must hold no client name or health detail. */
export function enqueueEmail(
  { database, clock, organization }: OrganizationContext,
  { to, subject, text, isUrgent = false }: Email & { isUrgent?: boolean },
): void {
  const now = clock.now();
  insertQueuedEmail(database, organization.id, {
    recipient: to,
    subject,
    body: text,
    isUrgent,
    attemptCount: 0,
    nextAttemptAt: now,
    createdAt: now,
  });
}

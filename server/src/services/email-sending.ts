import type { AppContext } from '../context.ts';
import type { QueuedEmailRow } from '../database/schema/queued-emails.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../domain/instant.ts';
import {
  deleteQueuedEmail,
  listDueEmails,
  updateQueuedEmail,
} from '../repositories/queued-emails.ts';

const BATCH_SIZE = 50;
const INITIAL_RETRY_DELAY_MS = MINUTE_MS / 2;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** A rejection can be temporary (greylisting, a full mailbox), so it is retried for this long. */
const REJECTED_EMAIL_LIFETIME_MS = 3 * DAY_MS;

/** Nodemailer's codes for a reachable SMTP server that refuses one recipient or one message. */
const REJECTION_CODES: unknown[] = ['EENVELOPE', 'EMESSAGE'];

function isRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && REJECTION_CODES.includes(error.code);
}

function recordFailure(
  { database, clock, logger }: AppContext,
  email: QueuedEmailRow,
  error: unknown,
): void {
  const now = clock.now();
  const attemptCount = email.attemptCount + 1;
  const logFields = { error, emailId: email.id, orgId: email.orgId, attemptCount };
  if (isRejection(error) && now >= addMilliseconds(email.createdAt, REJECTED_EMAIL_LIFETIME_MS)) {
    deleteQueuedEmail(database, email.id);
    logger.error(logFields, 'undeliverable email discarded');
    return;
  }
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** email.attemptCount, MAX_RETRY_DELAY_MS);
  updateQueuedEmail(database, email.id, {
    attemptCount,
    nextAttemptAt: addMilliseconds(now, delayMs),
  });
  logger.warn(logFields, 'queued email failed');
}

/** Sends one batch of due emails. An SMTP outage of any length delays an email and never discards it. */
export async function sendQueuedEmails(context: AppContext): Promise<void> {
  const { database, clock, mailer } = context;
  for (const email of listDueEmails(database, clock.now(), BATCH_SIZE)) {
    try {
      await mailer.sendEmail({ to: email.recipient, subject: email.subject, text: email.body });
      deleteQueuedEmail(database, email.id);
    } catch (error) {
      recordFailure(context, email, error);
      // During an outage each remaining email would wait for the same timeout.
      if (!isRejection(error)) return;
    }
  }
}

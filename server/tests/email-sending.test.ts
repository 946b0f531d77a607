import { describe, expect, it, vi } from 'vitest';
import { queuedEmails } from '../src/database/schema/queued-emails.ts';
import { enqueueEmail } from '../src/services/email-queue.ts';
import { sendQueuedEmails } from '../src/services/email-sending.ts';
import { setUpProvider } from './support/factories.ts';

const OUTAGE_ERROR = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ESOCKET' });
const REJECTION_ERROR = Object.assign(new Error('550 first@example.org unknown'), {
  code: 'EENVELOPE',
});

/** Queues one email for first@example.org at 8:50 am on 11 January. */
async function setUpQueue() {
  const { server, organization } = await setUpProvider();
  const enqueueEmailTo = (to: string, isUrgent = false) =>
    enqueueEmail(
      { ...server.context, organization, caller: null },
      { to, subject: 'Hello', text: 'Hello', isUrgent },
    );
  const runJobAt = (now: string) => {
    server.setTime(now);
    return sendQueuedEmails(server.context);
  };
  enqueueEmailTo('first@example.org');
  return {
    server,
    enqueueEmailTo,
    runJobAt,
    sendEmail: vi.spyOn(server.context.mailer, 'sendEmail'),
  };
}

describe('sendQueuedEmails', () => {
  it('sends an email once', async () => {
    const { server, runJobAt } = await setUpQueue();

    await runJobAt('2027-01-11T08:50+11:00');
    await runJobAt('2027-01-11T09:50+11:00');

    expect(server.sentEmails).toHaveLength(1);
  });

  it('sends an urgent email before an older one', async () => {
    const { server, enqueueEmailTo, runJobAt } = await setUpQueue();
    enqueueEmailTo('urgent@example.org', true);

    await runJobAt('2027-01-11T08:50+11:00');

    expect(server.sentEmails).toMatchObject([
      { to: 'urgent@example.org' },
      { to: 'first@example.org' },
    ]);
  });

  it('doubles the retry delay after each failure', async () => {
    const { server, runJobAt, sendEmail } = await setUpQueue();
    sendEmail.mockRejectedValue(OUTAGE_ERROR);

    await runJobAt('2027-01-11T08:50:00+11:00');
    await runJobAt('2027-01-11T08:50:29+11:00');
    await runJobAt('2027-01-11T08:50:30+11:00');

    expect(server.database.select().from(queuedEmails).all()).toMatchObject([
      { attemptCount: 2, nextAttemptAt: '2027-01-10T21:51:30.000Z' },
    ]);
  });

  it('sends an email after an outage of a week', async () => {
    const { server, runJobAt, sendEmail } = await setUpQueue();
    sendEmail.mockRejectedValueOnce(OUTAGE_ERROR);

    await runJobAt('2027-01-18T08:50+11:00');
    await runJobAt('2027-01-18T08:51+11:00');

    expect(server.sentEmails).toMatchObject([{ to: 'first@example.org' }]);
  });

  it('continues past a rejected address', async () => {
    const { server, enqueueEmailTo, runJobAt, sendEmail } = await setUpQueue();
    enqueueEmailTo('second@example.org');
    sendEmail.mockRejectedValueOnce(REJECTION_ERROR);

    await runJobAt('2027-01-11T08:50+11:00');

    expect(server.sentEmails).toMatchObject([{ to: 'second@example.org' }]);
  });

  it('discards an email that is still rejected after 3 days', async () => {
    const { server, runJobAt, sendEmail } = await setUpQueue();
    sendEmail.mockRejectedValue(REJECTION_ERROR);

    await runJobAt('2027-01-14T08:50+11:00');

    expect(server.database.select().from(queuedEmails).all()).toEqual([]);
  });

  it('logs a failure without the address', async () => {
    const { server, runJobAt, sendEmail } = await setUpQueue();
    sendEmail.mockRejectedValue(REJECTION_ERROR);

    await runJobAt('2027-01-11T08:50+11:00');

    expect(server.logLines).toEqual([expect.not.stringContaining('first@example.org')]);
  });
});

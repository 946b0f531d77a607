import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { sendIncidentDeadlineAlerts } from '../src/services/reportable-incidents.ts';
import { setUpIncident } from './support/incident-setup.ts';

const AWARE_AT = '2027-01-11T08:45:00+11:00';

async function setUpReview() {
  const { server, organization, coordinator, incidentPath } = await setUpIncident();
  const post = (action: string, body: object) =>
    coordinator.api.post(`${incidentPath}/${action}`, body);
  return {
    markReportable: (overrides: object = {}) =>
      post('reportable', { category: 'serious_injury', awareAt: AWARE_AT, ...overrides }),
    clearReportable: () => post('reportable/clear', { reason: 'Wrong incident.' }),
    recordNotification: (kind: string, overrides: object = {}) =>
      post('notifications', {
        kind,
        notifiedAt: '2027-01-11T08:48:00+11:00',
        reference: 'RI-1',
        ...overrides,
      }),
    closeIncident: () => post('review', { status: 'closed', comment: 'Resolved.' }),
    /** Returns the title of every alert so far. */
    runJobAt(instant: string) {
      server.setTime(instant);
      sendIncidentDeadlineAlerts({ ...server.context, organization, caller: null });
      return server.database
        .select()
        .from(alerts)
        .orderBy(alerts.id)
        .all()
        .map(({ title }) => title);
    },
  };
}

describe('marking an incident as reportable', () => {
  it('sets the due times', async () => {
    const { markReportable } = await setUpReview();

    expect((await markReportable()).body.reportable).toMatchObject({
      nextNotificationDueAt: '2027-01-11T21:45:00.000Z',
      notifications: [
        { kind: 'immediate', dueAt: '2027-01-11T21:45:00.000Z', notifiedAt: null },
        { kind: 'five_day', dueAt: '2027-01-17T21:45:00.000Z', notifiedAt: null },
      ],
    });
  });

  it('rejects an awareness time in the future', async () => {
    const { markReportable } = await setUpReview();

    await markReportable({ awareAt: '2027-01-11T10:00:00+11:00' }).expect(400);
  });

  it('requires causedHarm for a restrictive practice', async () => {
    const { markReportable } = await setUpReview();

    const response = await markReportable({ category: 'unauthorised_restrictive_practice' });

    expect(response.body.fieldErrors).toEqual({ causedHarm: 'Say whether it caused harm.' });
  });

  it('reopens a closed incident', async () => {
    const { markReportable, closeIncident } = await setUpReview();
    await closeIncident().expect(200);

    expect((await markReportable()).body.status).toBe('under_review');
  });

  it('recalculates only outstanding notifications on a correction', async () => {
    const { markReportable, recordNotification } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');

    const response = await markReportable({ awareAt: '2027-01-11T08:35:00+11:00' });

    expect(response.body.reportable.notifications).toMatchObject([
      { dueAt: '2027-01-11T21:45:00.000Z', reference: 'RI-1' },
      { dueAt: '2027-01-17T21:35:00.000Z', reference: null },
    ]);
  });

  it('can be reversed so that the incident closes', async () => {
    const { markReportable, clearReportable, closeIncident } = await setUpReview();
    await markReportable();
    await clearReportable().expect(200);

    await closeIncident().expect(200);
  });

  it('cannot be reversed after a notification', async () => {
    const { markReportable, recordNotification, clearReportable } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');

    await clearReportable().expect(422);
  });
});

describe('recording a notification', () => {
  it('moves the next due time to the follow-up', async () => {
    const { markReportable, recordNotification } = await setUpReview();
    await markReportable();

    const response = await recordNotification('immediate');

    expect(response.body.reportable.nextNotificationDueAt).toBe('2027-01-17T21:45:00.000Z');
  });

  it('never overwrites a recorded one', async () => {
    const { markReportable, recordNotification } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');

    await recordNotification('immediate', { reference: 'RI-2' }).expect(409);
  });

  it.each([
    ['a blank reference', { reference: ' ' }],
    ['a time before awareness', { notifiedAt: '2027-01-11T08:44:00+11:00' }],
    ['a time in the future', { notifiedAt: '2027-01-11T10:00:00+11:00' }],
  ])('rejects %s', async (_label, overrides) => {
    const { markReportable, recordNotification } = await setUpReview();
    await markReportable();

    await recordNotification('immediate', overrides).expect(400);
  });

  it('is refused for an incident that is not reportable', async () => {
    const { recordNotification } = await setUpReview();

    await recordNotification('immediate').expect(422);
  });
});

describe('closing a reportable incident', () => {
  it('is refused while the follow-up is outstanding', async () => {
    const { markReportable, recordNotification, closeIncident } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');

    expect((await closeIncident()).body.code).toBe('notification_outstanding');
  });

  it('succeeds once every notification is recorded', async () => {
    const { markReportable, recordNotification, closeIncident } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');
    await recordNotification('five_day');

    await closeIncident().expect(200);
  });
});

describe('sendIncidentDeadlineAlerts', () => {
  it.each([
    ['2027-01-12T04:44+11:00', []],
    ['2027-01-12T04:45+11:00', ['An NDIS Commission notification is due soon']],
    ['2027-01-12T08:45+11:00', ['An NDIS Commission notification is due now']],
  ])('at %s, for a due time of 8:45 am, sends %j', async (now, expectedTitles) => {
    const { markReportable, runJobAt } = await setUpReview();
    await markReportable();

    expect(runJobAt(now)).toEqual(expectedTitles);
  });

  it('sends one warning and one due alert for each notification', async () => {
    const { markReportable, runJobAt } = await setUpReview();
    await markReportable();
    for (const time of ['12T05:00', '12T06:00', '12T09:00', '17T09:00', '18T09:00']) {
      runJobAt(`2027-01-${time}+11:00`);
    }

    expect(runJobAt('2027-01-19T09:00+11:00')).toHaveLength(4);
  });

  it('sends nothing for a recorded notification', async () => {
    const { markReportable, recordNotification, runJobAt } = await setUpReview();
    await markReportable();
    await recordNotification('immediate');

    expect(runJobAt('2027-01-12T09:00+11:00')).toEqual([]);
  });
});

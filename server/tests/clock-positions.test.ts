import { describe, expect, it } from 'vitest';
import { clients } from '../src/database/schema/clients.ts';
import { setUpShiftToClock } from './support/clock-setup.ts';

const NO_POSITION = { lat: null, lng: null, accuracyM: null };

const POSITIONS_THAT_NEED_A_REASON: [string, object, string][] = [
  ['301 m away', { lat: -33.86609 }, 'outside_radius'],
  ['2 km away', { lat: -33.8508 }, 'outside_radius'],
  ['with an accuracy of 101 m', { accuracyM: 101 }, 'low_accuracy'],
  ['with a null accuracy', { accuracyM: null }, 'low_accuracy'],
  ['with an accuracy of 0', { accuracyM: 0 }, 'low_accuracy'],
  ['with a negative accuracy', { accuracyM: -1 }, 'low_accuracy'],
  ['with no position', NO_POSITION, 'no_location'],
  ['with only a latitude', { lng: undefined }, 'no_location'],
];

describe('the position of a clock event', () => {
  it.each([
    ['50 m away', { lat: -33.86835 }],
    ['299 m away', { lat: -33.86611 }],
    ['with an accuracy of 100 m', { accuracyM: 100 }],
  ])('needs no reason %s', async (_title, position) => {
    const { sendClockEvent } = await setUpShiftToClock();

    expect((await sendClockEvent(position)).body.flags).toEqual([]);
  });

  it.each(POSITIONS_THAT_NEED_A_REASON)('needs a reason %s', async (_title, position) => {
    const { sendClockEvent } = await setUpShiftToClock();

    const response = await sendClockEvent(position);

    expect(response.body.fieldErrors).toEqual({
      outsideReason: "Say why you're clocking in from here.",
    });
  });

  it.each(POSITIONS_THAT_NEED_A_REASON)('is flagged %s', async (_title, position, flag) => {
    const { sendClockEvent } = await setUpShiftToClock();

    const response = await sendClockEvent({ ...position, outsideReason: 'At the pool' });

    expect(response.body).toMatchObject({ flags: [flag], outsideReason: 'At the pool' });
  });

  it('does not accept a blank reason', async () => {
    const { sendClockEvent } = await setUpShiftToClock();

    await sendClockEvent({ ...NO_POSITION, outsideReason: ' \n\u00a0' }).expect(400);
  });

  it('needs a reason at clock-out too', async () => {
    const { sendClockEvent, clockOutAt } = await setUpShiftToClock();
    await sendClockEvent();

    await clockOutAt('2027-01-11T13:00:00+11:00', { lat: -33.8508 }).expect(400);
  });

  it("stores null coordinates, not the clock-in's, for a clock-out with no position", async () => {
    const { sendClockEvent, clockOutAt } = await setUpShiftToClock();
    await sendClockEvent();

    const response = await clockOutAt('2027-01-11T13:00:00+11:00', {
      ...NO_POSITION,
      outsideReason: 'Location is off',
    });

    expect(response.body).toMatchObject({ lat: null, lng: null, distanceM: null });
  });

  it("uses the organization's radius", async () => {
    const { sendClockEvent } = await setUpShiftToClock({ clockRadiusM: 2500 });

    await sendClockEvent({ lat: -33.8508 }).expect(201);
  });

  it('checks neither distance nor accuracy for a client without coordinates', async () => {
    const { server, sendClockEvent } = await setUpShiftToClock();
    server.database.update(clients).set({ lat: null, lng: null }).run();

    const response = await sendClockEvent({ lat: -37.8, accuracyM: 900 });

    expect(response.body).toMatchObject({ distanceM: null, flags: [] });
  });

  it('flags a mock location', async () => {
    const { sendClockEvent } = await setUpShiftToClock();

    expect((await sendClockEvent({ isMockLocation: true })).body.flags).toEqual(['mock_location']);
  });

  it('ignores a distanceM in the request', async () => {
    const { sendClockEvent } = await setUpShiftToClock();

    const response = await sendClockEvent({ lat: -33.86835, distanceM: 0 });

    expect(response.body.distanceM).toBeCloseTo(50, 0);
  });

  it('refuses a latitude over 90', async () => {
    const { sendClockEvent } = await setUpShiftToClock();

    expect((await sendClockEvent({ lat: 151.2 })).body.fieldErrors).toEqual({
      lat: 'The most allowed is 90.',
    });
  });
});

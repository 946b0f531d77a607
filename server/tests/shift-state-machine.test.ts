import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftRequests } from '../src/database/schema/shift-requests.ts';
import { shifts, type ShiftRow } from '../src/database/schema/shifts.ts';
import { SHIFT_STATUSES } from '../src/domain/enums.ts';
import { addMinutes } from '../src/domain/instant.ts';
import { buildClockBody, createProvider } from './support/factories.ts';
import { createTestServer, type TestServer } from './support/test-server.ts';

const START_TIME = '2027-01-10T21:50:00.000Z';
const SEED = 20270111;
const TIMEOUT_MS = 60_000;

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['createOpen', 'createAssigned', 'assign', 'unassign', 'move', 'cancel'] as const),
    ...(['request', 'withdraw', 'approve', 'reject', 'release', 'clockIn', 'clockOut'] as const),
  ),
  recordIndex: fc.nat(20),
  ignoresStatus: fc.constantFrom(false, false, true),
  workerIndex: fc.nat(2),
  // Few distinct times, so that overlaps and back-to-back shifts are frequent.
  startHour: fc.nat(6),
  durationHours: fc.integer({ min: 1, max: 3 }),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

const TARGET_STATUSES: Partial<Record<Action['type'], string[]>> = {
  request: ['open', 'requested'],
  withdraw: ['pending'],
  approve: ['pending'],
  reject: ['pending'],
  release: ['assigned'],
  clockIn: ['assigned'],
  clockOut: ['in_progress'],
};

/** Mostly selects a record in a status that the action accepts, so that runs reach late statuses. */
function selectTarget<Row extends { status: string }>(rows: Row[], action: Action) {
  const matches = rows.filter(({ status }) => TARGET_STATUSES[action.type]?.includes(status));
  return selectItem(
    action.ignoresStatus || matches.length === 0 ? rows : matches,
    action.recordIndex,
  );
}

/** A new organization with three workers and three open shifts, two of which overlap. */
function createScenario(server: TestServer) {
  server.setTime(START_TIME);
  const provider = createProvider(server);
  const { database } = server;
  const orgId = provider.organization.id;
  for (const startHour of [1, 2, 4]) {
    provider.createShift({ ...getTimes({ startHour, durationHours: 2 }), workerId: null });
  }
  return {
    ...provider,
    server,
    workers: [provider.worker, provider.createUser(), provider.createUser()],
    listShifts: () =>
      database.select().from(shifts).where(eq(shifts.orgId, orgId)).orderBy(shifts.id).all(),
    listRequests: () =>
      database
        .select()
        .from(shiftRequests)
        .where(eq(shiftRequests.orgId, orgId))
        .orderBy(shiftRequests.id)
        .all(),
  };
}
type Scenario = ReturnType<typeof createScenario>;
type Worker = Scenario['worker'];

function getTimes({ startHour, durationHours }: Pick<Action, 'startHour' | 'durationHours'>) {
  const start = addMinutes(START_TIME, startHour * 60);
  return { start, end: addMinutes(start, durationHours * 60) };
}

/** Advances the server's clock to the event if it is earlier, as time never runs backwards. */
function sendClockEvent({ server }: Scenario, worker: Worker, shift: ShiftRow, kind: 'in' | 'out') {
  const deviceAt = kind === 'in' ? shift.start : addMinutes(shift.clockInAt ?? shift.start, 30);
  if (deviceAt > server.context.clock.now()) server.setTime(deviceAt);
  return worker.api.post(`/shifts/${shift.id}/clock`, buildClockBody({ kind, deviceAt }));
}

function sendAction(scenario: Scenario, action: Action) {
  const { coordinator, client, workers } = scenario;
  const shift = selectTarget(scenario.listShifts(), action) as ShiftRow;
  const request = selectTarget(scenario.listRequests(), action);
  const worker = selectItem(workers, action.workerIndex) as Worker;
  const getOwner = (workerId?: string | null) =>
    workers.find(({ id }) => id === workerId) ?? worker;
  const shiftUrl = `/shifts/${shift.id}`;
  const requestUrl = `/requests/${request?.id}`;
  const { version } = shift;
  const newShift = { clientId: client.id, ...getTimes(action) };

  const senders = {
    createOpen: () => coordinator.api.post('/shifts', newShift),
    createAssigned: () => coordinator.api.post('/shifts', { ...newShift, workerId: worker.id }),
    assign: () => coordinator.api.patch(shiftUrl, { version, workerId: worker.id }),
    unassign: () => coordinator.api.patch(shiftUrl, { version, workerId: null }),
    move: () => coordinator.api.patch(shiftUrl, { version, ...getTimes(action) }),
    cancel: () => coordinator.api.post(`${shiftUrl}/cancel`, { version, reason: 'Not needed.' }),
    request: () => worker.api.post(`${shiftUrl}/requests`, {}),
    withdraw: () => getOwner(request?.workerId).api.post(`${requestUrl}/withdraw`),
    approve: () => coordinator.api.post(`${requestUrl}/review`, { decision: 'approved' }),
    reject: () => coordinator.api.post(`${requestUrl}/review`, { decision: 'rejected' }),
    release: () => getOwner(shift.workerId).api.post(`${shiftUrl}/release`, { reason: 'Flu.' }),
    clockIn: () => sendClockEvent(scenario, getOwner(shift.workerId), shift, 'in'),
    clockOut: () => sendClockEvent(scenario, getOwner(shift.workerId), shift, 'out'),
  };
  return senders[action.type]();
}

function assertNoDoubleBooking(scenario: Scenario) {
  const heldShifts = scenario
    .listShifts()
    .filter(({ workerId, status }) => workerId && status !== 'cancelled');
  const overlapping = heldShifts.filter((first) =>
    heldShifts.some(
      (second) =>
        first.id !== second.id &&
        first.workerId === second.workerId &&
        first.start < second.end &&
        second.start < first.end,
    ),
  );
  expect(overlapping).toEqual([]);
}

/** A pending request on a filled shift could be approved, which would give it a second worker. */
function assertRequestsMatchStatus(scenario: Scenario) {
  const pending = scenario.listRequests().filter(({ status }) => status === 'pending');
  const requested = scenario.listShifts().filter(({ status }) => status === 'requested');
  expect(new Set(pending.map(({ shiftId }) => shiftId))).toEqual(
    new Set(requested.map(({ id }) => id)),
  );
}

function assertLegalTransitions(scenario: Scenario, previousShifts: ShiftRow[]) {
  const currentShifts = scenario.listShifts();
  for (const previous of previousShifts) {
    const current = currentShifts.find(({ id }) => id === previous.id);
    if (previous.clockInAt) expect(current?.workerId).toBe(previous.workerId);
    if (['completed', 'cancelled'].includes(previous.status))
      expect(current?.status).toBe(previous.status);
    if (current?.version === previous.version) expect(current).toEqual(previous);
  }
}

/** No status is a dead end: every shift that is not cancelled can still be worked to its end. */
async function completeShift(scenario: Scenario, shift: ShiftRow) {
  let worker = scenario.workers.find(({ id }) => id === shift.workerId);
  if (shift.status === 'cancelled' && !shift.clockInAt) return;
  if (!worker) {
    worker = scenario.createUser();
    const body = { version: shift.version, workerId: worker.id };
    await scenario.coordinator.api.patch(`/shifts/${shift.id}`, body).expect(200);
  }
  if (!shift.clockInAt) await sendClockEvent(scenario, worker, shift, 'in').expect(201);
  if (!shift.clockOutAt) await sendClockEvent(scenario, worker, shift, 'out').expect(201);
}

describe('shift state machine', () => {
  it(
    'keeps its invariants under random actions by several users',
    { timeout: TIMEOUT_MS },
    async () => {
      const server = await createTestServer();
      const reachedStatuses = new Set<string>();
      const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 50, size: 'max' });

      await fc.assert(
        fc.asyncProperty(actionsArbitrary, async (actions) => {
          const scenario = createScenario(server);
          for (const action of actions) {
            const previousShifts = scenario.listShifts();
            const response = await sendAction(scenario, action);

            expect(response.status).toBeLessThan(500);
            assertNoDoubleBooking(scenario);
            assertRequestsMatchStatus(scenario);
            assertLegalTransitions(scenario, previousShifts);
            for (const { status } of previousShifts) reachedStatuses.add(status);
          }
          for (const shift of scenario.listShifts()) await completeShift(scenario, shift);
          const unfinished = scenario
            .listShifts()
            .filter(({ status }) => status !== 'completed' && status !== 'cancelled');
          expect(unfinished).toEqual([]);
        }),
        { seed: SEED, numRuns: 20 },
      );

      expect(reachedStatuses).toEqual(new Set(SHIFT_STATUSES));
    },
  );
});

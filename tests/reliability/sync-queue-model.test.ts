import { addMinutes } from '@domain/instant';
import fc from 'fast-check';
import { cancelAppTimers } from '../support/app-timers';
import { NETWORK_FAULTS, type NetworkFault } from '../support/network-faults';
import { createProvider } from '../support/provider';
import { server } from '../support/render-app';
import { getMarker, runSequence, type Step, type WriteKind } from './sync-queue-model';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEQUENCE_SEED ?? 20270111);
const TIMEOUT_MS = SEQUENCE_COUNT * 3_000;

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .constantFrom<WriteKind>(
        'note',
        'note',
        'overlongNote',
        'incident',
        'nextShiftRecord',
        'nextShiftRecord',
      )
      .map((kind): Step => ({ type: 'write', kind })),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('fault' as const),
      fault: fc.constantFrom(...(Object.keys(NETWORK_FAULTS) as NetworkFault[])),
      requestCount: fc.integer({ min: 1, max: 4 }),
    }),
  },
  { weight: 2, arbitrary: fc.boolean().map((isOnline): Step => ({ type: 'setOnline', isOnline })) },
  {
    weight: 2,
    arbitrary: fc.nat(8).map((afterStepCount): Step => ({ type: 'kill', afterStepCount })),
  },
  { weight: 1, arbitrary: fc.constant<Step>({ type: 'switchUser' }) },
  { weight: 3, arbitrary: fc.constant<Step>({ type: 'flush' }) },
);

function assertNothingLost({
  outcomes,
  arrivalMarkers,
  serverErrorMarkers,
}: Awaited<ReturnType<typeof runSequence>>) {
  for (const { confirmedWrites, queuedItems, serverMarkers } of outcomes) {
    const confirmedMarkers = confirmedWrites.map(({ body }) => getMarker(body));
    const isRefusable = (marker: string) => marker.startsWith('overlongNote');
    const failedMarkers = queuedItems.map((item) =>
      item.status === 'failed' && 'body' in item ? getMarker(item.body) : 'not failed',
    );

    // Every valid write is on the server, and no record is there twice.
    expect(serverMarkers).toEqual(
      expect.arrayContaining(confirmedMarkers.filter((marker) => !isRefusable(marker))),
    );
    expect(serverMarkers).toHaveLength(new Set(serverMarkers).size);
    // Every refused write is still in the queue with its content, and nothing is left pending.
    expect(failedMarkers).toEqual(expect.arrayContaining(confirmedMarkers.filter(isRefusable)));
    expect(failedMarkers).not.toContain('not failed');
    // Writes arrive in order. One that met three 5xx replies, and its dependants, may be overtaken.
    const isOvertakable = confirmedMarkers.some(
      (marker) => serverErrorMarkers.filter((other) => other === marker).length >= 3,
    );
    const arrivalOrder = arrivalMarkers.filter((marker) => confirmedMarkers.includes(marker));
    if (!isOvertakable)
      expect(arrivalOrder).toEqual(
        confirmedMarkers.filter((marker) => arrivalOrder.includes(marker)),
      );
  }
}

it(
  'delivers every confirmed write exactly once and in order, or keeps it as failed',
  async () => {
    const { worker, createUser, createShift } = await createProvider(server);
    const secondWorker = await createUser();
    let shiftStart = '2020-01-01T00:00:00.000Z';

    async function createModelUser(account: typeof worker) {
      shiftStart = addMinutes(shiftStart, 60);
      return {
        account,
        shift: await createShift({
          workerId: account.id,
          start: shiftStart,
          end: addMinutes(shiftStart, 60),
        }),
      };
    }

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 20, size: 'max' }),
      async (steps) => {
        const result = await runSequence(steps, [
          await createModelUser(worker),
          await createModelUser(secondWorker),
        ]);
        cancelAppTimers();
        assertNothingLost(result);
      },
    );
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, endOnFailure: true });
  },
  TIMEOUT_MS,
);

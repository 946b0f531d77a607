import { addMinutes } from '@domain/instant';
import type { Shift, ShiftDetail } from '@/api/generated';
import type { RecordWrite } from '@/lib/sync/queue-types';
import { startAppProcess } from '../support/app-process';
import { NETWORK_FAULTS, type NetworkFault } from '../support/network-faults';
import { CLIENT_COORDINATES, createAccountSession, type Account } from '../support/provider';
import { createPhone, server } from '../support/render-app';

export type WriteKind = 'note' | 'overlongNote' | 'incident' | 'nextShiftRecord';

export type Step =
  | { type: 'write'; kind: WriteKind }
  | { type: 'fault'; fault: NetworkFault; requestCount: number }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'kill'; afterStepCount: number }
  | { type: 'switchUser' }
  | { type: 'flush' };

export interface ModelUser {
  account: Account;
  shift: Shift;
}

/** Identifies one write in a request body, in the queue and in the server's records. */
export function getMarker(body: {
  body?: string;
  description?: string;
  summary?: string;
  kind?: string;
  deviceAt?: string;
}) {
  return body.body ?? body.description ?? body.summary ?? `clock-${body.kind} ${body.deviceAt}`;
}

function buildWrite(
  kind: WriteKind,
  shift: Shift,
  confirmedWrites: RecordWrite[],
  marker: string,
): RecordWrite {
  const shiftId = shift.id;
  if (kind === 'incident') {
    const body = {
      occurredAt: shift.start,
      location: 'Kitchen',
      category: 'other',
      severity: 'low',
      description: marker,
      actionTaken: 'None',
    } as const;
    return { type: 'incident', shiftId, body };
  }
  const shiftRecords: RecordWrite[] = [
    {
      type: 'clock',
      shiftId,
      body: { kind: 'in', deviceAt: shift.start, ...CLIENT_COORDINATES, accuracyM: 10 },
    },
    {
      type: 'clock',
      shiftId,
      body: {
        kind: 'out',
        deviceAt: addMinutes(shift.start, 30),
        ...CLIENT_COORDINATES,
        accuracyM: 10,
      },
    },
    {
      type: 'report',
      shiftId,
      body: {
        shiftId,
        status: 'submitted',
        mood: 3,
        medicationGiven: false,
        summary: `report ${shiftId}`,
      },
    },
  ];
  const nextShiftRecord =
    shiftRecords[
      confirmedWrites.filter(({ type }) => type === 'clock' || type === 'report').length
    ];
  if (kind === 'nextShiftRecord' && nextShiftRecord) return nextShiftRecord;
  return {
    type: 'note',
    shiftId,
    body: { shiftId, body: kind === 'overlongNote' ? marker.padEnd(2001, '.') : marker },
  };
}

async function listServerMarkers({ account, shift }: ModelUser) {
  const detail: ShiftDetail = await account.api.get(`/shifts/${shift.id}`);
  const newestIncidents: { id: string; occurredAt: string }[] = (
    await account.api.get('/incidents?limit=20')
  ).items;
  const incidents = await Promise.all(
    newestIncidents
      .filter(({ occurredAt }) => occurredAt === shift.start)
      .map(({ id }) => account.api.get(`/incidents/${id}`)),
  );
  return [
    ...detail.shiftNotes,
    ...detail.clockEvents,
    ...(detail.report ? [detail.report] : []),
    ...incidents,
  ].map(getMarker);
}

/** Runs `steps` on one phone shared by `users`, then lets each user sync on a sound network. */
export async function runSequence(steps: Step[], users: [ModelUser, ModelUser]) {
  const phone = createPhone();
  const confirmedWrites = new Map(users.map((user) => [user, [] as RecordWrite[]]));
  const acceptedMarkers: string[] = [];
  const serverErrorMarkers: string[] = [];
  const unconfirmedMarkers: string[] = [];
  let faults: NetworkFault[] = [];
  let [user] = users;
  let app = await startAppProcess(phone);

  phone.network.setInterceptor((request, send) => {
    const marker = getMarker(JSON.parse(request.data ?? '{}'));
    const sendAndRecord = async () => {
      const response = await send();
      if (request.method === 'post' && response.status < 300) acceptedMarkers.push(marker);
      return response;
    };
    const fault = faults.shift();
    if (fault === 'serverError') serverErrorMarkers.push(marker);
    return fault ? NETWORK_FAULTS[fault](request, sendAndRecord) : sendAndRecord();
  });

  /** Restarts a killed app and signs `user` in, until the app is ready for their next action. */
  async function ensureSession() {
    while (
      app.isKilled() ||
      !app.httpClient.hasToken() ||
      app.store.getState().session.user?.id !== user.account.id
    ) {
      if (app.isKilled()) app = await startAppProcess(phone);
      else if (app.httpClient.hasToken())
        await Promise.race([app.sessionManager.signOut(), app.killed]);
      // A session that is still closing has no token but is still on screen.
      else if (app.store.getState().session.user) await new Promise(setImmediate);
      else
        await Promise.race([
          app.sessionManager.signIn(
            (await createAccountSession(server, user.account.email)).session,
          ),
          app.killed,
        ]);
    }
  }

  for (const [index, step] of steps.entries()) {
    await ensureSession();
    if (step.type === 'write') {
      const write = buildWrite(
        step.kind,
        user.shift,
        confirmedWrites.get(user)!,
        `${step.kind} ${index}`,
      );
      const confirmation = app.enqueueWrite({ write, subject: 'Jack W.' }).then(
        () => 'confirmed',
        () => 'refused',
      );
      if ((await Promise.race([confirmation, app.killed])) === 'confirmed')
        confirmedWrites.get(user)!.push(write);
      else unconfirmedMarkers.push(getMarker(write.body));
    }
    if (step.type === 'fault') faults.push(...Array(step.requestCount).fill(step.fault));
    if (step.type === 'setOnline') phone.network.setOnline(step.isOnline);
    if (step.type === 'kill') app.killAfterSteps(step.afterStepCount);
    if (step.type === 'switchUser') user = user === users[0] ? users[1] : users[0];
    if (step.type === 'flush') await Promise.race([app.flushSyncQueue(), app.killed]);
  }

  app.killAfterSteps(-1);
  faults = [];
  phone.network.setOnline(true);
  const outcomes = [];
  for (user of users) {
    await ensureSession();
    await app.flushSyncQueue();
    // A token that a sign-out revoked just before a kill costs one more sign-in.
    await ensureSession();
    await app.flushSyncQueue();
    outcomes.push({
      confirmedWrites: confirmedWrites.get(user)!,
      queuedItems: app.getQueueState().items,
      serverMarkers: await listServerMarkers(user),
    });
  }
  // A write that was stored just before a kill keeps that position when the user repeats it.
  const arrivalMarkers = [...new Set(acceptedMarkers)].filter(
    (marker) => !unconfirmedMarkers.includes(marker),
  );
  return { outcomes, arrivalMarkers, serverErrorMarkers };
}

import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { FakeDeviceServices } from '@/dev/fakes';
import type { KeyValueStorage } from '@/lib/device/device-services';
import { createAppRuntime } from '@/lib/session/app-runtime';
import type { EnqueueRequest } from '@/lib/sync/queue-types';
import { server } from './render-app';

/**
 * One run of the app's real runtime, without its screens. A kill takes effect just before or just
 * after a storage or network operation, and no later operation starts or finishes.
 */
export function createAppProcess(phone: FakeDeviceServices) {
  let remainingStepCount = Infinity;
  let reportKill = () => {};
  const killed = new Promise<'killed'>((resolve) => (reportKill = () => resolve('killed')));

  async function takeStep() {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) return;
    reportKill();
    await new Promise(() => {});
  }

  function makeKillable<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      await takeStep();
      return operation(...args).finally(takeStep);
    };
  }

  const { keyValueStorage, tokenStorage, network } = phone;
  const runtime = createAppRuntime(
    {
      ...phone,
      keyValueStorage: {
        getItem: makeKillable<Parameters<KeyValueStorage['getItem']>, string | null>((key) =>
          keyValueStorage.getItem(key),
        ),
        setItem: makeKillable((key: string, value: string) => keyValueStorage.setItem(key, value)),
        removeItem: makeKillable(keyValueStorage.removeItem),
      },
      tokenStorage: {
        readToken: makeKillable(tokenStorage.readToken),
        writeToken: makeKillable(tokenStorage.writeToken),
        deleteToken: makeKillable(tokenStorage.deleteToken),
      },
      network: {
        ...network,
        httpAdapter: makeKillable<[InternalAxiosRequestConfig], AxiosResponse>(network.httpAdapter),
      },
    },
    server.baseUrl,
  );

  return {
    ...runtime,
    killed,
    isKilled: () => remainingStepCount < 0,
    killAfterSteps(stepCount: number) {
      remainingStepCount = Math.min(remainingStepCount, stepCount);
    },
    getQueueState: () => runtime.store.getState().sync,
    enqueueWrite: (request: EnqueueRequest) =>
      runtime.sessionManager.getSyncQueue().enqueueWrite(request),
    flushSyncQueue: () => runtime.sessionManager.getSyncQueue().flushSyncQueue(),
  };
}

/** Starts the runtime from what `phone` has stored. */
export async function startAppProcess(phone: FakeDeviceServices) {
  const app = createAppProcess(phone);
  await app.sessionManager.restoreSession();
  return app;
}

export function buildNoteRequest(
  shiftId: string,
  body: string,
  photoFileNames?: string[],
): EnqueueRequest {
  return {
    write: { type: 'note', shiftId, body: { shiftId, body } },
    subject: 'Jack W. · Mon 11 Jan',
    photoFileNames,
  };
}

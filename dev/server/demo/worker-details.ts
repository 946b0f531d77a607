import { END_OF_DAY } from '../../../server/src/domain/availability.ts';
import { CREDENTIAL_TYPES, type CredentialType } from '../../../server/src/domain/credentials.ts';
import { saveAvailability } from '../../../server/src/services/availability.ts';
import { saveCredential } from '../../../server/src/services/credentials.ts';
import { WORKERS, type WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';

const NUMBER_PREFIXES: Record<CredentialType, string> = {
  worker_screening: 'NW',
  first_aid: 'FA',
  cpr: 'CPR',
  working_with_children: 'WWC',
  driver_licence: 'DL',
};

/** Days until expiry. Every other credential is valid for at least four months. */
const EXPIRING_CREDENTIALS: Partial<Record<WorkerKey, Partial<Record<CredentialType, number>>>> = {
  mia: { cpr: 41 },
  arjun: { first_aid: 12 },
  isabel: { worker_screening: 55 },
  ruby: { driver_licence: -6 },
};

// None of these overlaps the worker's regular shifts.
const UNAVAILABLE_TIMES: [
  worker: WorkerKey,
  weekdays: number[],
  startTime: string,
  endTime: string,
][] = [
  ['mia', [2], '09:00', '13:00'],
  ['leila', [5], '12:00', '15:00'],
  ['tom', [6, 7], '00:00', END_OF_DAY],
  ['hannah', [1, 2, 3, 4, 5], '17:00', END_OF_DAY],
  ['noah', [1, 2, 3, 4], '08:00', '16:00'],
];

export function seedCredentials({
  organization,
  users,
  createContext,
  getDate,
}: DemoProvider): void {
  const context = createContext('grace', organization.createdAt);
  (Object.keys(WORKERS) as WorkerKey[]).forEach((worker, workerIndex) => {
    CREDENTIAL_TYPES.forEach((type, typeIndex) => {
      const dayOffset =
        EXPIRING_CREDENTIALS[worker]?.[type] ?? 130 + workerIndex * 17 + typeIndex * 43;
      saveCredential(
        context,
        { workerId: users[worker].id, type },
        {
          number: `${NUMBER_PREFIXES[type]}${4_120_355 + workerIndex * 7919 + typeIndex * 613}`,
          expiryDate: getDate(dayOffset),
        },
      );
    });
  });
}

export function seedAvailability({ organization, users, createContext }: DemoProvider): void {
  for (const [worker, weekdays, startTime, endTime] of UNAVAILABLE_TIMES) {
    saveAvailability(createContext(worker, organization.createdAt), users[worker].id, {
      periods: weekdays.map((weekday) => ({ weekday, startTime, endTime })),
    });
  }
}

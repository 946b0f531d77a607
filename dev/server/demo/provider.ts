import type { AppContext, RequestContext } from '../../../server/src/context.ts';
import { createId } from '../../../server/src/database/columns.ts';
import type { ClientRow } from '../../../server/src/database/schema/clients.ts';
import type { OrganizationRow } from '../../../server/src/database/schema/organizations.ts';
import type { UserRow } from '../../../server/src/database/schema/users.ts';
import { addMinutes, type Instant } from '../../../server/src/domain/instant.ts';
import { addDays, type LocalDate } from '../../../server/src/domain/local-date.ts';
import { toInstant, toLocalDate, type LocalTime } from '../../../server/src/domain/time-zone.ts';
import { insertClient } from '../../../server/src/repositories/clients.ts';
import { insertOrganization } from '../../../server/src/repositories/organizations.ts';
import { insertUser } from '../../../server/src/repositories/users.ts';
import { CLIENTS, type ClientKey } from './clients.ts';
import { COORDINATORS, getDemoEmail, WORKERS, type UserKey } from './people.ts';

export const TIME_ZONE = 'Australia/Sydney';
const ORGANIZATION_AGE_DAYS = 180;

export interface DemoProvider {
  context: AppContext;
  now: Instant;
  organization: OrganizationRow;
  users: Record<UserKey, UserRow>;
  clients: Record<ClientKey, ClientRow>;
  /** The local date `dayOffset` days from today. */
  getDate(dayOffset: number): LocalDate;
  getInstant(dayOffset: number, time: LocalTime): Instant;
  getHoursAgo(hourCount: number): Instant;
  /** The context of a request by `user` at the time `at`, for calling a service. */
  createContext(user: UserKey, at: Instant): RequestContext;
}

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value, key: string, index: number) => Result,
): Record<Key, Result> {
  return Object.fromEntries(
    Object.entries<Value>(record).map(([key, value], index) => [key, transform(value, key, index)]),
  ) as Record<Key, Result>;
}

/** Inserts the main demo organization with its users and clients. */
export function seedProvider(context: AppContext): DemoProvider {
  const { database, clock } = context;
  const now = clock.now();
  const today = toLocalDate(now, TIME_ZONE);
  const getDate = (dayOffset: number): LocalDate => addDays(today, dayOffset);
  const getInstant = (dayOffset: number, time: LocalTime): Instant =>
    toInstant({ date: getDate(dayOffset), time }, TIME_ZONE);
  const createdAt = getInstant(-ORGANIZATION_AGE_DAYS, '09:00');

  const organization = insertOrganization(database, {
    id: createId(),
    name: 'Harbour Community Care',
    timeZone: TIME_ZONE,
    onCallPhone: '0491 579 760',
    createdAt,
  });
  const users = mapValues({ ...COORDINATORS, ...WORKERS }, (person, key, index) =>
    insertUser(database, organization.id, {
      ...person,
      id: createId(),
      email: getDemoEmail(key),
      role: key in COORDINATORS ? 'coordinator' : 'worker',
      payrollId: `HCC${101 + index}`,
      createdAt,
    }),
  );
  const clients = mapValues(CLIENTS, (profile, _key, index) =>
    insertClient(database, organization.id, {
      ...profile,
      id: createId(),
      ndisNumber: String(430_000_101 + index),
      createdAt,
    }),
  );

  return {
    context,
    now,
    organization,
    users,
    clients,
    getDate,
    getInstant,
    getHoursAgo: (hourCount) => addMinutes(now, -hourCount * 60),
    createContext: (user, at) => ({
      ...context,
      clock: { now: () => at },
      organization,
      caller: users[user],
      sessionTokenHash: '',
    }),
  };
}

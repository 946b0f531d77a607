import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { PhotoStorage } from './adapters/photo-storage.ts';
import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { OrganizationRow } from './database/schema/organizations.ts';
import type { UserRow } from './database/schema/users.ts';

export interface DatabaseContext {
  database: Database;
  clock: Clock;
}

/** Everything that `createApp` depends on. */
export interface AppContext extends DatabaseContext {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  photoStorage: PhotoStorage;
}

export type Caller = Pick<UserRow, 'id' | 'name' | 'role'>;
export type OrganizationSettings = Pick<
  OrganizationRow,
  'id' | 'name' | 'timeZone' | 'clockRadiusM'
>;

/** Work inside one organization. `caller` is null for a job or an operator command. */
export interface OrganizationContext extends DatabaseContext {
  organization: OrganizationSettings;
  caller: Caller | null;
}

/** A request with a valid session. */
export interface RequestContext extends AppContext, OrganizationContext {
  caller: Caller;
  sessionTokenHash: string;
}

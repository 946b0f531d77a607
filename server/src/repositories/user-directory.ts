import { and, eq, gt, lte, min, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { credentials } from '../database/schema/credentials.ts';
import { shifts } from '../database/schema/shifts.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import type { Role } from '../domain/enums.ts';
import type { Instant } from '../domain/instant.ts';
import type { LocalDate } from '../domain/local-date.ts';
import { normalizeSearchText } from '../domain/text.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { User } from '../schemas/users.ts';
import { defineKeyset } from './keyset.ts';
import { getEarliestOverlappingStart } from './roster.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';

export interface UserListing extends Omit<User, 'credentialStatus'> {
  firstExpiryDate: LocalDate | null;
}

export interface UserFilter {
  search?: string;
  role?: Role;
  active?: boolean;
  /** Keeps users with a credential whose `expiryDate` is on or before this date. */
  expiryUntil?: LocalDate;
}

const byName = defineKeyset(users.searchName, users.id, 'asc');

function selectFirstExpiryDate(database: Database): SQL<LocalDate | null> {
  const subquery = database
    .select({ expiryDate: min(credentials.expiryDate) })
    .from(credentials)
    .where(eq(credentials.workerId, users.id));
  return sql`${subquery}`;
}

function selectUserListings(database: Database) {
  return database
    .select({
      id: users.id,
      orgId: users.orgId,
      name: users.name,
      email: users.email,
      role: users.role,
      phone: users.phone,
      payrollId: users.payrollId,
      active: users.active,
      firstExpiryDate: selectFirstExpiryDate(database),
    })
    .from(users);
}

function matchSearch(search: string): SQL | undefined {
  const searchText = normalizeSearchText(search);
  return or(
    sql`instr(${users.searchName}, ${searchText})`,
    sql`instr(${users.email}, ${searchText})`,
  );
}

export function findUserListing(
  database: Database,
  orgId: string,
  userId: string,
): UserListing | undefined {
  return selectUserListings(database)
    .where(and(eq(users.orgId, orgId), eq(users.id, userId)))
    .get();
}

/** Returns up to `limit + 1` users, by name. */
export function listUserListings(
  database: Database,
  orgId: string,
  { search, role, active, expiryUntil }: UserFilter,
  { cursor, limit }: PageRequest,
): UserListing[] {
  return selectUserListings(database)
    .where(
      and(
        eq(users.orgId, orgId),
        search ? matchSearch(search) : undefined,
        role ? eq(users.role, role) : undefined,
        active === undefined ? undefined : eq(users.active, active),
        expiryUntil ? lte(selectFirstExpiryDate(database), expiryUntil) : undefined,
        byName.isAfter(cursor),
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(limit + 1)
    .all();
}

export function findUserByEmail(
  database: Database,
  orgId: string,
  email: string,
): UserRow | undefined {
  return database
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.email, email)))
    .get();
}

export function updateUserRow(
  database: Database,
  orgId: string,
  userId: string,
  changes: Partial<UserRow>,
): void {
  const searchName = changes.name && normalizeSearchText(changes.name);
  database
    .update(users)
    .set({ ...changes, searchName })
    .where(and(eq(users.orgId, orgId), eq(users.id, userId)))
    .run();
}

/** Lists the worker's first `limit` assigned or in-progress shifts that end after `now`. */
export function listUpcomingShiftListings(
  database: Database,
  orgId: string,
  { workerId, now, limit }: { workerId: string; now: Instant; limit: number },
): ShiftListing[] {
  return selectShiftListings(database)
    .where(
      and(
        eq(shifts.orgId, orgId),
        eq(shifts.workerId, workerId),
        gt(shifts.start, getEarliestOverlappingStart(now)),
        gt(shifts.end, now),
        ne(shifts.status, 'cancelled'),
        ne(shifts.status, 'completed'),
      ),
    )
    .orderBy(shifts.start, shifts.id)
    .limit(limit)
    .all({ viewerId: workerId });
}

import type { OrganizationContext, RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { UserRow } from '../database/schema/users.ts';
import { CREDENTIAL_EXPIRING_DAYS, getCredentialStatus } from '../domain/credentials.ts';
import type { Role } from '../domain/enums.ts';
import { addDays, type LocalDate } from '../domain/local-date.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { validateUser } from '../domain/user.ts';
import { assertValidFields, BusinessRuleError, requireRecord, ValidationError } from '../errors.ts';
import { requireUser } from '../policies/records.ts';
import { toShift } from '../policies/shifts.ts';
import { listCurrentAssignments } from '../repositories/assignment-listings.ts';
import { deleteUserSessions } from '../repositories/sessions.ts';
import {
  findUserByEmail,
  findUserListing,
  listUpcomingShiftListings,
  listUserListings,
  updateUserRow,
  type UserListing,
} from '../repositories/user-directory.ts';
import { insertUser, listActiveUsers } from '../repositories/users.ts';
import type { EmptyResponse } from '../schemas/fields.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import type {
  CreateUserBody,
  ListUsersQuery,
  UpdateUserBody,
  User,
  UserDetail,
} from '../schemas/users.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { enqueueEmail } from './email-queue.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { removeWorkerFromRoster } from './worker-removal.ts';

const UPCOMING_SHIFT_COUNT = 10;

/** Call it inside the transaction that adds or invites `user`. */
export function enqueueInvitation(
  context: OrganizationContext,
  user: Pick<UserRow, 'name' | 'email' | 'role'>,
): void {
  const organizationName = context.organization.name;
  const roleName = user.role === 'coordinator' ? 'coordinator' : 'support worker';
  enqueueEmail(context, {
    to: user.email,
    subject: `${organizationName} has added you to Alongside`,
    text: [
      `Hi ${user.name},`,
      `${organizationName} has added you to Alongside as a ${roleName}.`,
      `Open the Alongside app on your phone and sign in with ${user.email}. We'll email you a code each time you sign in, so there's no password to remember.`,
      "If you don't have the app yet, ask your coordinator where to get it.",
    ].join('\n\n'),
  });
}

function getToday({ clock, organization }: RequestContext): LocalDate {
  return toLocalDate(clock.now(), organization.timeZone);
}

function toUser({ firstExpiryDate, ...user }: UserListing, today: LocalDate): User {
  return {
    ...user,
    credentialStatus: firstExpiryDate ? getCredentialStatus(firstExpiryDate, today) : null,
  };
}

function readUser(context: RequestContext, userId: string): User {
  const listing = findUserListing(context.database, context.organization.id, userId);
  return toUser(requireRecord(listing), getToday(context));
}

export function getUser(context: RequestContext, userId: string): UserDetail {
  const { database, clock, organization, caller } = context;
  const now = clock.now();
  const shiftFilter = { workerId: userId, now, limit: UPCOMING_SHIFT_COUNT };
  return {
    ...readUser(context, userId),
    assignments: listCurrentAssignments(database, organization.id, { workerId: userId }),
    upcomingShifts: listUpcomingShiftListings(database, organization.id, shiftFilter).map(
      (listing) => toShift(listing, caller, now),
    ),
  };
}

export function listUsers(context: RequestContext, query: ListUsersQuery): Page<User> {
  const { search, role, active, expiring } = query;
  const today = getToday(context);
  const expiryUntil = expiring ? addDays(today, CREDENTIAL_EXPIRING_DAYS) : undefined;
  const filter = { search, role, active, expiryUntil };
  const users = listUserListings(context.database, context.organization.id, filter, query).map(
    (listing) => toUser(listing, today),
  );
  return toPage(users, query.limit, (user) => normalizeSearchText(user.name));
}

function assertEmailAvailable({ database, organization }: RequestContext, email: string): void {
  const user = findUserByEmail(database, organization.id, email);
  if (!user) return;
  throw new ValidationError({
    email: user.active
      ? `${user.name} already uses this email address.`
      : `${user.name} has this email address and is deactivated. Reactivate them instead.`,
  });
}

/** Stores a valid user whose email is available. Call it inside a transaction. */
export function storeUser(
  context: RequestContext,
  fields: Omit<CreateUserBody, 'clientTempId'>,
): UserRow {
  const { database, clock, organization } = context;
  const user = insertUser(database, organization.id, {
    ...fields,
    id: createId(),
    createdAt: clock.now(),
  });
  recordAuditEvent(context, { action: 'user.created', entityId: user.id, newValues: fields });
  return user;
}

export function createUser(
  context: RequestContext,
  { clientTempId, ...fields }: CreateUserBody,
): CreateResult<User> {
  return createOnce(context, 'createUser', clientTempId, () => {
    assertValidFields(validateUser(fields));
    assertEmailAvailable(context, fields.email);
    const user = storeUser(context, fields);
    enqueueInvitation(context, user);
    return readUser(context, user.id);
  });
}

export function resendInvitation(context: RequestContext, userId: string): EmptyResponse {
  return runInTransaction(context.database, () => {
    const user = requireUser(context, userId);
    if (!user.active)
      throw new BusinessRuleError('user_inactive', `Reactivate ${user.name} first.`);
    enqueueInvitation(context, user);
    recordAuditEvent(context, { action: 'user.invited', entityId: userId });
    return {};
  });
}

function losesActiveRole(user: UserRow, updatedUser: UserRow, role: Role): boolean {
  return user.active && user.role === role && !(updatedUser.active && updatedUser.role === role);
}

function assertAnotherCoordinatorExists({ database, organization }: RequestContext): void {
  if (listActiveUsers(database, organization.id, 'coordinator').length > 1) return;
  throw new BusinessRuleError(
    'last_coordinator',
    'Your organisation needs at least one active coordinator. Add another one first.',
  );
}

export function updateUser(context: RequestContext, userId: string, body: UpdateUserBody): User {
  const { database, organization, sessionTokenHash } = context;
  return runInTransaction(database, () => {
    const user = requireUser(context, userId);
    const { oldValues, newValues } = diffValues(user, body);
    if (Object.keys(newValues).length === 0) return readUser(context, userId);

    const updatedUser = { ...user, ...newValues };
    assertValidFields(validateUser(updatedUser));
    if (newValues.email) assertEmailAvailable(context, newValues.email);
    if (losesActiveRole(user, updatedUser, 'coordinator')) assertAnotherCoordinatorExists(context);

    updateUserRow(database, organization.id, userId, newValues);
    recordAuditEvent(context, { action: 'user.updated', entityId: userId, oldValues, newValues });
    if (newValues.email) {
      // Whoever controls the old address must lose the access that it gave.
      updateUserRow(database, organization.id, userId, { authIssuer: null, authSubject: null });
      deleteUserSessions(database, userId, sessionTokenHash);
    }
    if (!updatedUser.active) deleteUserSessions(database, userId);
    if (losesActiveRole(user, updatedUser, 'worker')) removeWorkerFromRoster(context, userId);
    return readUser(context, userId);
  });
}

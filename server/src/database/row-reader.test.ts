import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { openDatabase } from './connection.ts';
import { prepareRowReader } from './row-reader.ts';
import { organizations } from './schema/organizations.ts';
import { users } from './schema/users.ts';

function openDatabaseWithUser() {
  const database = openDatabase(':memory:');
  const common = { name: 'Harbour', createdAt: '2027-01-01T00:00:00.000Z' };
  const organizationRows = ['a', 'b'].map((id) => ({ ...common, id, timeZone: 'UTC' }));
  const user = { id: 'sam', orgId: 'a', searchName: 'sam', email: 'sam@example.org' };
  database.insert(organizations).values(organizationRows).run();
  database
    .insert(users)
    .values({ ...common, ...user, role: 'worker' })
    .run();
  return database;
}

it('decodes columns by their type and keeps null', () => {
  const query = openDatabaseWithUser()
    .select({ active: users.active, phone: users.phone, nameLength: sql`length(${users.name})` })
    .from(users);

  expect(prepareRowReader(query).all({})).toEqual([{ active: true, phone: null, nameLength: 7 }]);
});

it('returns null for a nested object whose left join has no match', () => {
  const query = openDatabaseWithUser()
    .select({ user: { id: users.id, phone: users.phone }, orgId: organizations.id })
    .from(organizations)
    .leftJoin(users, eq(users.orgId, organizations.id))
    .orderBy(organizations.id);

  expect(prepareRowReader(query).all({})).toEqual([
    { user: { id: 'sam', phone: null }, orgId: 'a' },
    { user: null, orgId: 'b' },
  ]);
});

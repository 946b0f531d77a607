import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { withDatabase } from '../src/commands/command.ts';
import { createOrganizationCommand } from '../src/commands/create-organization.ts';
import { listAccountsByEmail } from '../src/repositories/sessions.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';

function runCommand(dataDirectory: string, overrides: Record<string, string | undefined> = {}) {
  const options = {
    name: 'Harbour Community Care',
    'time-zone': 'Australia/Sydney',
    'coordinator-name': 'Grace Nguyen',
    'coordinator-email': ' Grace@Example.org',
    ...overrides,
  };
  const args = Object.entries(options).flatMap(([name, value]) =>
    value === undefined ? [] : [`--${name}`, value],
  );
  return createOrganizationCommand.run(args, dataDirectory);
}

describe('create-organization', () => {
  it('creates the organization with its first coordinator', async () => {
    const dataDirectory = createTemporaryDirectory();

    await runCommand(dataDirectory);

    const accounts = await withDatabase(dataDirectory, ({ database }) =>
      listAccountsByEmail(database, 'grace@example.org'),
    );
    expect(accounts).toMatchObject([
      {
        user: { name: 'Grace Nguyen', role: 'coordinator' },
        organization: {
          name: 'Harbour Community Care',
          timeZone: 'Australia/Sydney',
          clockRadiusM: 300,
        },
      },
    ]);
  });

  it.each([
    ['name', undefined, '--name: is required'],
    ['coordinator-name', ' ', '--coordinator-name: is required'],
    ['time-zone', 'Sydney', '--time-zone: Enter an IANA time zone, such as Australia/Sydney.'],
    ['time-zone', 'EST', '--time-zone: Enter an IANA time zone, such as Australia/Sydney.'],
    ['time-zone', '+10:00', '--time-zone: Enter an IANA time zone, such as Australia/Sydney.'],
    ['coordinator-email', 'grace', '--coordinator-email: Enter a valid email address.'],
    ['zone', 'Australia/Sydney', "Unknown option '--zone'"],
  ])('refuses --%s %j', async (name, value, expected) => {
    await expect(runCommand(createTemporaryDirectory(), { [name]: value })).rejects.toThrow(
      expected,
    );
  });

  it('writes nothing when an option is invalid', async () => {
    const dataDirectory = createTemporaryDirectory();

    await expect(runCommand(dataDirectory, { name: '' })).rejects.toThrow();

    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});

import { afterEach, describe, expect, it, vi } from 'vitest';
import { configureSsoCommand } from '../src/commands/configure-sso.ts';
import { auditEvents } from '../src/database/schema/audit-events.ts';
import { ssoConnections } from '../src/database/schema/sso.ts';
import { createProvider } from './support/factories.ts';
import { createTestServer } from './support/test-server.ts';

afterEach(() => vi.unstubAllEnvs());

async function setUpCommand() {
  vi.stubEnv('SSO_CLIENT_SECRET', 'secret-1');
  const server = await createTestServer({ isDatabaseOnDisk: true });
  const { organization } = createProvider(server);
  function runCommand(overrides: Record<string, string> = {}) {
    const options = {
      'organization-id': organization.id,
      issuer: 'https://login.harbour.example',
      'email-domain': 'Harbour.example',
      'client-id': 'alongside',
      ...overrides,
    };
    const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    return configureSsoCommand.run(args, server.context.config.dataDirectory);
  }
  return { server, runCommand };
}

describe('configure-sso', () => {
  it("replaces the organization's connection", async () => {
    const { server, runCommand } = await setUpCommand();
    await runCommand();

    await runCommand({ 'client-id': 'second' });

    expect(server.database.select().from(ssoConnections).all()).toMatchObject([
      { emailDomain: 'harbour.example', clientId: 'second', clientSecret: 'secret-1' },
    ]);
  });

  it('keeps the secret out of the audit log', async () => {
    const { server, runCommand } = await setUpCommand();

    await runCommand();

    expect(JSON.stringify(server.database.select().from(auditEvents).all())).not.toContain(
      'secret-1',
    );
  });

  it.each([
    [{ issuer: 'http://login.harbour.example' }, '--issuer: must be an https:// URL'],
    [{ 'email-domain': 'sam@harbour.example' }, '--email-domain: must be a domain'],
    [{ 'organization-id': 'unknown' }, 'Organization "unknown" does not exist'],
  ])('rejects %j', async (overrides, expectedMessage) => {
    const { runCommand } = await setUpCommand();

    await expect(runCommand(overrides)).rejects.toThrow(expectedMessage);
  });

  it('rejects a blank secret', async () => {
    const { runCommand } = await setUpCommand();
    vi.stubEnv('SSO_CLIENT_SECRET', ' ');

    await expect(runCommand()).rejects.toThrow('The client secret is required');
  });

  it("rejects another organization's email domain", async () => {
    const { server, runCommand } = await setUpCommand();
    await runCommand();

    const result = runCommand({ 'organization-id': createProvider(server).organization.id });

    await expect(result).rejects.toThrow('Email domain "harbour.example" is configured for');
  });
});

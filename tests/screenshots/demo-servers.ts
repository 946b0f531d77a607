import {
  createApiCaller,
  startDevServer,
  type DevServer,
  type ServerConnection,
} from '../support/dev-server';
import { DEMO_TIME, findRecordIds, type RecordIds } from './demo-records';
import { writeLongText } from './long-text';

export interface Demo<Server = ServerConnection> {
  server: Server;
  recordIds: RecordIds;
}

/** Playwright's worker processes inherit the environment that the global setup leaves. */
function getVariableName(hasLongText: boolean): string {
  return hasLongText ? 'SHARED_LONG_TEXT_DEMO' : 'SHARED_DEMO';
}

export async function startDemo(hasLongText: boolean): Promise<Demo<DevServer>> {
  const server = await startDevServer({ hasDemoData: true, env: { START_TIME: DEMO_TIME } });
  try {
    const recordIds = await findRecordIds(server);
    if (hasLongText) await writeLongText(server, recordIds);
    return { server, recordIds };
  } catch (error) {
    await server.stop();
    throw error;
  }
}

async function startSharedDemo(hasLongText: boolean): Promise<DevServer> {
  const { server, recordIds } = await startDemo(hasLongText);
  process.env[getVariableName(hasLongText)] = JSON.stringify({
    baseUrl: server.baseUrl,
    recordIds,
  });
  return server;
}

export function connectToSharedDemo(hasLongText: boolean): Demo {
  const variableName = getVariableName(hasLongText);
  const value = process.env[variableName];
  if (!value) throw new Error(`${variableName} is not set, so the global setup did not run`);
  const { baseUrl, recordIds } = JSON.parse(value);
  return { server: { baseUrl, anonymous: createApiCaller(baseUrl) }, recordIds };
}

/** The global setup. Seeding takes seconds, so all workers share these servers. Returns the teardown. */
export default async function startSharedDemos(): Promise<() => Promise<unknown>> {
  const servers = await Promise.all([startSharedDemo(false), startSharedDemo(true)]);
  return () => Promise.all(servers.map((server) => server.stop()));
}

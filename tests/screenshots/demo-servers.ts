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

function serializeDemo({ server, recordIds }: Demo): string {
  return JSON.stringify({ baseUrl: server.baseUrl, recordIds });
}

export function connectToSharedDemo(hasLongText: boolean): Demo {
  const value = hasLongText ? process.env.SHARED_LONG_TEXT_DEMO : process.env.SHARED_DEMO;
  if (!value) throw new Error(`The global setup started no demo with hasLongText=${hasLongText}`);
  const { baseUrl, recordIds } = JSON.parse(value);
  return { server: { baseUrl, anonymous: createApiCaller(baseUrl) }, recordIds };
}

/** The global setup. Seeding takes seconds, so all workers share these servers. Returns the teardown. */
export default async function startSharedDemos(): Promise<() => Promise<unknown>> {
  const [demo, longTextDemo] = await Promise.all([startDemo(false), startDemo(true)]);
  // Playwright's worker processes inherit these variables.
  process.env.SHARED_DEMO = serializeDemo(demo);
  process.env.SHARED_LONG_TEXT_DEMO = serializeDemo(longTextDemo);
  return () => Promise.all([demo.server.stop(), longTextDemo.server.stop()]);
}

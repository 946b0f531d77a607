import { expect, it, onTestFinished } from 'vitest';
import { generateDataSet } from '../bench/data-set/generate.ts';
import { encodeRequest, sendRequest } from '../bench/http-client.ts';
import { PUBLIC_URL, startIdentityProvider } from '../bench/identity-provider.ts';
import { listOperationsWithoutScenario, scenarios } from '../bench/scenarios/index.ts';
import { openTarget } from '../bench/target.ts';
import { systemClock } from '../src/adapters/clock.ts';
import { listUnboundedSteps, recordStatements } from './support/query-plans.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';
import { createTestServer } from './support/test-server.ts';

const TINY_SIZE = { workerCount: 10, clientCount: 16, historyDays: 45 };

/** The searches by organization alone that do not read its history, as `scenario: index`. */
const BOUNDED_SEARCHES = [
  // The index gives the order and every entry matches, so the search stops after one page.
  'listShiftRequests decided: shift_requests_decided',
  'listIncidents all: incidents_organization',
  'listIncidents open: incidents_open',
  'listPayrollExports: payroll_exports_organization',
  // Stops at the first row, which shows that the organization has a shift.
  'getCoordinatorHome: shifts_status',
  // The partial index holds only the shifts in progress.
  'getCoordinatorHome: shifts_clocked_in',
  // Finding late timesheets needs every exported period; a year adds about 26.
  'getPayPeriodSummary: payroll_exports_organization',
  'exportPayroll fortnight: payroll_exports_organization',
];

async function startServerWithDataSet() {
  const dataDirectory = createTemporaryDirectory();
  generateDataSet(dataDirectory, TINY_SIZE);
  const server = await createTestServer({ isDatabaseOnDisk: true, dataDirectory });
  // The data set and the scenarios follow the system clock.
  server.context.clock = systemClock;
  server.context.config.publicUrl = PUBLIC_URL;
  const target = openTarget(dataDirectory, Number(new URL(server.baseUrl).port), 'plans');
  onTestFinished(() => void target.database.$client.close());
  onTestFinished(await startIdentityProvider([target]));
  return { server, target };
}

it('has a benchmark scenario for every operation', () => {
  expect(listOperationsWithoutScenario()).toEqual([]);
});

it.each([
  ['a table scan', "select * from notes where body = ''", 'SCAN notes'],
  [
    'a search by organization alone',
    "select * from payroll_exports where org_id = '' and hours = 1",
    'SEARCH payroll_exports USING INDEX payroll_exports_organization (org_id=?)',
  ],
])('reports %s as unbounded', async (_description, sql, expectedStep) => {
  const { database } = await createTestServer();

  expect(listUnboundedSteps(database.$client, { sql, parameters: [] })).toEqual([expectedStep]);
});

it("serves every scenario without scanning a growing table or an organization's history", async () => {
  const { server, target } = await startServerWithDataSet();
  const statements = recordStatements(server.database.$client);
  const unboundedSteps = new Set<string>();

  for (const { name, operationId, prepare } of scenarios) {
    const request = await encodeRequest(operationId, await prepare(target));
    statements.length = 0;
    await sendRequest(target.port, request);
    for (const statement of statements) {
      for (const step of listUnboundedSteps(target.database.$client, statement)) {
        const indexName = /INDEX (\w+) \(org_id=\?\)/.exec(step)?.[1];
        if (!BOUNDED_SEARCHES.includes(`${name}: ${indexName}`)) {
          unboundedSteps.add(`${name}: ${step}`);
        }
      }
    }
  }

  expect([...unboundedSteps]).toEqual([]);
});

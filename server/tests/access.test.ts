import { describe, expect, it } from 'vitest';
import { users } from '../src/database/schema/users.ts';
import { createProvider } from './support/factories.ts';
import {
  getOperation,
  OPERATION_ROWS,
  OPERATIONS,
  sendIsolatedRequest,
  type OperationRow,
} from './support/operations.ts';
import { createProviderRecords, PRIVATE_TEXT, type RecordIds } from './support/provider-records.ts';
import { createTestServer } from './support/test-server.ts';

const PROTECTED_ROWS = OPERATION_ROWS.filter(({ access }) => access !== 'public');
const WORKER_ROWS = PROTECTED_ROWS.filter(({ access }) => access !== 'coordinator');

/** The records whose ids a row puts into its request. */
function listRecordNames({ buildRequest }: OperationRow) {
  const names = new Set<keyof RecordIds>();
  buildRequest(
    new Proxy({} as RecordIds, {
      get: (_target, name: keyof RecordIds) => names.add(name) && name,
    }),
  );
  return [...names];
}

const hasRecordId = (row: OperationRow) => listRecordNames(row).length > 0;

async function setUpRecords() {
  const server = await createTestServer();
  const provider = await createProviderRecords(server);

  /** Sends each row's request, and lists those whose response is not as expected. */
  async function listFailures(
    rows: OperationRow[],
    getToken: (row: OperationRow) => string | undefined,
    isExpected: (response: { status: number; text?: string }) => boolean,
    ids = provider.ids,
  ) {
    const failures = [];
    for (const row of rows) {
      const response = await sendIsolatedRequest(
        server,
        getToken(row),
        row.operationId,
        row.buildRequest(ids),
      );
      if (!isExpected(response))
        failures.push(
          `${row.operationId} answered ${response.status} ${response.text?.slice(0, 200)}`,
        );
    }
    return failures;
  }
  return {
    server,
    ...provider,
    listFailures,
    getOwnToken: (row: OperationRow) => provider[row.actor].token,
  };
}

const isUnauthenticated = ({ status }: { status: number }) => status === 401;
const isNotPermitted = ({ status, text }: { status: number; text?: string }) =>
  status === 403 && text === '{"code":"not_permitted","message":"not permitted"}';

describe('the access table', () => {
  it('has a row for every operation in openapi.json', () => {
    const coveredIds = OPERATION_ROWS.map(({ operationId }) => operationId);

    expect(
      OPERATIONS.map(({ operationId }) => operationId).filter((id) => !coveredIds.includes(id)),
    ).toEqual([]);
  });

  it('fills every id field of every operation', () => {
    const unfilledFields = [
      ...new Set(PROTECTED_ROWS.map(({ operationId }) => operationId)),
    ].flatMap((operationId) => {
      const requests = JSON.stringify(
        PROTECTED_ROWS.filter((row) => row.operationId === operationId).map((row) =>
          row.buildRequest(new Proxy({} as RecordIds, { get: () => 'id' })),
        ),
      );
      return Object.values(getOperation(operationId).fields)
        .flatMap(Object.keys)
        .filter(
          (name) =>
            /^ids?$|Ids?$/.test(name) &&
            !['clientTempId', 'payrollId'].includes(name) &&
            !requests.includes(`"${name}"`),
        )
        .map((name) => `${operationId}.${name}`);
    });

    expect(unfilledFields).toEqual([]);
  });

  it('holds only requests that succeed for their authorized sender', async () => {
    const { listFailures, getOwnToken } = await setUpRecords();

    expect(await listFailures(PROTECTED_ROWS, getOwnToken, ({ status }) => status < 300)).toEqual(
      [],
    );
  });
});

describe('every protected operation', () => {
  it('answers 401 without a token', async () => {
    const { listFailures } = await setUpRecords();

    expect(await listFailures(PROTECTED_ROWS, () => undefined, isUnauthenticated)).toEqual([]);
  });

  it('answers 401 to a token unused for 30 days', async () => {
    const { server, listFailures, getOwnToken } = await setUpRecords();
    server.setTime('2027-02-10T08:50+11:00');

    expect(await listFailures(PROTECTED_ROWS, getOwnToken, isUnauthenticated)).toEqual([]);
  });

  it('answers 401 to a deactivated user whose session row remains', async () => {
    const { server, listFailures, getOwnToken } = await setUpRecords();
    server.database.update(users).set({ active: false }).run();

    expect(await listFailures(PROTECTED_ROWS, getOwnToken, isUnauthenticated)).toEqual([]);
  });

  it('answers 403 to the wrong role', async () => {
    const { worker, coordinator, listFailures } = await setUpRecords();
    const singleRoleRows = PROTECTED_ROWS.filter(({ access }) => access !== 'user');

    expect(
      await listFailures(
        singleRoleRows,
        ({ access }) => (access === 'worker' ? coordinator : worker).token,
        isNotPermitted,
      ),
    ).toEqual([]);
  });

  it("answers 403 to an unrelated worker who names another worker's record", async () => {
    const { createUser, listFailures } = await setUpRecords();
    const { token } = createUser();
    // Any worker may request an open shift, and may list their own requests for it.
    const rows = WORKER_ROWS.filter(
      (row) =>
        hasRecordId(row) && !['createShiftRequest', 'listShiftRequests'].includes(row.operationId),
    );

    expect(await listFailures(rows, () => token, isNotPermitted)).toEqual([]);
  });

  it('shows an unrelated worker no private text', async () => {
    const { createUser, listFailures } = await setUpRecords();
    const { token } = createUser();

    expect(
      await listFailures(
        PROTECTED_ROWS,
        () => token,
        ({ text = '' }) => !text.includes(PRIVATE_TEXT),
      ),
    ).toEqual([]);
  });

  it("answers 403 to another organization's coordinator who names a record", async () => {
    const { server, listFailures } = await setUpRecords();
    const { token } = createProvider(server).coordinator;

    expect(
      await listFailures(PROTECTED_ROWS.filter(hasRecordId), () => token, isNotPermitted),
    ).toEqual([]);
  });

  it("shows another organization's coordinator no private text and no id", async () => {
    const { server, ids, listFailures } = await setUpRecords();
    const { token } = createProvider(server).coordinator;
    const privateValues = [PRIVATE_TEXT, ...Object.values(ids)];

    expect(
      await listFailures(
        PROTECTED_ROWS,
        () => token,
        ({ text = '' }) => !privateValues.some((value) => text.includes(value)),
      ),
    ).toEqual([]);
  });

  it("answers 403 when any one id in a path, query or body is another organization's", async () => {
    const { server, ids, listFailures, getOwnToken } = await setUpRecords();
    const foreignIds = (await createProviderRecords(server)).ids;

    const failures = [];
    for (const name of Object.keys(ids) as (keyof RecordIds)[]) {
      const rows = PROTECTED_ROWS.filter((row) => listRecordNames(row).includes(name));
      const rowFailures = await listFailures(rows, getOwnToken, isNotPermitted, {
        ...ids,
        [name]: foreignIds[name],
      });
      failures.push(...rowFailures.map((failure) => `foreign ${name}: ${failure}`));
    }

    expect(failures).toEqual([]);
  });
});

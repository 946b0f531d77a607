import { describe, expect, it } from 'vitest';
import { auditEvents } from '../src/database/schema/audit-events.ts';
import { clients } from '../src/database/schema/clients.ts';
import { queuedEmails } from '../src/database/schema/queued-emails.ts';
import { users } from '../src/database/schema/users.ts';
import { createProvider, setUpProvider } from './support/factories.ts';
import { uploadFile } from './support/spreadsheets.ts';

const ONE_CLIENT = 'Name,DOB,Address\nZoë,4/3/1998,1 High St\n';
const ONE_USER = 'Name,Email address\nAva Chen,ava@example.org\n';

async function previewClients(content: string) {
  const { coordinator } = await setUpProvider();
  return (await uploadFile(coordinator, '/imports/clients?dryRun=true', content).expect(200)).body;
}

async function importUser(content: string) {
  const { server, coordinator } = await setUpProvider();
  await uploadFile(coordinator, '/imports/users', content).expect(200);
  return server.database.select().from(users).all().at(-1);
}

describe('POST /imports/clients', () => {
  it('previews new rows, existing rows and ignored columns', async () => {
    const preview = await previewClients(
      'Name,DOB,Address,Region\nZoë,4/3/1998,1 High St,\nJACK  W.,4/3/1998,2 High St,\n',
    );

    expect(preview).toEqual({
      isSaved: false,
      newRows: [{ rowNumber: 2, name: 'Zoë', detail: 'Born 4 Mar 1998' }],
      existingRows: [{ rowNumber: 3, name: 'JACK  W.', detail: 'Born 4 Mar 1998' }],
      repeatedRows: [],
      problems: [],
      problemCount: 0,
      ignoredColumns: ['Region'],
    });
  });

  it.each([
    ['Peanuts,Epilepsy', 'Epilepsy\nAllergies: Peanuts'],
    ['Peanuts,', 'Allergies: Peanuts'],
    [',Epilepsy', 'Epilepsy'],
  ])('merges the Allergies and Medical alerts cells %j', async (cells, medicalAlerts) => {
    const { server, coordinator } = await setUpProvider();
    const content = `Name,DOB,Address,Allergies,Medical alerts\nZoë,4/3/1998,1 High St,${cells}\n`;

    await uploadFile(coordinator, '/imports/clients', content).expect(200);

    expect(server.database.select().from(clients).all().at(-1)).toMatchObject({ medicalAlerts });
  });

  it('saves nothing in a preview', async () => {
    const { server, coordinator } = await setUpProvider();

    await uploadFile(coordinator, '/imports/clients?dryRun=true', ONE_CLIENT).expect(200);

    expect(await server.database.$count(clients)).toBe(1);
  });

  it("lists each problem by row and the file's own heading", async () => {
    const { problems } = await previewClients(
      'Name,DOB,Address,NDIS no\n\nZoë,31/2/1998,,123\nAl,4/3/2030,1 High St,',
    );

    expect(problems).toEqual([
      {
        rowNumber: 3,
        column: 'DOB',
        message: '“31/2/1998” does not exist. Check the day and the month.',
      },
      { rowNumber: 3, column: 'Address', message: 'This is empty. Fill it in.' },
      { rowNumber: 3, column: 'NDIS no', message: 'An NDIS number has 9 digits. This one has 3.' },
      { rowNumber: 4, column: 'DOB', message: "A date of birth can't be in the future." },
    ]);
  });

  it('reports a row that an unquoted comma has split', async () => {
    const { problems } = await previewClients(`${ONE_CLIENT}Al,4/3/1998,Unit 2, 1 High St`);

    expect(problems).toMatchObject([{ rowNumber: 3, column: null }]);
  });

  it('skips an exact copy of an earlier row', async () => {
    const preview = await previewClients(`${ONE_CLIENT}Zoë,1998-03-04,1 High St`);

    expect(preview).toMatchObject({
      newRows: [{ rowNumber: 2 }],
      repeatedRows: [{ rowNumber: 3 }],
    });
  });

  it('reports two rows for one client that disagree', async () => {
    const { problems } = await previewClients(`${ONE_CLIENT}Zoë,4/3/1998,9 Low St`);

    expect(problems[0].message).toBe(
      'Row 2 has the same name and date of birth but different details. Keep one of the two rows.',
    );
  });

  it('saves no row when one has a problem', async () => {
    const { server, coordinator } = await setUpProvider();

    await uploadFile(coordinator, '/imports/clients', `${ONE_CLIENT}Al,soon,2 High St`).expect(422);

    expect(await server.database.$count(clients)).toBe(1);
  });

  it('adds nothing when a file is imported twice', async () => {
    const { server, coordinator } = await setUpProvider();
    await uploadFile(coordinator, '/imports/clients', ONE_CLIENT).expect(200);

    await uploadFile(coordinator, '/imports/clients', ONE_CLIENT).expect(200);

    expect(await server.database.$count(clients)).toBe(2);
  });

  it("does not match another organization's client", async () => {
    const { server, coordinator } = await setUpProvider();
    createProvider(server).createClient({ preferredName: 'Zoë' });

    const { body } = await uploadFile(coordinator, '/imports/clients', ONE_CLIENT);

    expect(body.newRows).toHaveLength(1);
  });

  it('audits each client and the file', async () => {
    const { server, coordinator } = await setUpProvider();

    await uploadFile(coordinator, '/imports/clients', ONE_CLIENT).expect(200);

    expect(server.database.select().from(auditEvents).all()).toMatchObject([
      { action: 'client.created' },
      { action: 'client_file.imported' },
    ]);
  });

  it('accepts the template once it is filled in', async () => {
    const { coordinator } = await setUpProvider();
    const template = await coordinator.api.get('/imports/clients/template');
    const row = 'Zoë,4/3/1998,1 High St,Enmore,Zoë Nguyễn,430 123 456,-33.9,151.17,a,b,c,d,e';

    const { body } = await uploadFile(coordinator, '/imports/clients', template.text + row);

    expect(body).toMatchObject({ isSaved: true, newRows: [{ name: 'Zoë' }], ignoredColumns: [] });
  });
});

describe('POST /imports/users', () => {
  it('makes a worker of a row with no role', async () => {
    expect(await importUser(ONE_USER)).toMatchObject({ name: 'Ava Chen', role: 'worker' });
  });

  it('joins first and last names', async () => {
    const user = await importUser('First name,Surname,Email\nAva,Chen,ava@example.org');

    expect(user?.name).toBe('Ava Chen');
  });

  it('restores the zero that a spreadsheet drops from a phone number', async () => {
    const user = await importUser('Name,Email,Mobile\nAva,ava@example.org,491570156');

    expect(user?.phone).toBe('0491570156');
  });

  it('reports an unknown role', async () => {
    const { coordinator } = await setUpProvider();

    const { body } = await uploadFile(
      coordinator,
      '/imports/users',
      'Name,Email,Role\nAva,ava@example.org,Admin',
    );

    expect(body.message).toBe(
      'Nothing was imported because the file has 1 problem. Row 2, Role: Write “Worker” or “Coordinator”, or leave it empty.',
    );
  });

  it('matches an existing user on email in any case', async () => {
    const { coordinator, createUser } = await setUpProvider();
    createUser({ email: 'ava@example.org' });

    const { body } = await uploadFile(
      coordinator,
      '/imports/users',
      'Name,Email\nAva, AVA@Example.org',
    );

    expect(body).toMatchObject({ newRows: [], existingRows: [{ rowNumber: 2 }] });
  });

  it.each([
    ['', 0],
    ['?sendInvitations=true', 1],
    ['?sendInvitations=true&dryRun=true', 0],
  ])('with query "%s" queues %i invitations', async (query, expectedCount) => {
    const { server, coordinator } = await setUpProvider();

    await uploadFile(coordinator, `/imports/users${query}`, ONE_USER).expect(200);

    expect(await server.database.$count(queuedEmails)).toBe(expectedCount);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    expect((await uploadFile(worker, '/imports/users', ONE_USER)).status).toBe(403);
  });
});

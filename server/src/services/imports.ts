import type { RequestContext } from '../context.ts';
import { validateClient } from '../domain/client.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { formatDateWithYear } from '../domain/time-format.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { validateUser } from '../domain/user.ts';
import type { FileContent } from '../files.ts';
import { formatCsvHeader } from '../formats/csv.ts';
import { CLIENT_COLUMNS, USER_COLUMNS } from '../formats/import-columns.ts';
import type { ImportColumn } from '../formats/import-table.ts';
import { listClientIdentities, listUserEmails } from '../repositories/imports.ts';
import { createClientBodySchema, type CreateClientBody } from '../schemas/clients.ts';
import type { ImportResult, UserImportQuery } from '../schemas/imports.ts';
import { createUserBodySchema, type CreateUserBody } from '../schemas/users.ts';
import { storeClient } from './clients.ts';
import { runImport, type ImportRequest } from './import-runner.ts';
import { enqueueInvitation, storeUser } from './users.ts';

function getClientKey({ preferredName, dob }: { preferredName: string; dob: string }): string {
  return `${dob} ${normalizeSearchText(preferredName)}`;
}

export function importClients(
  context: RequestContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { database, clock, organization } = context;
  const today = toLocalDate(clock.now(), organization.timeZone);
  return runImport<CreateClientBody>(context, request, {
    entity: 'client',
    columns: CLIENT_COLUMNS,
    schema: createClientBodySchema,
    defaults: { preferredName: '', dob: '', address: '' },
    validate: (client) => validateClient(client, today),
    getKey: getClientKey,
    keyLabel: 'name and date of birth',
    listExistingKeys: () => listClientIdentities(database, organization.id).map(getClientKey),
    describe: (client) => ({
      name: client.preferredName,
      detail: `Born ${formatDateWithYear(client.dob)}`,
    }),
    store: (client) => storeClient(context, client),
  });
}

export function importUsers(
  context: RequestContext,
  request: ImportRequest & UserImportQuery,
): Promise<ImportResult> {
  const { database, organization } = context;
  return runImport<CreateUserBody>(context, request, {
    entity: 'user',
    columns: USER_COLUMNS,
    schema: createUserBodySchema,
    defaults: { name: '', role: 'worker' },
    validate: validateUser,
    getKey: (user) => user.email,
    keyLabel: 'email',
    listExistingKeys: () => listUserEmails(database, organization.id),
    describe: ({ name, email, role }) => ({
      name,
      detail: role === 'coordinator' ? `${email} · Coordinator` : email,
    }),
    store: (fields) => {
      const user = storeUser(context, fields);
      if (request.sendInvitations) enqueueInvitation(context, user);
    },
  });
}

function createTemplate(fileName: string, columns: ImportColumn[]): FileContent {
  return { fileName, content: Buffer.from(formatCsvHeader(columns.map(({ heading }) => heading))) };
}

export function getClientTemplate(): FileContent {
  return createTemplate('clients-template.csv', CLIENT_COLUMNS);
}

export function getUserTemplate(): FileContent {
  return createTemplate('workers-template.csv', USER_COLUMNS);
}

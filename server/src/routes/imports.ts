import { MAX_IMPORT_BYTES } from '../domain/limits.ts';
import { CSV_CONTENT_TYPE } from '../formats/csv.ts';
import { defineFileRoute, defineRoute } from '../http/route.ts';
import {
  importBodySchema,
  importQuerySchema,
  importResultSchema,
  userImportQuerySchema,
} from '../schemas/imports.ts';
import {
  getClientTemplate,
  getUserTemplate,
  importClients,
  importUsers,
} from '../services/imports.ts';

export const importRoutes = [
  defineRoute({
    operationId: 'importClients',
    summary: 'Preview or import a CSV or XLSX file of clients, all or nothing',
    method: 'post',
    path: '/imports/clients',
    access: 'coordinator',
    query: importQuerySchema,
    body: importBodySchema,
    maxFileBytes: MAX_IMPORT_BYTES,
    response: importResultSchema,
    handle: ({ context, query, body, getFile }) =>
      importClients(context, { ...query, ...body, file: getFile() }),
  }),
  defineRoute({
    operationId: 'importUsers',
    summary: 'Preview or import a CSV or XLSX file of workers and coordinators, all or nothing',
    method: 'post',
    path: '/imports/users',
    access: 'coordinator',
    query: userImportQuerySchema,
    body: importBodySchema,
    maxFileBytes: MAX_IMPORT_BYTES,
    response: importResultSchema,
    handle: ({ context, query, body, getFile }) =>
      importUsers(context, { ...query, ...body, file: getFile() }),
  }),
  defineFileRoute({
    operationId: 'getClientTemplate',
    summary: 'Download the headings of a client import',
    method: 'get',
    path: '/imports/clients/template',
    access: 'coordinator',
    contentType: CSV_CONTENT_TYPE,
    handle: getClientTemplate,
  }),
  defineFileRoute({
    operationId: 'getUserTemplate',
    summary: 'Download the headings of a user import',
    method: 'get',
    path: '/imports/users/template',
    access: 'coordinator',
    contentType: CSV_CONTENT_TYPE,
    handle: getUserTemplate,
  }),
];

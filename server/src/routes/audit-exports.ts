import { CSV_CONTENT_TYPE } from '../formats/csv.ts';
import { defineFileRoute } from '../http/route.ts';
import { exportRangeSchema, incidentRegisterQuerySchema } from '../schemas/exports.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { exportClientRecord, exportClientSupports } from '../services/client-exports.ts';
import { exportIncidentRegister } from '../services/incident-register.ts';

export const auditExportRoutes = [
  defineFileRoute({
    operationId: 'exportIncidentRegister',
    summary: 'Download incidents with their reviews and NDIS Commission notifications',
    method: 'get',
    path: '/exports/incidents',
    access: 'coordinator',
    query: incidentRegisterQuerySchema,
    contentType: CSV_CONTENT_TYPE,
    handle: ({ context, query }) => exportIncidentRegister(context, query),
  }),
  defineFileRoute({
    operationId: 'exportClientRecord',
    summary: "Download a client's supports, reports, notes and incidents as a PDF",
    method: 'get',
    path: '/exports/clients/:id/record',
    access: 'coordinator',
    params: idParamsSchema,
    query: exportRangeSchema,
    contentType: 'application/pdf',
    handle: ({ context, params, query }) => exportClientRecord(context, params.id, query),
  }),
  defineFileRoute({
    operationId: 'exportClientSupports',
    summary: 'Download the supports delivered to a client',
    method: 'get',
    path: '/exports/clients/:id/supports',
    access: 'coordinator',
    params: idParamsSchema,
    query: exportRangeSchema,
    contentType: CSV_CONTENT_TYPE,
    handle: ({ context, params, query }) => exportClientSupports(context, params.id, query),
  }),
];

import { defineCreateRoute } from '../http/route.ts';
import { savedReportSchema, saveReportBodySchema } from '../schemas/reports.ts';
import { saveReport } from '../services/reports.ts';

export const reportRoutes = [
  defineCreateRoute({
    operationId: 'saveReport',
    summary: "Save a draft of a shift's report, or submit it",
    method: 'post',
    path: '/reports',
    access: 'user',
    body: saveReportBodySchema,
    response: savedReportSchema,
    handle: ({ context, body }) => saveReport(context, body),
  }),
];

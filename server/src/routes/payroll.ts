import { CSV_CONTENT_TYPE } from '../formats/csv.ts';
import { defineCreateRoute, defineFileRoute, defineRoute } from '../http/route.ts';
import { exportRangeSchema } from '../schemas/exports.ts';
import { pageOf, pageQuerySchema } from '../schemas/pagination.ts';
import {
  payPeriodSummarySchema,
  payrollExportSchema,
  timesheetReminderBodySchema,
  timesheetReminderSchema,
} from '../schemas/payroll.ts';
import { getPayPeriodSummary, sendTimesheetReminders } from '../services/pay-period.ts';
import { exportPayroll, listPayrollExports } from '../services/payroll-export.ts';

export const payrollRoutes = [
  defineRoute({
    operationId: 'getPayPeriodSummary',
    summary: "Sum a pay period's approved timesheets by worker, and list what is holding it up",
    method: 'get',
    path: '/payroll/summary',
    access: 'coordinator',
    query: exportRangeSchema,
    response: payPeriodSummarySchema,
    handle: ({ context, query }) => getPayPeriodSummary(context, query),
  }),
  defineCreateRoute({
    operationId: 'sendTimesheetReminders',
    summary: 'Alert workers who have a timesheet to submit for a pay period',
    method: 'post',
    path: '/payroll/reminders',
    access: 'coordinator',
    body: timesheetReminderBodySchema,
    response: timesheetReminderSchema,
    handle: ({ context, body }) => sendTimesheetReminders(context, body),
  }),
  defineRoute({
    operationId: 'listPayrollExports',
    summary: 'List completed payroll exports, newest first',
    method: 'get',
    path: '/payroll/exports',
    access: 'coordinator',
    query: pageQuerySchema,
    response: pageOf(payrollExportSchema),
    handle: ({ context, query }) => listPayrollExports(context, query),
  }),
  defineFileRoute({
    operationId: 'exportPayroll',
    summary:
      "Download and record a period's approved timesheets, with earlier late and changed ones",
    method: 'get',
    path: '/exports/payroll',
    access: 'coordinator',
    query: exportRangeSchema,
    contentType: CSV_CONTENT_TYPE,
    handle: ({ context, query }) => exportPayroll(context, query),
  }),
];

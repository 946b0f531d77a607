import { defineCreateRoute, defineRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import {
  approvalPreviewSchema,
  approvalResultSchema,
  approveTimesheetsBodySchema,
  reviewTimesheetBodySchema,
  timesheetDetailSchema,
  timesheetQueuePageSchema,
  timesheetQueueQuerySchema,
} from '../schemas/timesheet-review.ts';
import { saveTimesheetBodySchema, timesheetSchema } from '../schemas/timesheets.ts';
import { ownTimesheetPageSchema, ownTimesheetsQuerySchema } from '../schemas/worked-shifts.ts';
import { getTimesheetDetail, listTimesheetQueue } from '../services/timesheet-queue.ts';
import {
  approveTimesheets,
  previewTimesheetApproval,
  reviewTimesheet,
} from '../services/timesheet-review.ts';
import { saveTimesheet } from '../services/timesheets.ts';
import { listOwnTimesheets } from '../services/worked-shifts.ts';

export const timesheetRoutes = [
  defineCreateRoute({
    operationId: 'saveTimesheet',
    summary: "Save a draft of a shift's timesheet, or submit it",
    method: 'post',
    path: '/timesheets',
    access: 'user',
    body: saveTimesheetBodySchema,
    response: timesheetSchema,
    handle: ({ context, body }) => saveTimesheet(context, body),
  }),
  defineRoute({
    operationId: 'listOwnTimesheets',
    summary: "List the caller's clocked-out shifts with their timesheets, latest first",
    method: 'get',
    path: '/timesheets',
    access: 'user',
    query: ownTimesheetsQuerySchema,
    response: ownTimesheetPageSchema,
    handle: ({ context, query }) => listOwnTimesheets(context, query),
  }),
  defineRoute({
    operationId: 'listTimesheetQueue',
    summary: 'List the timesheets that await a decision, or past decisions',
    method: 'get',
    path: '/timesheets/queue',
    access: 'coordinator',
    query: timesheetQueueQuerySchema,
    response: timesheetQueuePageSchema,
    handle: ({ context, query }) => listTimesheetQueue(context, query),
  }),
  defineRoute({
    operationId: 'previewTimesheetApproval',
    summary: 'Preview "Approve all": the submitted timesheets with no concern',
    method: 'get',
    path: '/timesheets/approval-preview',
    access: 'coordinator',
    response: approvalPreviewSchema,
    handle: ({ context }) => previewTimesheetApproval(context),
  }),
  defineRoute({
    operationId: 'approveTimesheets',
    summary: 'Approve the previewed timesheets that still have no concern',
    method: 'post',
    path: '/timesheets/approve',
    access: 'coordinator',
    body: approveTimesheetsBodySchema,
    response: approvalResultSchema,
    handle: ({ context, body }) => approveTimesheets(context, body.ids),
  }),
  defineRoute({
    operationId: 'getTimesheet',
    summary: 'Get a timesheet with its rostered and clocked times and its report',
    method: 'get',
    path: '/timesheets/:id',
    access: 'user',
    params: idParamsSchema,
    response: timesheetDetailSchema,
    handle: ({ context, params }) => getTimesheetDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'reviewTimesheet',
    summary: 'Approve a submitted timesheet, or send a submitted or approved one back',
    method: 'post',
    path: '/timesheets/:id/review',
    access: 'coordinator',
    params: idParamsSchema,
    body: reviewTimesheetBodySchema,
    response: timesheetDetailSchema,
    handle: ({ context, params, body }) => reviewTimesheet(context, params.id, body),
  }),
];

import { ROUTES } from '@/constants/routes';
import { fillField, ID_PLACEHOLDERS as IDS, type ScreenDefinition } from './screen-definition';

const WORKER = { login: 'mia' };
const CLOCKED_IN_WORKER = { login: 'sione' };
const LIST = { ...WORKER, query: 'list', emptyLogin: 'new.worker' } as const;
const RECORD = { ...WORKER, query: 'record' } as const;

export const WORKER_SCREENS: ScreenDefinition[] = [
  { ...LIST, name: 'dashboard', path: ROUTES.dashboard, sheets: { 'clock-in': ['Clock in'] } },
  {
    ...CLOCKED_IN_WORKER,
    name: 'dashboard-clocked-in',
    path: ROUTES.dashboard,
    sheets: { 'clock-out': ['Clock out'] },
  },
  { ...LIST, name: 'roster', path: ROUTES.roster },
  {
    ...LIST,
    name: 'open-shifts',
    path: ROUTES.openShifts,
    steps: ['Show list view'],
    sheets: { request: [/^Request\b/] },
  },
  { ...LIST, name: 'requests', path: ROUTES.requests, sheets: { withdraw: [/^Withdraw\b/] } },
  {
    ...RECORD,
    name: 'shift',
    path: ROUTES.shift(IDS.laterShift),
    sheets: { release: ["I can't make it"] },
  },
  { ...WORKER, name: 'shift-starting', path: ROUTES.shift(IDS.nextShift) },
  { ...WORKER, name: 'shift-open', path: ROUTES.shift(IDS.openShift) },
  { ...CLOCKED_IN_WORKER, name: 'shift-in-progress', path: ROUTES.shift(IDS.inProgressShift) },
  {
    ...WORKER,
    name: 'shift-never-clocked',
    path: ROUTES.shift(IDS.neverClockedShift),
    sheets: { 'ask-coordinator': ['Ask my coordinator'] },
  },
  { ...WORKER, name: 'shift-past', path: ROUTES.pastShift(IDS.approvedShift) },
  {
    ...CLOCKED_IN_WORKER,
    name: 'note',
    path: ROUTES.note(IDS.inProgressShift),
    fieldErrorSteps: ['Save note'],
  },
  {
    ...RECORD,
    ...CLOCKED_IN_WORKER,
    name: 'report',
    path: ROUTES.report(IDS.inProgressShift),
    fieldErrorSteps: ['Submit report'],
  },
  { ...WORKER, name: 'report-submitted', path: ROUTES.report(IDS.approvedShift) },
  {
    ...RECORD,
    name: 'timesheet',
    path: ROUTES.timesheet(IDS.sentBackShift),
    fieldErrorSteps: [fillField('Kilometres travelled', '99999'), 'Submit timesheet'],
  },
  { ...RECORD, name: 'timesheet-approved', path: ROUTES.timesheetById(IDS.approvedTimesheet) },
  { ...LIST, name: 'timesheets', path: ROUTES.timesheets },
  { ...LIST, name: 'past-shifts', path: ROUTES.pastShifts, sheets: { dates: ['Filter by date'] } },
  { ...LIST, name: 'leave', path: ROUTES.leave, sheets: { withdraw: [/^Withdraw\b/] } },
  { ...WORKER, name: 'new-leave', path: ROUTES.newLeave, fieldErrorSteps: ['Submit application'] },
  {
    ...LIST,
    name: 'availability',
    path: ROUTES.availability,
    sheets: { period: ["Add a time I can't work"] },
  },
  { ...LIST, name: 'my-clients', path: ROUTES.clients },
  { ...RECORD, name: 'my-client', path: ROUTES.client(IDS.client) },
  { ...LIST, name: 'my-incidents', login: 'kwame', path: ROUTES.incidents },
  { ...RECORD, name: 'my-incident', login: 'kwame', path: ROUTES.incident(IDS.incident) },
];

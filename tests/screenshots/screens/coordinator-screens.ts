import type { Page } from '@playwright/test';
import { ROUTES } from '@/constants/routes';
import {
  chooseImportFile,
  fillField,
  ID_PLACEHOLDERS as IDS,
  type ScreenDefinition,
} from './screen-definition';

const COORDINATOR = { login: 'grace' };
const LIST = { ...COORDINATOR, query: 'list', emptyLogin: 'new' } as const;
const RECORD = { ...COORDINATOR, query: 'record' } as const;

export const COORDINATOR_SCREENS: ScreenDefinition[] = [
  { ...LIST, name: 'home', path: ROUTES.home },
  { ...LIST, name: 'today', path: ROUTES.homeShifts('today') },
  {
    ...LIST,
    name: 'approvals-requests',
    path: ROUTES.approvals('requests'),
    sheets: { reject: [/^Reject\b/] },
  },
  {
    ...LIST,
    name: 'approvals-timesheets',
    path: ROUTES.approvals('timesheets'),
    sheets: {
      'approve-all': ['Approve all'],
      report: ['Read the report'],
      'send-back': ['Send back'],
    },
  },
  {
    ...LIST,
    name: 'approvals-leave',
    path: ROUTES.approvals('leave'),
    sheets: { reject: [/^Reject\b/] },
  },
  { ...LIST, name: 'approvals-incidents', path: ROUTES.approvals('incidents') },
  ...(['requests', 'timesheets', 'leave', 'incidents'] as const).map((queue) => ({
    ...COORDINATOR,
    name: `approvals-${queue}-history`,
    path: ROUTES.approvals(queue),
    steps: [(page: Page) => page.getByRole('radio', { name: 'History' }).click()],
  })),
  { ...COORDINATOR, name: 'broadcast', path: ROUTES.newBroadcast, fieldErrorSteps: ['Send alert'] },
  {
    ...LIST,
    name: 'team-roster',
    path: ROUTES.teamRoster,
    sheets: { worker: ['Filter by worker'], status: ['Filter by status'] },
  },
  {
    ...RECORD,
    name: 'manage-shift',
    path: ROUTES.manageShift(IDS.laterShift),
    sheets: { unassign: ['Unassign'], cancel: ['Cancel shift'] },
  },
  {
    ...COORDINATOR,
    name: 'manage-shift-never-clocked',
    path: ROUTES.manageShift(IDS.neverClockedShift),
    sheets: { 'manual-clock': [/^Record/] },
  },
  {
    ...COORDINATOR,
    name: 'manage-shift-completed',
    path: ROUTES.manageShift(IDS.approvedShift),
    sheets: { 'send-back': ['Send back'] },
  },
  {
    ...COORDINATOR,
    name: 'new-shift',
    path: ROUTES.newShift,
    sheets: { client: [/^Client, /] },
    fieldErrorSteps: ['Create shift'],
  },
  {
    ...COORDINATOR,
    name: 'new-shift-repeating',
    path: `${ROUTES.newShift}?copyOf=${IDS.laterShift}`,
    steps: [(page) => page.getByRole('switch', { name: 'Repeat' }).click()],
  },
  { ...RECORD, name: 'edit-shift', path: ROUTES.editShift(IDS.laterShift) },
  {
    ...RECORD,
    name: 'find-worker',
    path: ROUTES.findWorker(IDS.openShift),
    sheets: { assign: [/^Assign\b/], alert: ['Alert available workers'] },
  },
  { ...LIST, name: 'clients', path: ROUTES.clients },
  {
    ...RECORD,
    name: 'client',
    path: ROUTES.client(IDS.client),
    sheets: { deactivate: ['Deactivate client'] },
  },
  { ...COORDINATOR, name: 'new-client', path: ROUTES.newClient, fieldErrorSteps: ['Save client'] },
  {
    ...RECORD,
    name: 'edit-client',
    path: ROUTES.editClient(IDS.client),
    sheets: { photo: ['Add a photo'] },
    fieldErrorSteps: [fillField('Preferred name', ''), 'Save changes'],
  },
  { ...RECORD, name: 'client-timeline', path: ROUTES.clientTimeline(IDS.client) },
  { ...RECORD, name: 'client-record', path: ROUTES.clientRecord(IDS.client) },
  { ...LIST, name: 'team', path: ROUTES.team },
  {
    ...RECORD,
    name: 'member',
    path: ROUTES.teamMember(IDS.worker),
    sheets: { credential: [/^CPR/], deactivate: ['Deactivate team member'] },
  },
  {
    ...COORDINATOR,
    name: 'new-member',
    path: ROUTES.newTeamMember,
    fieldErrorSteps: ['Add and invite'],
  },
  {
    ...RECORD,
    name: 'edit-member',
    path: ROUTES.editTeamMember(IDS.worker),
    fieldErrorSteps: [fillField('Full name', ''), 'Save changes'],
  },
  {
    ...RECORD,
    name: 'record-leave',
    path: ROUTES.recordLeave(IDS.worker),
    fieldErrorSteps: ['Record leave'],
  },
  { ...LIST, name: 'incidents', path: ROUTES.incidents },
  {
    ...RECORD,
    name: 'incident',
    path: ROUTES.incident(IDS.incident),
    sheets: {
      notification: [/^Record /],
      'not-reportable': ["This isn't reportable"],
      reportable: [/^Serious injury/],
      'follow-up': ['Add follow-up'],
    },
  },
  {
    ...LIST,
    name: 'payroll',
    path: ROUTES.payroll,
    sheets: { period: [/^Change dates/], worker: [/^Mia Tran/], export: ['Export payroll'] },
  },
  {
    ...COORDINATOR,
    name: 'records',
    path: ROUTES.records,
    sheets: { 'incident-register': [/^Incident register/], client: [/^A client's record/] },
  },
  { ...COORDINATOR, name: 'import-clients', path: ROUTES.importFile('clients') },
  {
    ...COORDINATOR,
    name: 'import-problems',
    path: ROUTES.importFile('clients'),
    steps: [
      chooseImportFile(['Name,DOB,Address', 'Ana P.,31/2/1990,3 Hill St', 'Sam Z.,5/6/1990,']),
    ],
  },
  { ...COORDINATOR, name: 'import-team', path: ROUTES.importFile('users') },
  {
    ...COORDINATOR,
    name: 'import-preview',
    path: ROUTES.importFile('users'),
    steps: [
      chooseImportFile([
        'Name,Email',
        'Zara Quinlan,zara.quinlan@example.org',
        'Mia Tran,mia@example.org',
      ]),
    ],
  },
  {
    ...COORDINATOR,
    name: 'import-repeated',
    path: ROUTES.importFile('users'),
    steps: [chooseImportFile(['Name,Email', 'Mia Tran,mia@example.org'])],
  },
  {
    ...COORDINATOR,
    name: 'organization',
    path: ROUTES.organization,
    sheets: { 'time-zone': [/^Time zone/] },
    fieldErrorSteps: [fillField('Name', ''), 'Save changes'],
  },
  { ...COORDINATOR, name: 'coordinator-settings', path: ROUTES.settings },
  { ...COORDINATOR, name: 'coordinator-menu', path: ROUTES.records, steps: ['Open menu'] },
];

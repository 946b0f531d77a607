import type { Page } from '@playwright/test';
import { ROUTES } from '@/constants/routes';
import { setOnline, setPosition } from '../../support/preview-page';
import { fillField, ID_PLACEHOLDERS as IDS, type ScreenDefinition } from './screen-definition';

const WORKER = { login: 'mia' };
const CLOCKED_IN_WORKER = { login: 'sione' };
const LIST = { ...WORKER, query: 'list', emptyLogin: 'new.worker' } as const;
const RECORD = { ...WORKER, query: 'record' } as const;

const goOffline = (page: Page) => setOnline(page, false);
const denyLocation = (page: Page) => setPosition(page, { status: 'denied' });

/** Moves each clock event out of the clock area after the app's check, so that the server refuses it. */
function refuseClockEvents(page: Page) {
  return page.route('**/clock', (route) =>
    route.fallback({ postData: { ...route.request().postDataJSON(), lat: 0 } }),
  );
}

const REFUSED_CLOCK_IN_STEPS = [refuseClockEvents, 'Clock in', 'Confirm clock in'];

export const WORKER_SCREENS: ScreenDefinition[] = [
  { ...LIST, name: 'dashboard', path: ROUTES.dashboard, sheets: { 'clock-in': ['Clock in'] } },
  {
    ...CLOCKED_IN_WORKER,
    name: 'dashboard-clocked-in',
    path: ROUTES.dashboard,
    sheets: { 'clock-out': ['Clock out'] },
  },
  { ...WORKER, name: 'clock-in-denied', path: ROUTES.dashboard, steps: [denyLocation, 'Clock in'] },
  { ...WORKER, name: 'dashboard-refused', path: ROUTES.dashboard, steps: REFUSED_CLOCK_IN_STEPS },
  {
    ...WORKER,
    name: 'sync-refused',
    path: ROUTES.dashboard,
    steps: [...REFUSED_CLOCK_IN_STEPS, 'Review'],
    sheets: { edit: ['Edit'], discard: ['Discard'] },
  },
  {
    ...CLOCKED_IN_WORKER,
    name: 'sync-waiting',
    path: ROUTES.dashboard,
    steps: [
      'Add note',
      fillField('What happened?', 'Made lunch together.'),
      goOffline,
      'Save note',
      'Open menu',
      /waiting to sync/,
    ],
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

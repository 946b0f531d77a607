import { buildClockBody } from './factories.ts';
import {
  getShiftTimes,
  INCIDENT_BODY,
  REPORT_BODY,
  SERIES_BODY,
  SMALL_PNG,
  type RecordIds,
} from './provider-records.ts';

export interface OperationRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: Buffer;
}

export type RequestBuilder = (ids: RecordIds) => OperationRequest;

const RANGE = { from: '2027-01-01T00:00Z', to: '2027-02-01T00:00Z' };
const DATES = { from: '2027-01-04', to: '2027-01-17' };
const LEAVE = {
  type: 'annual',
  startDate: '2027-01-12',
  endDate: '2027-01-12',
  partialDay: true,
  hours: 2,
};
const PKCE_VALUE = 'a'.repeat(43);

const withoutInput: RequestBuilder = () => ({});

function forRecord(name: keyof RecordIds, body?: OperationRequest['body']): RequestBuilder {
  return (ids) => ({ params: { id: ids[name] }, body });
}

const buildSeries: RequestBuilder = (ids) => ({
  body: { ...SERIES_BODY, weekdays: [2], clientId: ids.client, workerId: ids.worker },
});
const buildSeriesUpdate: RequestBuilder = (ids) => ({
  params: { id: ids.series },
  body: { fromShiftId: ids.seriesShift, version: 1, workerId: ids.worker, endTime: '14:00' },
});
const buildPair = (ids: RecordIds) => ({ workerId: ids.worker, clientId: ids.client });

/** One valid request for every operation, grouped by who may send it. */
export const OPERATION_REQUESTS = {
  public: {
    getHealth: withoutInput,
    requestSignInCode: () => ({ body: { email: 'mia@example.org' } }),
    verifySignInCode: () => ({ body: { email: 'mia@example.org', code: '123456' } }),
    startSso: () => ({ body: { email: 'mia@example.org', codeChallenge: PKCE_VALUE } }),
    completeSso: () => ({ query: { state: 'state', code: 'code' } }),
    exchangeSsoCode: () => ({ body: { code: 'code', codeVerifier: PKCE_VALUE } }),
    confirmSsoLink: () => ({
      body: { linkToken: 'token', codeVerifier: PKCE_VALUE, code: '123456' },
    }),
  },

  /** Sent by the worker who owns the records. Coordinators may call these operations too. */
  user: {
    getCurrentUser: withoutInput,
    updateCurrentUser: () => ({ body: { emailRosterChanges: false } }),
    signOut: withoutInput,
    getDashboard: withoutInput,
    getOfflineSnapshot: withoutInput,
    listShifts: () => ({ query: { ...RANGE, scope: 'open' } }),
    listPastShifts: withoutInput,
    getShift: forRecord('submittedShift'),
    recordClockEvent: forRecord('currentShift', buildClockBody()),
    requestClockCorrection: forRecord('unclockedShift', {}),
    listShiftRequests: withoutInput,
    createNote: (ids) => ({
      body: { shiftId: ids.currentShift, clientTempId: 'new', body: 'Hello' },
    }),
    listNotes: (ids) => ({ query: { shiftId: ids.submittedShift } }),
    saveReport: (ids) => ({
      body: { shiftId: ids.workedShift, clientTempId: 'new', ...REPORT_BODY },
    }),
    saveTimesheet: (ids) => ({
      body: { shiftId: ids.reportedShift, status: 'submitted', ...getShiftTimes('2027-01-06') },
    }),
    listOwnTimesheets: withoutInput,
    getTimesheet: forRecord('timesheet'),
    createIncident: (ids) => ({
      body: { ...INCIDENT_BODY, clientId: ids.client, shiftId: ids.workedShift },
    }),
    listIncidents: withoutInput,
    getIncident: forRecord('incident'),
    uploadPhoto: (ids) => ({ body: { parentType: 'note', parentId: ids.note }, file: SMALL_PNG }),
    getPhoto: forRecord('photo'),
    listCredentials: forRecord('worker'),
    getAvailability: forRecord('worker'),
    listLeave: (ids) => ({ query: { workerId: ids.worker } }),
    getLeave: forRecord('leave'),
    listAlerts: withoutInput,
    getUnreadAlertCount: withoutInput,
    markAllAlertsRead: withoutInput,
    markAlertRead: forRecord('alert'),
    listClients: withoutInput,
    getClient: forRecord('client'),
  },

  worker: {
    createShiftRequest: forRecord('openShift', {}),
    listRequestEligibility: () => ({ query: RANGE }),
    withdrawShiftRequest: forRecord('request'),
    releaseShift: forRecord('futureShift', { reason: 'Unwell' }),
    saveAvailability: forRecord('worker', {
      periods: [{ weekday: 1, startTime: '09:00', endTime: '12:00' }],
    }),
    createLeave: () => ({ body: LEAVE }),
    withdrawLeave: forRecord('leave'),
  },

  coordinator: {
    getCoordinatorHome: withoutInput,
    listHomeShifts: () => ({ query: { group: 'finished' } }),
    updateOrganization: () => ({ body: { name: 'New name' } }),
    createShift: (ids) => ({ body: { ...buildPair(ids), ...getShiftTimes('2027-01-20') } }),
    checkShift: (ids) => ({
      body: { ...buildPair(ids), ...getShiftTimes('2027-01-20'), shiftId: ids.futureShift },
    }),
    updateShift: (ids) => ({
      params: { id: ids.openShift },
      body: { version: 1, ...buildPair(ids) },
    }),
    cancelShift: forRecord('futureShift', { version: 1, reason: 'Client away' }),
    reviewShiftRequest: forRecord('request', { decision: 'approved' }),
    listShiftCandidates: forRecord('openShift'),
    alertAvailableWorkers: forRecord('openShift'),
    recordManualClockEvent: forRecord('unclockedShift', {
      kind: 'in',
      deviceAt: getShiftTimes('2027-01-08').start,
      reason: 'Flat battery',
    }),
    listShiftHistory: forRecord('submittedShift'),
    previewShiftSeries: buildSeries,
    createShiftSeries: buildSeries,
    getShiftSeries: forRecord('series'),
    previewShiftSeriesUpdate: buildSeriesUpdate,
    updateShiftSeries: buildSeriesUpdate,
    previewShiftSeriesCancellation: (ids) => ({
      params: { id: ids.series },
      query: { fromShiftId: ids.seriesShift },
    }),
    cancelShiftSeries: (ids) => ({
      params: { id: ids.series },
      body: { fromShiftId: ids.seriesShift, version: 1, reason: 'Moved' },
    }),
    reviewIncident: forRecord('incident', { status: 'closed', comment: 'Done' }),
    createIncidentFollowUp: forRecord('reportableIncident', { comment: 'Called the family' }),
    markIncidentReportable: forRecord('incident', {
      category: 'serious_injury',
      awareAt: INCIDENT_BODY.occurredAt,
    }),
    clearIncidentReportable: forRecord('reportableIncident', { reason: 'A mistake' }),
    recordIncidentNotification: forRecord('reportableIncident', {
      kind: 'immediate',
      notifiedAt: '2027-01-10T12:00+11:00',
      reference: 'RI-1',
    }),
    listTimesheetQueue: withoutInput,
    previewTimesheetApproval: withoutInput,
    approveTimesheets: (ids) => ({ body: { ids: [ids.timesheet] } }),
    reviewTimesheet: forRecord('timesheet', {
      decision: 'rejected',
      comment: 'Add your kilometres',
    }),
    reviewLeave: (ids) => ({
      params: { id: ids.leave },
      body: { decision: 'approved', reopenShiftIds: [ids.futureShift] },
    }),
    cancelLeave: forRecord('approvedLeave', {}),
    previewLeave: (ids) => ({
      params: { id: ids.worker },
      query: { startDate: LEAVE.startDate, endDate: LEAVE.endDate },
    }),
    recordLeave: (ids) => ({
      params: { id: ids.worker },
      body: { ...LEAVE, reopenShiftIds: [ids.futureShift] },
    }),
    saveCredential: (ids) => ({
      params: { id: ids.worker, type: 'cpr' },
      body: { number: '1', expiryDate: '2028-01-01' },
    }),
    removeCredential: (ids) => ({ params: { id: ids.worker, type: 'cpr' } }),
    createBroadcast: (ids) => ({
      body: { title: 'Hello', body: 'Team meeting', userIds: [ids.worker] },
    }),
    createAssignment: (ids) => ({ body: buildPair(ids) }),
    listAssignments: (ids) => ({ query: buildPair(ids) }),
    endAssignment: (ids) => ({ body: buildPair(ids) }),
    countFutureShifts: (ids) => ({ query: buildPair(ids) }),
    createClient: () => ({
      body: { preferredName: 'Sam O.', dob: '1990-01-01', address: '1 High St' },
    }),
    updateClient: forRecord('client', { active: false }),
    listClientTimeline: forRecord('client'),
    createUser: () => ({ body: { name: 'Lucy Chen', email: 'lucy@example.org', role: 'worker' } }),
    listUsers: withoutInput,
    getUser: forRecord('worker'),
    updateUser: forRecord('worker', { active: false }),
    resendInvitation: forRecord('worker'),
    importClients: () => ({
      file: Buffer.from('Preferred name,Date of birth,Address\nSam O.,4/3/1998,1 High St\n'),
    }),
    importUsers: () => ({ file: Buffer.from('Name,Email\nLucy Chen,lucy@example.org\n') }),
    getClientTemplate: withoutInput,
    getUserTemplate: withoutInput,
    getPayPeriodSummary: () => ({ query: DATES }),
    sendTimesheetReminders: (ids) => ({ body: { ...DATES, workerIds: [ids.worker] } }),
    listPayrollExports: withoutInput,
    exportPayroll: () => ({ query: DATES }),
    exportIncidentRegister: withoutInput,
    exportClientRecord: (ids) => ({ params: { id: ids.client }, query: DATES }),
    exportClientSupports: (ids) => ({ params: { id: ids.client }, query: DATES }),
  },
} satisfies Record<string, Record<string, RequestBuilder>>;

/** A coordinator's further requests to the `user` operations whose filters or parents differ by role. */
export const COORDINATOR_VARIANTS: [string, RequestBuilder][] = [
  ['listShifts', (ids) => ({ query: { ...RANGE, scope: 'all', ...buildPair(ids) } })],
  ['listShiftRequests', (ids) => ({ query: { shiftId: ids.requestedShift } })],
  [
    'uploadPhoto',
    (ids) => ({ body: { parentType: 'client', parentId: ids.client }, file: SMALL_PNG }),
  ],
];

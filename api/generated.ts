import { baseApi as api } from './http/base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
      query: (queryArg) => ({
        url: `/shifts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          from: queryArg['from'],
          to: queryArg.to,
          scope: queryArg.scope,
          workerId: queryArg.workerId,
          clientId: queryArg.clientId,
          status: queryArg.status,
        },
      }),
    }),
    recordClockEvent: build.mutation<RecordClockEventApiResponse, RecordClockEventApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/clock`,
        method: 'POST',
        body: queryArg.clockInput,
      }),
    }),
    createNote: build.mutation<CreateNoteApiResponse, CreateNoteApiArg>({
      query: (queryArg) => ({
        url: `/notes`,
        method: 'POST',
        body: queryArg.noteInput,
      }),
    }),
    listNotes: build.query<ListNotesApiResponse, ListNotesApiArg>({
      query: (queryArg) => ({
        url: `/notes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          shiftId: queryArg.shiftId,
        },
      }),
    }),
    createIncident: build.mutation<CreateIncidentApiResponse, CreateIncidentApiArg>({
      query: (queryArg) => ({
        url: `/incidents`,
        method: 'POST',
        body: queryArg.incidentInput,
      }),
    }),
    listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>({
      query: (queryArg) => ({
        url: `/incidents`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    reviewIncident: build.mutation<ReviewIncidentApiResponse, ReviewIncidentApiArg>({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}/review`,
        method: 'POST',
        body: queryArg.incidentReviewInput,
      }),
    }),
    createIncidentFollowUp: build.mutation<
      CreateIncidentFollowUpApiResponse,
      CreateIncidentFollowUpApiArg
    >({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}/follow-ups`,
        method: 'POST',
        body: queryArg.incidentFollowUpInput,
      }),
    }),
    markIncidentReportable: build.mutation<
      MarkIncidentReportableApiResponse,
      MarkIncidentReportableApiArg
    >({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}/reportable`,
        method: 'POST',
        body: queryArg.reportableIncidentInput,
      }),
    }),
    clearIncidentReportable: build.mutation<
      ClearIncidentReportableApiResponse,
      ClearIncidentReportableApiArg
    >({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}/reportable/clear`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    recordIncidentNotification: build.mutation<
      RecordIncidentNotificationApiResponse,
      RecordIncidentNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/incidents/${encodeURIComponent(String(queryArg.id))}/notifications`,
        method: 'POST',
        body: queryArg.incidentNotificationInput,
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listCredentials: build.query<ListCredentialsApiResponse, ListCredentialsApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/credentials`,
      }),
    }),
    saveCredential: build.mutation<SaveCredentialApiResponse, SaveCredentialApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/credentials/${encodeURIComponent(String(queryArg['type']))}`,
        method: 'PUT',
        body: queryArg.saveCredentialBody,
      }),
    }),
    removeCredential: build.mutation<RemoveCredentialApiResponse, RemoveCredentialApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/credentials/${encodeURIComponent(String(queryArg['type']))}`,
        method: 'DELETE',
      }),
    }),
    getAvailability: build.query<GetAvailabilityApiResponse, GetAvailabilityApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/availability`,
      }),
    }),
    saveAvailability: build.mutation<SaveAvailabilityApiResponse, SaveAvailabilityApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/availability`,
        method: 'PUT',
        body: queryArg.availability,
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: () => ({ url: `/dashboard` }),
    }),
    saveReport: build.mutation<SaveReportApiResponse, SaveReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportInput,
      }),
    }),
    saveTimesheet: build.mutation<SaveTimesheetApiResponse, SaveTimesheetApiArg>({
      query: (queryArg) => ({
        url: `/timesheets`,
        method: 'POST',
        body: queryArg.timesheetInput,
      }),
    }),
    getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    startSso: build.mutation<StartSsoApiResponse, StartSsoApiArg>({
      query: (queryArg) => ({
        url: `/auth/sso/start`,
        method: 'POST',
        body: queryArg.ssoStartInput,
      }),
    }),
    completeSso: build.query<CompleteSsoApiResponse, CompleteSsoApiArg>({
      query: (queryArg) => ({
        url: `/auth/sso/callback`,
        params: {
          state: queryArg.state,
          code: queryArg.code,
          iss: queryArg.iss,
          error: queryArg.error,
        },
      }),
    }),
    exchangeSsoCode: build.mutation<ExchangeSsoCodeApiResponse, ExchangeSsoCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/sso/exchange`,
        method: 'POST',
        body: queryArg.ssoExchangeInput,
      }),
    }),
    confirmSsoLink: build.mutation<ConfirmSsoLinkApiResponse, ConfirmSsoLinkApiArg>({
      query: (queryArg) => ({
        url: `/auth/sso/link`,
        method: 'POST',
        body: queryArg.ssoLinkInput,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type ListShiftsApiResponse = /** status 200 OK */ RosterPage;
export type ListShiftsApiArg = {
  cursor?: string;
  limit?: number;
  from: string;
  to: string;
  scope?: 'mine' | 'open' | 'all';
  workerId?: string;
  clientId?: string;
  status?: 'open' | 'requested' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
};
export type RecordClockEventApiResponse =
  /** status 200 OK */ ClockEvent | /** status 201 Created */ ClockEvent;
export type RecordClockEventApiArg = {
  id: string;
  clockInput: ClockInput;
};
export type CreateNoteApiResponse = /** status 200 OK */ Note | /** status 201 Created */ Note;
export type CreateNoteApiArg = {
  noteInput: NoteInput;
};
export type ListNotesApiResponse = /** status 200 OK */ {
  items: Note[];
  nextCursor: string | null;
};
export type ListNotesApiArg = {
  cursor?: string;
  limit?: number;
  shiftId: string;
};
export type CreateIncidentApiResponse =
  /** status 200 OK */ Incident | /** status 201 Created */ Incident;
export type CreateIncidentApiArg = {
  incidentInput: IncidentInput;
};
export type ListIncidentsApiResponse = /** status 200 OK */ {
  items: Incident[];
  nextCursor: string | null;
};
export type ListIncidentsApiArg = {
  cursor?: string;
  limit?: number;
  /** `open` is every incident that is not closed. */
  status?: 'open' | 'submitted' | 'under_review' | 'closed';
};
export type GetIncidentApiResponse = /** status 200 OK */ Incident;
export type GetIncidentApiArg = {
  id: string;
};
export type ReviewIncidentApiResponse = /** status 200 OK */ Incident;
export type ReviewIncidentApiArg = {
  id: string;
  incidentReviewInput: IncidentReviewInput;
};
export type CreateIncidentFollowUpApiResponse =
  /** status 200 OK */ Incident | /** status 201 Created */ Incident;
export type CreateIncidentFollowUpApiArg = {
  id: string;
  incidentFollowUpInput: IncidentFollowUpInput;
};
export type MarkIncidentReportableApiResponse = /** status 200 OK */ Incident;
export type MarkIncidentReportableApiArg = {
  id: string;
  reportableIncidentInput: ReportableIncidentInput;
};
export type ClearIncidentReportableApiResponse = /** status 200 OK */ Incident;
export type ClearIncidentReportableApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type RecordIncidentNotificationApiResponse =
  /** status 200 OK */ Incident | /** status 201 Created */ Incident;
export type RecordIncidentNotificationApiArg = {
  id: string;
  incidentNotificationInput: IncidentNotificationInput;
};
export type UploadPhotoApiResponse = /** status 200 OK */ Photo | /** status 201 Created */ Photo;
export type UploadPhotoApiArg = {
  body: {
    file: Blob;
    clientTempId?: string;
    parentType: 'note' | 'incident' | 'client';
    parentId: string;
  };
};
export type GetPhotoApiResponse = /** status 200 OK */ Blob;
export type GetPhotoApiArg = {
  id: string;
};
export type ListCredentialsApiResponse = /** status 200 OK */ {
  items: Credential[];
  nextCursor: string | null;
};
export type ListCredentialsApiArg = {
  id: string;
};
export type SaveCredentialApiResponse = /** status 200 OK */ Credential;
export type SaveCredentialApiArg = {
  id: string;
  type: 'worker_screening' | 'first_aid' | 'cpr' | 'working_with_children' | 'driver_licence';
  saveCredentialBody: SaveCredentialBody;
};
export type RemoveCredentialApiResponse = /** status 200 OK */ EmptyResponse;
export type RemoveCredentialApiArg = {
  id: string;
  type: 'worker_screening' | 'first_aid' | 'cpr' | 'working_with_children' | 'driver_licence';
};
export type GetAvailabilityApiResponse = /** status 200 OK */ Availability;
export type GetAvailabilityApiArg = {
  id: string;
};
export type SaveAvailabilityApiResponse = /** status 200 OK */ Availability;
export type SaveAvailabilityApiArg = {
  id: string;
  availability: Availability;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = void;
export type SaveReportApiResponse =
  /** status 200 OK */ SavedReport | /** status 201 Created */ SavedReport;
export type SaveReportApiArg = {
  reportInput: ReportInput;
};
export type SaveTimesheetApiResponse =
  /** status 200 OK */ Timesheet | /** status 201 Created */ Timesheet;
export type SaveTimesheetApiArg = {
  timesheetInput: TimesheetInput;
};
export type GetShiftApiResponse = /** status 200 OK */ ShiftDetail;
export type GetShiftApiArg = {
  id: string;
};
export type RequestSignInCodeApiResponse = /** status 200 OK */ EmptyResponse;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ SignInResult;
export type VerifySignInCodeApiArg = {
  body: {
    email: string;
    code: string;
    orgId?: string;
  };
};
export type SignOutApiResponse = /** status 200 OK */ EmptyResponse;
export type SignOutApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type StartSsoApiResponse = /** status 200 OK */ SsoAuthorization;
export type StartSsoApiArg = {
  ssoStartInput: SsoStartInput;
};
export type CompleteSsoApiResponse = unknown;
export type CompleteSsoApiArg = {
  state?: string;
  code?: string;
  iss?: string;
  error?: string;
};
export type ExchangeSsoCodeApiResponse = /** status 200 OK */ SsoExchangeResult;
export type ExchangeSsoCodeApiArg = {
  ssoExchangeInput: SsoExchangeInput;
};
export type ConfirmSsoLinkApiResponse = /** status 200 OK */ Session;
export type ConfirmSsoLinkApiArg = {
  ssoLinkInput: SsoLinkInput;
};
export type GetHealthApiResponse = /** status 200 OK */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type ShiftClient = {
  preferredName: string | null;
  suburb: string;
  address: string | null;
  lat: number | null;
  lng: number | null;
  photoUrl: string | null;
};
export type Shift = {
  id: string;
  clientId: string;
  client: ShiftClient;
  workerId: string | null;
  workerName: string | null;
  start: string;
  end: string;
  tasks: string[];
  notes: string;
  status: 'open' | 'requested' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  version: number;
  sleepoverStart: string | null;
  sleepoverEnd: string | null;
  seriesId: string | null;
  clockInAt: string | null;
  clockOutAt: string | null;
  /** The caller's pending request for this shift */
  ownRequestId: string | null;
};
export type RosterPage = {
  items: Shift[];
  nextCursor: string | null;
  /** The nearest shift before the range */
  previousShiftStart: string | null;
  /** The nearest shift after the range */
  nextShiftStart: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
};
export type RecordFlag =
  | 'outside_radius'
  | 'low_accuracy'
  | 'no_location'
  | 'mock_location'
  | 'late_sync'
  | 'manual_entry'
  | 'shift_cancelled'
  | 'shift_reassigned';
export type ClockEvent = {
  id: string;
  shiftId: string;
  workerId: string;
  recordedById: string;
  kind: 'in' | 'out';
  at: string;
  deviceAt: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  outsideReason: string | null;
  flags: RecordFlag[];
  clientTempId: string | null;
};
export type ClockInput = {
  kind: 'in' | 'out';
  clientTempId: string;
  deviceAt: string;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  isMockLocation?: boolean;
  outsideReason?: string | null;
};
export type Note = {
  id: string;
  shiftId: string;
  authorId: string;
  authorName: string;
  body: string;
  photoUrls: string[];
  flags: RecordFlag[];
  clientTempId: string;
  createdAt: string;
};
export type NoteInput = {
  shiftId: string;
  clientTempId: string;
  body: string;
  deviceAt?: string;
};
export type IncidentEntry = {
  id: string;
  kind: 'review_started' | 'follow_up' | 'closed';
  comment: string;
  authorName: string;
  createdAt: string;
};
export type IncidentNotification = {
  kind: 'immediate' | 'five_day';
  dueAt: string;
  notifiedAt: string | null;
  reference: string | null;
  recordedByName: string | null;
};
export type ReportableIncident = {
  category:
    | 'death'
    | 'serious_injury'
    | 'abuse_or_neglect'
    | 'unlawful_contact_or_assault'
    | 'sexual_misconduct'
    | 'unauthorised_restrictive_practice';
  awareAt: string;
  causedHarm: boolean;
  nextNotificationDueAt: string | null;
  notifications: IncidentNotification[];
};
export type Incident = {
  id: string;
  reporterId: string;
  reporterName: string;
  clientId: string | null;
  clientName: string | null;
  shiftId: string | null;
  occurredAt: string;
  location: string;
  category: 'injury' | 'behaviour' | 'medication' | 'property' | 'abuse_or_neglect' | 'other';
  severity: 'low' | 'medium' | 'high' | 'critical';
  description: string;
  actionTaken: string;
  witnesses: string;
  photoUrls: string[];
  status: 'submitted' | 'under_review' | 'closed';
  clientTempId: string | null;
  createdAt: string;
  /** Oldest first. Coordinators only. */
  entries?: IncidentEntry[];
  reportable?: ReportableIncident;
};
export type IncidentInput = {
  clientTempId?: string;
  clientId?: string | null;
  shiftId?: string | null;
  occurredAt: string;
  location: string;
  category: 'injury' | 'behaviour' | 'medication' | 'property' | 'abuse_or_neglect' | 'other';
  severity: 'low' | 'medium' | 'high' | 'critical';
  description: string;
  actionTaken: string;
  witnesses?: string;
};
export type IncidentReviewInput = {
  status: 'under_review' | 'closed';
  comment: string;
};
export type IncidentFollowUpInput = {
  clientTempId?: string;
  comment: string;
};
export type ReportableIncidentInput = {
  category:
    | 'death'
    | 'serious_injury'
    | 'abuse_or_neglect'
    | 'unlawful_contact_or_assault'
    | 'sexual_misconduct'
    | 'unauthorised_restrictive_practice';
  awareAt: string;
  causedHarm?: boolean;
};
export type IncidentNotificationInput = {
  clientTempId?: string;
  kind: 'immediate' | 'five_day';
  notifiedAt: string;
  reference: string;
};
export type Photo = {
  id: string;
  /** Relative to the API address; needs the bearer token. */
  url: string;
  parentType: 'note' | 'incident' | 'client';
  parentId: string;
  createdAt: string;
};
export type Credential = {
  workerId: string;
  type: 'worker_screening' | 'first_aid' | 'cpr' | 'working_with_children' | 'driver_licence';
  number: string;
  /** The last date on which the credential is valid */
  expiryDate: string;
  status: 'valid' | 'expiring' | 'expired';
  /** Negative after the expiry date */
  daysUntilExpiry: number;
};
export type SaveCredentialBody = {
  number: string;
  expiryDate: string;
};
export type EmptyResponse = {};
export type UnavailablePeriod = {
  weekday: number;
  startTime: string;
  /** Local HH:mm, or 24:00 for the end of the day */
  endTime: string;
};
export type Availability = {
  /** The weekly times that cannot be worked */
  periods: UnavailablePeriod[];
};
export type Alert = {
  id: string;
  userId: string;
  kind:
    | 'shift_assigned'
    | 'shift_changed'
    | 'shift_unassigned'
    | 'shift_cancelled'
    | 'shift_released'
    | 'shift_available'
    | 'shift_reminder'
    | 'request_approved'
    | 'request_rejected'
    | 'leave_approved'
    | 'leave_rejected'
    | 'timesheet_sent_back'
    | 'timesheet_reminder'
    | 'record_flagged'
    | 'clock_correction_requested'
    | 'incident_reported'
    | 'incident_deadline'
    | 'credential_expiring'
    | 'broadcast';
  title: string;
  body: string;
  linkType: 'shift' | 'leave' | 'timesheet' | 'incident' | 'user' | 'none';
  linkId: string | null;
  readAt: string | null;
  createdAt: string;
};
export type Dashboard = {
  /** Latest start first; cancelled ones included */
  clockedInShifts: Shift[];
  /** The next five assigned shifts that have not ended */
  upcomingShifts: Shift[];
  /** The newest five */
  unreadAlerts: Alert[];
  unreadAlertCount: number;
  pendingRequestCount: number;
  pendingLeaveCount: number;
  /** Clocked-out shifts whose timesheet is not yet submitted */
  draftCount: number;
};
export type WakeUp = {
  start: string;
  end: string;
  reason: string;
};
export type SavedReport = {
  id: string;
  shiftId: string;
  authorId: string;
  tasksDone: string[];
  mood: number | null;
  mealsFluids: string;
  medicationGiven: boolean | null;
  medicationDetail: string;
  summary: string;
  handover: string;
  wakeUps: WakeUp[];
  status: 'draft' | 'submitted';
  updatedAt: string;
  submittedAt: string | null;
  /** The shift has been reassigned, so `id` is that of a note holding the report */
  isKeptAsNote: boolean;
};
export type ReportInput = {
  shiftId: string;
  clientTempId: string;
  status: 'draft' | 'submitted';
  tasksDone?: string[];
  mood?: number | null;
  mealsFluids?: string;
  medicationGiven?: boolean | null;
  medicationDetail?: string;
  summary?: string;
  handover?: string;
  wakeUps?: {
    start: string;
    end: string;
    reason?: string;
  }[];
};
export type Timesheet = {
  id: string;
  shiftId: string;
  workerId: string;
  start: string;
  end: string;
  breakMin: number;
  km: number;
  adjustmentReason: string | null;
  /** Elapsed minutes less the break and the sleepover period */
  workedMin: number;
  hours: number;
  sleepoverMin: number;
  wakeUpMin: number;
  crossesDaylightSavingChange: boolean;
  /** A `draft` with a `reviewerComment` was sent back */
  status: 'draft' | 'submitted' | 'approved';
  reviewerName: string | null;
  reviewerComment: string | null;
  reviewedAt: string | null;
  submittedAt: string | null;
  updatedAt: string;
};
export type TimesheetInput = {
  shiftId: string;
  clientTempId?: string;
  status: 'draft' | 'submitted';
  start: string;
  end: string;
  breakMin?: number;
  km?: number;
  adjustmentReason?: string | null;
};
export type Report = {
  id: string;
  shiftId: string;
  authorId: string;
  tasksDone: string[];
  mood: number | null;
  mealsFluids: string;
  medicationGiven: boolean | null;
  medicationDetail: string;
  summary: string;
  handover: string;
  wakeUps: WakeUp[];
  status: 'draft' | 'submitted';
  updatedAt: string;
  submittedAt: string | null;
} | null;
export type Handover = {
  authorName: string;
  text: string;
  submittedAt: string;
};
export type ShiftDetail = {
  id: string;
  clientId: string;
  client: ShiftClient;
  workerId: string | null;
  workerName: string | null;
  start: string;
  end: string;
  tasks: string[];
  notes: string;
  status: 'open' | 'requested' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  version: number;
  sleepoverStart: string | null;
  sleepoverEnd: string | null;
  seriesId: string | null;
  clockInAt: string | null;
  clockOutAt: string | null;
  /** The caller's pending request for this shift */
  ownRequestId: string | null;
  /** Empty when the caller may not see the client */
  medicalAlerts: string;
  canOpenClient: boolean;
  clientAccessEndsAt: string | null;
  clockEvents: ClockEvent[];
  shiftNotes: Note[];
  report: Report;
  timesheet: Timesheet & (object | null);
  handovers: Handover[];
  cancellation: {
    at: string;
    byName: string | null;
    reason: string | null;
  } | null;
  isClockCorrectionRequested: boolean;
};
export type Organization = {
  id: string;
  name: string;
  timeZone: string;
  clockRadiusM: number;
  onCallPhone: string | null;
};
export type CurrentUser = {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: 'worker' | 'coordinator';
  emailRosterChanges: boolean;
  organization: Organization;
};
export type Session = {
  token: string;
  user: CurrentUser;
};
export type OrganizationChoice = {
  organizations: {
    id: string;
    name: string;
  }[];
};
export type SignInResult = Session | OrganizationChoice;
export type SsoAuthorization = {
  authorizationUrl: string;
};
export type SsoStartInput = {
  email: string;
  /** The SHA-256 of the code verifier, in unpadded base64url. */
  codeChallenge: string;
  /** `alongside://sso` by default, or a URL on an origin in CORS_ORIGINS. */
  redirectUri?: string;
};
export type SsoEmailChallenge = {
  email: string;
  linkToken: string;
};
export type SsoExchangeResult = Session | SsoEmailChallenge;
export type SsoExchangeInput = {
  code: string;
  codeVerifier: string;
};
export type SsoLinkInput = {
  linkToken: string;
  codeVerifier: string;
  code: string;
};
export const {
  useRecordClockEventMutation,
  useCreateNoteMutation,
  useCreateIncidentMutation,
  useReviewIncidentMutation,
  useCreateIncidentFollowUpMutation,
  useMarkIncidentReportableMutation,
  useClearIncidentReportableMutation,
  useRecordIncidentNotificationMutation,
  useUploadPhotoMutation,
  useSaveCredentialMutation,
  useRemoveCredentialMutation,
  useSaveAvailabilityMutation,
  useSaveReportMutation,
  useSaveTimesheetMutation,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useStartSsoMutation,
  useExchangeSsoCodeMutation,
  useConfirmSsoLinkMutation,
} = injectedRtkApi;

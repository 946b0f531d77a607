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
    createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts`,
        method: 'POST',
        body: queryArg.shiftInput,
      }),
    }),
    listPastShifts: build.query<ListPastShiftsApiResponse, ListPastShiftsApiArg>({
      query: (queryArg) => ({
        url: `/shifts/past`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          from: queryArg['from'],
          to: queryArg.to,
          search: queryArg.search,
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
    checkShift: build.query<CheckShiftApiResponse, CheckShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/check`,
        method: 'POST',
        body: queryArg.shiftCheckInput,
      }),
    }),
    updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.shiftPatch,
      }),
    }),
    getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    cancelShift: build.mutation<CancelShiftApiResponse, CancelShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createShiftRequest: build.mutation<CreateShiftRequestApiResponse, CreateShiftRequestApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/requests`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listShiftRequests: build.query<ListShiftRequestsApiResponse, ListShiftRequestsApiArg>({
      query: (queryArg) => ({
        url: `/requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          shiftId: queryArg.shiftId,
        },
      }),
    }),
    listRequestEligibility: build.query<
      ListRequestEligibilityApiResponse,
      ListRequestEligibilityApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/eligibility`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    withdrawShiftRequest: build.mutation<
      WithdrawShiftRequestApiResponse,
      WithdrawShiftRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: 'POST',
      }),
    }),
    reviewShiftRequest: build.mutation<ReviewShiftRequestApiResponse, ReviewShiftRequestApiArg>({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}/review`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    releaseShift: build.mutation<ReleaseShiftApiResponse, ReleaseShiftApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/release`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listShiftCandidates: build.query<ListShiftCandidatesApiResponse, ListShiftCandidatesApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/candidates`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
        },
      }),
    }),
    alertAvailableWorkers: build.mutation<
      AlertAvailableWorkersApiResponse,
      AlertAvailableWorkersApiArg
    >({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/alert-workers`,
        method: 'POST',
      }),
    }),
    recordManualClockEvent: build.mutation<
      RecordManualClockEventApiResponse,
      RecordManualClockEventApiArg
    >({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/manual-clock`,
        method: 'POST',
        body: queryArg.manualClockInput,
      }),
    }),
    requestClockCorrection: build.mutation<
      RequestClockCorrectionApiResponse,
      RequestClockCorrectionApiArg
    >({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/clock-correction-requests`,
        method: 'POST',
        body: queryArg.clockCorrectionInput,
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
    getOfflineSnapshot: build.query<GetOfflineSnapshotApiResponse, GetOfflineSnapshotApiArg>({
      query: () => ({ url: `/offline-snapshot` }),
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
    listOwnTimesheets: build.query<ListOwnTimesheetsApiResponse, ListOwnTimesheetsApiArg>({
      query: (queryArg) => ({
        url: `/timesheets`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          from: queryArg['from'],
          to: queryArg.to,
          status: queryArg.status,
        },
      }),
    }),
    listTimesheetQueue: build.query<ListTimesheetQueueApiResponse, ListTimesheetQueueApiArg>({
      query: (queryArg) => ({
        url: `/timesheets/queue`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          view: queryArg.view,
        },
      }),
    }),
    previewTimesheetApproval: build.query<
      PreviewTimesheetApprovalApiResponse,
      PreviewTimesheetApprovalApiArg
    >({
      query: () => ({ url: `/timesheets/approval-preview` }),
    }),
    approveTimesheets: build.mutation<ApproveTimesheetsApiResponse, ApproveTimesheetsApiArg>({
      query: (queryArg) => ({
        url: `/timesheets/approve`,
        method: 'POST',
        body: queryArg.timesheetApprovalInput,
      }),
    }),
    getTimesheet: build.query<GetTimesheetApiResponse, GetTimesheetApiArg>({
      query: (queryArg) => ({
        url: `/timesheets/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    reviewTimesheet: build.mutation<ReviewTimesheetApiResponse, ReviewTimesheetApiArg>({
      query: (queryArg) => ({
        url: `/timesheets/${encodeURIComponent(String(queryArg.id))}/review`,
        method: 'POST',
        body: queryArg.timesheetReviewInput,
      }),
    }),
    listShiftHistory: build.query<ListShiftHistoryApiResponse, ListShiftHistoryApiArg>({
      query: (queryArg) => ({
        url: `/shifts/${encodeURIComponent(String(queryArg.id))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createLeave: build.mutation<CreateLeaveApiResponse, CreateLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave`,
        method: 'POST',
        body: queryArg.createLeaveBody,
      }),
    }),
    listLeave: build.query<ListLeaveApiResponse, ListLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          workerId: queryArg.workerId,
        },
      }),
    }),
    getLeave: build.query<GetLeaveApiResponse, GetLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    withdrawLeave: build.mutation<WithdrawLeaveApiResponse, WithdrawLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: 'POST',
      }),
    }),
    reviewLeave: build.mutation<ReviewLeaveApiResponse, ReviewLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave/${encodeURIComponent(String(queryArg.id))}/review`,
        method: 'POST',
        body: queryArg.reviewLeaveBody,
      }),
    }),
    cancelLeave: build.mutation<CancelLeaveApiResponse, CancelLeaveApiArg>({
      query: (queryArg) => ({
        url: `/leave/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    previewLeave: build.query<PreviewLeaveApiResponse, PreviewLeaveApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/leave/preview`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    recordLeave: build.mutation<RecordLeaveApiResponse, RecordLeaveApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/leave`,
        method: 'POST',
        body: queryArg.recordLeaveBody,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: (queryArg) => ({
        url: `/alerts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          unread: queryArg.unread,
        },
      }),
    }),
    getUnreadAlertCount: build.query<GetUnreadAlertCountApiResponse, GetUnreadAlertCountApiArg>({
      query: () => ({ url: `/alerts/unread-count` }),
    }),
    markAllAlertsRead: build.mutation<MarkAllAlertsReadApiResponse, MarkAllAlertsReadApiArg>({
      query: () => ({ url: `/alerts/read-all`, method: 'POST' }),
    }),
    markAlertRead: build.mutation<MarkAlertReadApiResponse, MarkAlertReadApiArg>({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
      }),
    }),
    createBroadcast: build.mutation<CreateBroadcastApiResponse, CreateBroadcastApiArg>({
      query: (queryArg) => ({
        url: `/broadcasts`,
        method: 'POST',
        body: queryArg.broadcastInput,
      }),
    }),
    createAssignment: build.mutation<CreateAssignmentApiResponse, CreateAssignmentApiArg>({
      query: (queryArg) => ({
        url: `/assignments`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listAssignments: build.query<ListAssignmentsApiResponse, ListAssignmentsApiArg>({
      query: (queryArg) => ({
        url: `/assignments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          workerId: queryArg.workerId,
          clientId: queryArg.clientId,
        },
      }),
    }),
    endAssignment: build.mutation<EndAssignmentApiResponse, EndAssignmentApiArg>({
      query: (queryArg) => ({
        url: `/assignments/end`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    countFutureShifts: build.query<CountFutureShiftsApiResponse, CountFutureShiftsApiArg>({
      query: (queryArg) => ({
        url: `/future-shifts/count`,
        params: {
          workerId: queryArg.workerId,
          clientId: queryArg.clientId,
        },
      }),
    }),
    createClient: build.mutation<CreateClientApiResponse, CreateClientApiArg>({
      query: (queryArg) => ({
        url: `/clients`,
        method: 'POST',
        body: queryArg.clientInput,
      }),
    }),
    listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
      query: (queryArg) => ({
        url: `/clients`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          active: queryArg.active,
        },
      }),
    }),
    getClient: build.query<GetClientApiResponse, GetClientApiArg>({
      query: (queryArg) => ({
        url: `/clients/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateClient: build.mutation<UpdateClientApiResponse, UpdateClientApiArg>({
      query: (queryArg) => ({
        url: `/clients/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.clientChanges,
      }),
    }),
    listClientTimeline: build.query<ListClientTimelineApiResponse, ListClientTimelineApiArg>({
      query: (queryArg) => ({
        url: `/clients/${encodeURIComponent(String(queryArg.id))}/timeline`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCoordinatorHome: build.query<GetCoordinatorHomeApiResponse, GetCoordinatorHomeApiArg>({
      query: () => ({ url: `/home` }),
    }),
    listHomeShifts: build.query<ListHomeShiftsApiResponse, ListHomeShiftsApiArg>({
      query: (queryArg) => ({
        url: `/home/shifts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          group: queryArg.group,
        },
      }),
    }),
    updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateOrganization: build.mutation<UpdateOrganizationApiResponse, UpdateOrganizationApiArg>({
      query: (queryArg) => ({
        url: `/organization`,
        method: 'PATCH',
        body: queryArg.organizationChanges,
      }),
    }),
    createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        method: 'POST',
        body: queryArg.userInput,
      }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          role: queryArg.role,
          active: queryArg.active,
          expiring: queryArg.expiring,
        },
      }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.userChanges,
      }),
    }),
    resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/invitation`,
        method: 'POST',
      }),
    }),
    importClients: build.mutation<ImportClientsApiResponse, ImportClientsApiArg>({
      query: (queryArg) => ({
        url: `/imports/clients`,
        method: 'POST',
        body: queryArg.body,
        params: {
          dryRun: queryArg.dryRun,
        },
      }),
    }),
    importUsers: build.mutation<ImportUsersApiResponse, ImportUsersApiArg>({
      query: (queryArg) => ({
        url: `/imports/users`,
        method: 'POST',
        body: queryArg.body,
        params: {
          dryRun: queryArg.dryRun,
          sendInvitations: queryArg.sendInvitations,
        },
      }),
    }),
    getClientTemplate: build.query<GetClientTemplateApiResponse, GetClientTemplateApiArg>({
      query: () => ({ url: `/imports/clients/template` }),
    }),
    getUserTemplate: build.query<GetUserTemplateApiResponse, GetUserTemplateApiArg>({
      query: () => ({ url: `/imports/users/template` }),
    }),
    getPayPeriodSummary: build.query<GetPayPeriodSummaryApiResponse, GetPayPeriodSummaryApiArg>({
      query: (queryArg) => ({
        url: `/payroll/summary`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    sendTimesheetReminders: build.mutation<
      SendTimesheetRemindersApiResponse,
      SendTimesheetRemindersApiArg
    >({
      query: (queryArg) => ({
        url: `/payroll/reminders`,
        method: 'POST',
        body: queryArg.timesheetReminderBody,
      }),
    }),
    listPayrollExports: build.query<ListPayrollExportsApiResponse, ListPayrollExportsApiArg>({
      query: (queryArg) => ({
        url: `/payroll/exports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    exportPayroll: build.query<ExportPayrollApiResponse, ExportPayrollApiArg>({
      query: (queryArg) => ({
        url: `/exports/payroll`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    exportIncidentRegister: build.query<
      ExportIncidentRegisterApiResponse,
      ExportIncidentRegisterApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/incidents`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    exportClientRecord: build.query<ExportClientRecordApiResponse, ExportClientRecordApiArg>({
      query: (queryArg) => ({
        url: `/exports/clients/${encodeURIComponent(String(queryArg.id))}/record`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    exportClientSupports: build.query<ExportClientSupportsApiResponse, ExportClientSupportsApiArg>({
      query: (queryArg) => ({
        url: `/exports/clients/${encodeURIComponent(String(queryArg.id))}/supports`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    previewShiftSeries: build.query<PreviewShiftSeriesApiResponse, PreviewShiftSeriesApiArg>({
      query: (queryArg) => ({
        url: `/shift-series/preview`,
        method: 'POST',
        body: queryArg.shiftSeriesInput,
      }),
    }),
    createShiftSeries: build.mutation<CreateShiftSeriesApiResponse, CreateShiftSeriesApiArg>({
      query: (queryArg) => ({
        url: `/shift-series`,
        method: 'POST',
        body: queryArg.shiftSeriesInput,
      }),
    }),
    getShiftSeries: build.query<GetShiftSeriesApiResponse, GetShiftSeriesApiArg>({
      query: (queryArg) => ({
        url: `/shift-series/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateShiftSeries: build.mutation<UpdateShiftSeriesApiResponse, UpdateShiftSeriesApiArg>({
      query: (queryArg) => ({
        url: `/shift-series/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.shiftSeriesPatch,
      }),
    }),
    previewShiftSeriesUpdate: build.query<
      PreviewShiftSeriesUpdateApiResponse,
      PreviewShiftSeriesUpdateApiArg
    >({
      query: (queryArg) => ({
        url: `/shift-series/${encodeURIComponent(String(queryArg.id))}/preview`,
        method: 'POST',
        body: queryArg.shiftSeriesPatch,
      }),
    }),
    previewShiftSeriesCancellation: build.query<
      PreviewShiftSeriesCancellationApiResponse,
      PreviewShiftSeriesCancellationApiArg
    >({
      query: (queryArg) => ({
        url: `/shift-series/${encodeURIComponent(String(queryArg.id))}/cancel/preview`,
        params: {
          fromShiftId: queryArg.fromShiftId,
        },
      }),
    }),
    cancelShiftSeries: build.mutation<CancelShiftSeriesApiResponse, CancelShiftSeriesApiArg>({
      query: (queryArg) => ({
        url: `/shift-series/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
        body: queryArg.body,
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
export type CreateShiftApiResponse = /** status 200 OK */ Shift | /** status 201 Created */ Shift;
export type CreateShiftApiArg = {
  shiftInput: ShiftInput;
};
export type ListPastShiftsApiResponse = /** status 200 OK */ PastShiftPage;
export type ListPastShiftsApiArg = {
  cursor?: string;
  limit?: number;
  from?: string;
  /** Inclusive */
  to?: string;
  /** Part of the client's preferred name */
  search?: string;
};
export type RecordClockEventApiResponse =
  /** status 200 OK */ ClockEvent | /** status 201 Created */ ClockEvent;
export type RecordClockEventApiArg = {
  id: string;
  clockInput: ClockInput;
};
export type CheckShiftApiResponse = /** status 200 OK */ AssignmentCheck;
export type CheckShiftApiArg = {
  shiftCheckInput: ShiftCheckInput;
};
export type UpdateShiftApiResponse = /** status 200 OK */ Shift;
export type UpdateShiftApiArg = {
  id: string;
  shiftPatch: ShiftPatch;
};
export type GetShiftApiResponse = /** status 200 OK */ ShiftDetail;
export type GetShiftApiArg = {
  id: string;
};
export type CancelShiftApiResponse = /** status 200 OK */ Shift;
export type CancelShiftApiArg = {
  id: string;
  body: {
    reason: string;
    version: number;
  };
};
export type CreateShiftRequestApiResponse =
  /** status 200 OK */ ShiftRequest | /** status 201 Created */ ShiftRequest;
export type CreateShiftRequestApiArg = {
  id: string;
  body: {
    message?: string;
    clientTempId?: string;
  };
};
export type ListShiftRequestsApiResponse = /** status 200 OK */ {
  items: ShiftRequest[];
  nextCursor: string | null;
};
export type ListShiftRequestsApiArg = {
  cursor?: string;
  limit?: number;
  /** `decided` is all but pending. The default is pending for a coordinator, else all */
  status?: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'decided';
  shiftId?: string;
};
export type ListRequestEligibilityApiResponse = /** status 200 OK */ {
  items: RequestEligibility[];
  nextCursor: string | null;
};
export type ListRequestEligibilityApiArg = {
  cursor?: string;
  limit?: number;
  from: string;
  to: string;
};
export type WithdrawShiftRequestApiResponse = /** status 200 OK */ ShiftRequest;
export type WithdrawShiftRequestApiArg = {
  id: string;
};
export type ReviewShiftRequestApiResponse = /** status 200 OK */ ShiftRequest;
export type ReviewShiftRequestApiArg = {
  id: string;
  body: {
    decision: 'approved' | 'rejected';
    comment?: string;
  };
};
export type ReleaseShiftApiResponse = /** status 200 OK */ Shift;
export type ReleaseShiftApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type ListShiftCandidatesApiResponse = /** status 200 OK */ ShiftCandidatePage;
export type ListShiftCandidatesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  search?: string;
};
export type AlertAvailableWorkersApiResponse = /** status 200 OK */ CoverAlertResult;
export type AlertAvailableWorkersApiArg = {
  id: string;
};
export type RecordManualClockEventApiResponse =
  /** status 200 OK */ ClockEvent | /** status 201 Created */ ClockEvent;
export type RecordManualClockEventApiArg = {
  id: string;
  manualClockInput: ManualClockInput;
};
export type RequestClockCorrectionApiResponse =
  /** status 200 OK */ ClockCorrectionRequest | /** status 201 Created */ ClockCorrectionRequest;
export type RequestClockCorrectionApiArg = {
  id: string;
  clockCorrectionInput: ClockCorrectionInput;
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
export type GetOfflineSnapshotApiResponse = /** status 200 OK */ OfflineSnapshot;
export type GetOfflineSnapshotApiArg = void;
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
export type ListOwnTimesheetsApiResponse = /** status 200 OK */ OwnTimesheetPage;
export type ListOwnTimesheetsApiArg = {
  cursor?: string;
  limit?: number;
  from?: string;
  /** Inclusive */
  to?: string;
  /** `to_do` is a clocked-out shift with no timesheet, a draft, or one sent back */
  status?: 'to_do' | 'submitted' | 'approved';
};
export type ListTimesheetQueueApiResponse = /** status 200 OK */ TimesheetQueuePage;
export type ListTimesheetQueueApiArg = {
  cursor?: string;
  limit?: number;
  /** `pending` has the earliest shift first; `history` has the latest decision first */
  view?: 'pending' | 'history';
};
export type PreviewTimesheetApprovalApiResponse = /** status 200 OK */ TimesheetApprovalPreview;
export type PreviewTimesheetApprovalApiArg = void;
export type ApproveTimesheetsApiResponse = /** status 200 OK */ TimesheetApprovalResult;
export type ApproveTimesheetsApiArg = {
  timesheetApprovalInput: TimesheetApprovalInput;
};
export type GetTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type GetTimesheetApiArg = {
  id: string;
};
export type ReviewTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type ReviewTimesheetApiArg = {
  id: string;
  timesheetReviewInput: TimesheetReviewInput;
};
export type ListShiftHistoryApiResponse = /** status 200 OK */ ShiftHistoryPage;
export type ListShiftHistoryApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type CreateLeaveApiResponse =
  /** status 200 OK */ LeaveApplication | /** status 201 Created */ LeaveApplication;
export type CreateLeaveApiArg = {
  createLeaveBody: CreateLeaveBody;
};
export type ListLeaveApiResponse = /** status 200 OK */ {
  items: LeaveApplication[];
  nextCursor: string | null;
};
export type ListLeaveApiArg = {
  cursor?: string;
  limit?: number;
  /** pending lists the soonest first; decided, the latest decision first */
  status?: 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'decided';
  workerId?: string;
};
export type GetLeaveApiResponse = /** status 200 OK */ LeaveApplication;
export type GetLeaveApiArg = {
  id: string;
};
export type WithdrawLeaveApiResponse = /** status 200 OK */ LeaveApplication;
export type WithdrawLeaveApiArg = {
  id: string;
};
export type ReviewLeaveApiResponse = /** status 200 OK */ LeaveApplication;
export type ReviewLeaveApiArg = {
  id: string;
  reviewLeaveBody: ReviewLeaveBody;
};
export type CancelLeaveApiResponse = /** status 200 OK */ LeaveApplication;
export type CancelLeaveApiArg = {
  id: string;
  body: {
    comment?: string;
  };
};
export type PreviewLeaveApiResponse = /** status 200 OK */ LeaveImpact;
export type PreviewLeaveApiArg = {
  id: string;
  startDate: string;
  endDate: string;
};
export type RecordLeaveApiResponse =
  /** status 200 OK */ LeaveApplication | /** status 201 Created */ LeaveApplication;
export type RecordLeaveApiArg = {
  id: string;
  recordLeaveBody: RecordLeaveBody;
};
export type ListAlertsApiResponse = /** status 200 OK */ AlertPage;
export type ListAlertsApiArg = {
  cursor?: string;
  limit?: number;
  /** `true` leaves out alerts that have been read */
  unread?: string;
};
export type GetUnreadAlertCountApiResponse = /** status 200 OK */ UnreadAlertCount;
export type GetUnreadAlertCountApiArg = void;
export type MarkAllAlertsReadApiResponse = /** status 200 OK */ EmptyResponse;
export type MarkAllAlertsReadApiArg = void;
export type MarkAlertReadApiResponse = /** status 200 OK */ Alert;
export type MarkAlertReadApiArg = {
  id: string;
};
export type CreateBroadcastApiResponse =
  /** status 200 OK */ Broadcast | /** status 201 Created */ Broadcast;
export type CreateBroadcastApiArg = {
  broadcastInput: BroadcastInput;
};
export type CreateAssignmentApiResponse =
  /** status 200 OK */ Assignment | /** status 201 Created */ Assignment;
export type CreateAssignmentApiArg = {
  body: {
    workerId: string;
    clientId: string;
    clientTempId?: string;
  };
};
export type ListAssignmentsApiResponse = /** status 200 OK */ {
  items: Assignment[];
  nextCursor: string | null;
};
export type ListAssignmentsApiArg = {
  cursor?: string;
  limit?: number;
  workerId?: string;
  clientId?: string;
};
export type EndAssignmentApiResponse = /** status 200 OK */ EndedAssignment;
export type EndAssignmentApiArg = {
  body: {
    workerId: string;
    clientId: string;
  };
};
export type CountFutureShiftsApiResponse = /** status 200 OK */ FutureShiftCount;
export type CountFutureShiftsApiArg = {
  workerId?: string;
  clientId?: string;
};
export type CreateClientApiResponse =
  /** status 200 OK */ Client | /** status 201 Created */ Client;
export type CreateClientApiArg = {
  clientInput: ClientInput;
};
export type ListClientsApiResponse = /** status 200 OK */ {
  items: ClientSummary[];
  nextCursor: string | null;
};
export type ListClientsApiArg = {
  cursor?: string;
  limit?: number;
  /** Part of a preferred name or suburb */
  search?: string;
  /** A worker's list holds only active clients */
  active?: string;
};
export type GetClientApiResponse = /** status 200 OK */ Client;
export type GetClientApiArg = {
  id: string;
};
export type UpdateClientApiResponse = /** status 200 OK */ Client;
export type UpdateClientApiArg = {
  id: string;
  clientChanges: ClientChanges;
};
export type ListClientTimelineApiResponse = /** status 200 OK */ {
  items: TimelineEntry[];
  nextCursor: string | null;
};
export type ListClientTimelineApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetCoordinatorHomeApiResponse = /** status 200 OK */ CoordinatorHome;
export type GetCoordinatorHomeApiArg = void;
export type ListHomeShiftsApiResponse = /** status 200 OK */ {
  items: Shift[];
  nextCursor: string | null;
};
export type ListHomeShiftsApiArg = {
  cursor?: string;
  limit?: number;
  group: HomeShiftGroup;
};
export type UpdateCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type UpdateCurrentUserApiArg = {
  body: {
    emailRosterChanges: boolean;
  };
};
export type GetCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type UpdateOrganizationApiResponse = /** status 200 OK */ Organization;
export type UpdateOrganizationApiArg = {
  organizationChanges: OrganizationChanges;
};
export type CreateUserApiResponse = /** status 200 OK */ User | /** status 201 Created */ User;
export type CreateUserApiArg = {
  userInput: UserInput;
};
export type ListUsersApiResponse = /** status 200 OK */ {
  items: User[];
  nextCursor: string | null;
};
export type ListUsersApiArg = {
  cursor?: string;
  limit?: number;
  /** Part of a name or an email address */
  search?: string;
  role?: 'worker' | 'coordinator';
  active?: string;
  /** `true` keeps users with a credential that is expiring or has expired */
  expiring?: string;
};
export type GetUserApiResponse = /** status 200 OK */ UserDetail;
export type GetUserApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  id: string;
  userChanges: UserChanges;
};
export type ResendInvitationApiResponse = /** status 200 OK */ EmptyResponse;
export type ResendInvitationApiArg = {
  id: string;
};
export type ImportClientsApiResponse = /** status 200 OK */ ImportResult;
export type ImportClientsApiArg = {
  /** `true` previews the import and saves nothing */
  dryRun?: string;
  body: {
    file: Blob;
    clientTempId?: string;
  };
};
export type ImportUsersApiResponse = /** status 200 OK */ ImportResult;
export type ImportUsersApiArg = {
  /** `true` previews the import and saves nothing */
  dryRun?: string;
  /** `true` emails each user who is added */
  sendInvitations?: string;
  body: {
    file: Blob;
    clientTempId?: string;
  };
};
export type GetClientTemplateApiResponse = /** status 200 OK */ Blob;
export type GetClientTemplateApiArg = void;
export type GetUserTemplateApiResponse = /** status 200 OK */ Blob;
export type GetUserTemplateApiArg = void;
export type GetPayPeriodSummaryApiResponse = /** status 200 OK */ PayPeriodSummary;
export type GetPayPeriodSummaryApiArg = {
  from: string;
  to: string;
};
export type SendTimesheetRemindersApiResponse =
  /** status 200 OK */ TimesheetReminder | /** status 201 Created */ TimesheetReminder;
export type SendTimesheetRemindersApiArg = {
  timesheetReminderBody: TimesheetReminderBody;
};
export type ListPayrollExportsApiResponse = /** status 200 OK */ {
  items: PayrollExport[];
  nextCursor: string | null;
};
export type ListPayrollExportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ExportPayrollApiResponse = /** status 200 OK */ Blob;
export type ExportPayrollApiArg = {
  from: string;
  to: string;
};
export type ExportIncidentRegisterApiResponse = /** status 200 OK */ Blob;
export type ExportIncidentRegisterApiArg = {
  from?: string;
  to?: string;
};
export type ExportClientRecordApiResponse = /** status 200 OK */ Blob;
export type ExportClientRecordApiArg = {
  id: string;
  from: string;
  to: string;
};
export type ExportClientSupportsApiResponse = /** status 200 OK */ Blob;
export type ExportClientSupportsApiArg = {
  id: string;
  from: string;
  to: string;
};
export type PreviewShiftSeriesApiResponse = /** status 200 OK */ SeriesOutcome;
export type PreviewShiftSeriesApiArg = {
  shiftSeriesInput: ShiftSeriesInput;
};
export type CreateShiftSeriesApiResponse =
  /** status 200 OK */ SavedShiftSeries | /** status 201 Created */ SavedShiftSeries;
export type CreateShiftSeriesApiArg = {
  shiftSeriesInput: ShiftSeriesInput;
};
export type GetShiftSeriesApiResponse = /** status 200 OK */ ShiftSeries;
export type GetShiftSeriesApiArg = {
  id: string;
};
export type UpdateShiftSeriesApiResponse = /** status 200 OK */ SavedShiftSeries;
export type UpdateShiftSeriesApiArg = {
  id: string;
  shiftSeriesPatch: ShiftSeriesPatch;
};
export type PreviewShiftSeriesUpdateApiResponse = /** status 200 OK */ SeriesOutcome;
export type PreviewShiftSeriesUpdateApiArg = {
  id: string;
  shiftSeriesPatch: ShiftSeriesPatch;
};
export type PreviewShiftSeriesCancellationApiResponse = /** status 200 OK */ SeriesCancellation;
export type PreviewShiftSeriesCancellationApiArg = {
  id: string;
  /** The first shift of "this and later" */
  fromShiftId: string;
};
export type CancelShiftSeriesApiResponse = /** status 200 OK */ SeriesCancellation;
export type CancelShiftSeriesApiArg = {
  id: string;
  body: {
    /** The first shift of "this and later" */
    fromShiftId: string;
    version: number;
    reason: string;
  };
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
export type ShiftInput = {
  clientId: string;
  /** Null leaves or makes the shift open */
  workerId?: string | null;
  start: string;
  end: string;
  sleepoverStart?: string | null;
  sleepoverEnd?: string | null;
  tasks?: string[];
  notes?: string;
  clientTempId?: string;
};
export type ClockKind = 'in' | 'out';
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
export type WorkedShift = {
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
  /** The first clock event that an ended shift lacks */
  missingClockKind: ClockKind | null;
  isReportSubmitted: boolean;
  timesheet: Timesheet | null;
};
export type PastShiftPage = {
  items: WorkedShift[];
  nextCursor: string | null;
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
export type AssignmentFinding = {
  code:
    | 'worker_inactive'
    | 'shift_overlap'
    | 'on_leave'
    | 'screening_expired'
    | 'shift_ended'
    | 'former_worker'
    | 'marked_unavailable'
    | 'credential_expired'
    | 'short_shift'
    | 'daily_hours'
    | 'daily_span'
    | 'weekly_hours'
    | 'short_rest_before'
    | 'short_rest_after';
  message: string;
};
export type AssignmentCheck = {
  /** Any of these refuses the assignment */
  violations: AssignmentFinding[];
  warnings: AssignmentFinding[];
  /** The worker's hours in the shift's week, without the shift */
  weekHours: number;
  /** The shift would give the worker access to its client */
  createsAssignment: boolean;
};
export type ShiftCheckInput = {
  clientId: string;
  /** Null leaves or makes the shift open */
  workerId?: string | null;
  start: string;
  end: string;
  sleepoverStart?: string | null;
  sleepoverEnd?: string | null;
  /** The shift that is being edited */
  shiftId?: string;
};
export type ShiftPatch = {
  clientId?: string;
  /** Null leaves or makes the shift open */
  workerId?: string | null;
  start?: string;
  end?: string;
  sleepoverStart?: string | null;
  sleepoverEnd?: string | null;
  tasks?: string[];
  notes?: string;
  version: number;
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
export type WakeUp = {
  start: string;
  end: string;
  reason: string;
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
};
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
  report: Report | null;
  timesheet: Timesheet | null;
  handovers: Handover[];
  cancellation: {
    at: string;
    byName: string | null;
    reason: string | null;
  } | null;
  isClockCorrectionRequested: boolean;
};
export type RequestedShift = {
  start: string;
  end: string;
  /** Null when the caller may not see the client */
  clientName: string | null;
  suburb: string;
};
export type CompetingRequest = {
  id: string;
  workerId: string;
  workerName: string;
};
export type ShiftRequest = {
  id: string;
  shiftId: string;
  shift: RequestedShift;
  workerId: string;
  workerName: string;
  message: string | null;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
  reviewerName: string | null;
  reviewerComment: string | null;
  reviewedAt: string | null;
  createdAt: string;
  /** On a coordinator's pending request */
  check?: {
    /** Any of these refuses the assignment */
    violations: AssignmentFinding[];
    warnings: AssignmentFinding[];
    /** The worker's hours in the shift's week, without the shift */
    weekHours: number;
    /** The shift would give the worker access to its client */
    createsAssignment: boolean;
  };
  /** The shift's other pending requests; always empty for a worker */
  otherRequests: CompetingRequest[];
};
export type RequestEligibility = {
  /** Any of these refuses the assignment */
  violations: AssignmentFinding[];
  warnings: AssignmentFinding[];
  shiftId: string;
};
export type ShiftCandidate = {
  workerId: string;
  workerName: string;
  phone: string | null;
  /** Any of these refuses the assignment */
  violations: AssignmentFinding[];
  warnings: AssignmentFinding[];
  /** The worker's hours in the shift's week, without the shift */
  weekHours: number;
  /** The shift would give the worker access to its client */
  createsAssignment: boolean;
  /** Completed shifts with this shift's client */
  completedShiftCount: number;
  /** The worker has a pending request for this shift */
  hasRequested: boolean;
};
export type ShiftCandidatePage = {
  items: ShiftCandidate[];
  nextCursor: string | null;
  shift: Shift;
  /** The workers whom alertAvailableWorkers would alert */
  availableCount: number;
};
export type CoverAlertResult = {
  recipientCount: number;
};
export type ManualClockInput = {
  kind: 'in' | 'out';
  /** When the worker started or finished */
  deviceAt: string;
  reason: string;
  clientTempId?: string;
};
export type ClockCorrectionRequest = {
  shiftId: string;
  createdAt: string;
};
export type ClockCorrectionInput = {
  message?: string | null;
  clientTempId?: string;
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
export type CredentialStatus = 'valid' | 'expiring' | 'expired';
export type Credential = {
  workerId: string;
  type: 'worker_screening' | 'first_aid' | 'cpr' | 'working_with_children' | 'driver_licence';
  number: string;
  /** The last date on which the credential is valid */
  expiryDate: string;
  status: CredentialStatus;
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
    | 'leave_cancelled'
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
export type Assignment = {
  workerId: string;
  workerName: string;
  clientId: string;
  clientName: string;
  clientSuburb: string;
  clientPhotoUrl: string | null;
  createdAt: string;
  endedAt: string | null;
};
export type Client = {
  id: string;
  orgId: string;
  preferredName: string;
  dob: string;
  address: string;
  suburb: string;
  lat: number | null;
  lng: number | null;
  supportNeeds: string;
  communication: string;
  medicalAlerts: string;
  emergencyContact: string;
  goals: string;
  photoUrl: string | null;
  active: boolean;
  /** Empty for a worker whose assignment has ended */
  handovers: Handover[];
  /** When a worker whose assignment has ended loses access to this profile */
  accessEndsAt: string | null;
  /** For coordinators only */
  legalName?: string;
  /** For coordinators only */
  ndisNumber?: string;
  /** For coordinators only */
  assignments?: Assignment[];
};
export type OfflineSnapshot = {
  shifts: ShiftDetail[];
  clients: Client[];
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
export type OwnTimesheetPage = {
  items: WorkedShift[];
  nextCursor: string | null;
  /** For all dates */
  toDoCount: number;
  /** Of submitted and approved timesheets, whatever `status`; null without both dates */
  totals: {
    hours: number;
    approvedHours: number;
    submittedHours: number;
    km: number;
  } | null;
};
export type TimesheetConcern =
  'flagged' | 'adjusted' | 'late_finish' | 'overlapping' | 'resubmitted';
export type TimesheetDetail = {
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
  workerName: string;
  clientName: string;
  shiftStart: string;
  shiftEnd: string;
  clockInAt: string | null;
  clockOutAt: string | null;
  clockEvents: ClockEvent[];
  /** The distinct flags of `clockEvents` */
  flags: RecordFlag[];
  /** Why "Approve all" leaves this timesheet out; empty for a worker */
  concerns: TimesheetConcern[];
  report: Report | null;
};
export type TimesheetQueuePage = {
  items: TimesheetDetail[];
  nextCursor: string | null;
};
export type TimesheetApprovalPreview = {
  ids: string[];
  count: number;
  hours: number;
  /** More timesheets qualify than one approval can take */
  hasMore: boolean;
};
export type TimesheetApprovalResult = {
  count: number;
  hours: number;
  /** Decided or changed since the preview */
  skippedIds: string[];
};
export type TimesheetApprovalInput = {
  ids: string[];
};
export type TimesheetReviewInput = {
  decision: 'approved' | 'rejected';
  comment?: string | null;
  /** The status on the coordinator's screen. Any other current status answers 409 */
  expectedStatus?: 'submitted' | 'approved';
  /** The `submittedAt` on the coordinator's screen. A later submission answers 409 */
  expectedSubmittedAt?: string | null;
};
export type ShiftHistoryEntry = {
  id: string;
  at: string;
  /** Null for an automatic change */
  actorName: string | null;
  title: string;
  /** One line of user-facing text for each value */
  details: string[];
  reason: string | null;
};
export type ShiftHistoryPage = {
  items: ShiftHistoryEntry[];
  nextCursor: string | null;
};
export type Absence = {
  id: string;
  workerId: string;
  workerName: string;
  startDate: string;
  /** Inclusive */
  endDate: string;
  partialDay: boolean;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
};
export type LeaveApplication = {
  id: string;
  workerId: string;
  workerName: string;
  startDate: string;
  /** Inclusive */
  endDate: string;
  partialDay: boolean;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
  type: 'annual' | 'personal' | 'unpaid' | 'other';
  hours: number | null;
  /** Calendar days */
  dayCount: number;
  reason: string;
  /** Status is withdrawn because a coordinator cancelled it */
  isCancelled: boolean;
  reviewerName: string | null;
  reviewerComment: string | null;
  reviewedAt: string | null;
  createdAt: string;
  /** Before a decision, the worker's shifts in the period that have not started. After approval, for a coordinator, the shifts that it reopened, as they are now */
  affectedShifts: Shift[];
  /** For a coordinator, the first 20 of other workers' pending and approved leave */
  otherAbsences: Absence[];
  otherAbsenceCount: number;
};
export type CreateLeaveBody = {
  clientTempId?: string;
  type: 'annual' | 'personal' | 'unpaid' | 'other';
  startDate: string;
  endDate: string;
  partialDay?: boolean;
  hours?: number | null;
  reason?: string;
};
export type ReviewLeaveBody = {
  decision: 'approved' | 'rejected';
  comment?: string;
  /** For partial-day leave, the affected shifts to reopen. Whole days reopen them all */
  reopenShiftIds?: string[];
};
export type LeaveImpact = {
  /** Before a decision, the worker's shifts in the period that have not started. After approval, for a coordinator, the shifts that it reopened, as they are now */
  affectedShifts: Shift[];
  /** For a coordinator, the first 20 of other workers' pending and approved leave */
  otherAbsences: Absence[];
  otherAbsenceCount: number;
};
export type RecordLeaveBody = {
  clientTempId?: string;
  type: 'annual' | 'personal' | 'unpaid' | 'other';
  startDate: string;
  endDate: string;
  partialDay?: boolean;
  hours?: number | null;
  reason?: string;
  comment?: string;
  /** For partial-day leave, the affected shifts to reopen. Whole days reopen them all */
  reopenShiftIds?: string[];
};
export type AlertPage = {
  items: Alert[];
  nextCursor: string | null;
  unreadCount: number;
};
export type UnreadAlertCount = {
  count: number;
};
export type Broadcast = {
  id: string;
  recipientCount: number;
};
export type BroadcastInput = {
  title: string;
  body: string;
  /** Omit it to alert every active user except the sender */
  userIds?: string[];
  clientTempId?: string;
};
export type EndedAssignment = {
  workerId: string;
  workerName: string;
  clientId: string;
  clientName: string;
  clientSuburb: string;
  clientPhotoUrl: string | null;
  createdAt: string;
  endedAt: string | null;
  reopenedShiftCount: number;
};
export type FutureShiftCount = {
  count: number;
};
export type ClientInput = {
  preferredName: string;
  dob: string;
  address: string;
  suburb?: string;
  legalName?: string;
  ndisNumber?: string;
  lat?: number | null;
  lng?: number | null;
  supportNeeds?: string;
  communication?: string;
  medicalAlerts?: string;
  emergencyContact?: string;
  goals?: string;
  clientTempId?: string;
};
export type ClientSummary = {
  id: string;
  preferredName: string;
  suburb: string;
  photoUrl: string | null;
  active: boolean;
  hasMedicalAlerts: boolean;
};
export type ClientChanges = {
  preferredName?: string;
  dob?: string;
  address?: string;
  suburb?: string;
  legalName?: string;
  ndisNumber?: string;
  lat?: number | null;
  lng?: number | null;
  supportNeeds?: string;
  communication?: string;
  medicalAlerts?: string;
  emergencyContact?: string;
  goals?: string;
  active?: boolean;
};
export type TimelineEntry =
  | {
      /** The id of the note, report or incident */
      id: string;
      occurredAt: string;
      shiftId: string | null;
      authorName: string;
      /** A note's body, a report's summary or an incident's description */
      text: string;
      photoUrls: string[];
      type: 'note';
    }
  | {
      /** The id of the note, report or incident */
      id: string;
      occurredAt: string;
      shiftId: string | null;
      authorName: string;
      /** A note's body, a report's summary or an incident's description */
      text: string;
      photoUrls: string[];
      type: 'report';
      mood: number | null;
    }
  | {
      /** The id of the note, report or incident */
      id: string;
      occurredAt: string;
      shiftId: string | null;
      authorName: string;
      /** A note's body, a report's summary or an incident's description */
      text: string;
      photoUrls: string[];
      type: 'incident';
      category: 'injury' | 'behaviour' | 'medication' | 'property' | 'abuse_or_neglect' | 'other';
      severity: 'low' | 'medium' | 'high' | 'critical';
    };
export type SeriousIncident = {
  id: string;
  clientName: string | null;
  reporterName: string;
  category: 'injury' | 'behaviour' | 'medication' | 'property' | 'abuse_or_neglect' | 'other';
  severity: 'low' | 'medium' | 'high' | 'critical';
  status: 'submitted' | 'under_review' | 'closed';
  occurredAt: string;
  nextNotificationDueAt: string | null;
};
export type ShiftPreview = {
  items: Shift[];
  totalCount: number;
};
export type CoordinatorHome = {
  /** Today in the organization's time zone */
  date: string;
  todayCounts: {
    total: number;
    onShift: number;
    late: number;
    unfilled: number;
    finished: number;
  };
  seriousIncidents: {
    items: SeriousIncident[];
    totalCount: number;
  };
  missingClockIns: ShiftPreview;
  missingClockOuts: ShiftPreview;
  unfilledSoon: ShiftPreview;
  unreadAlerts: {
    items: Alert[];
    totalCount: number;
  };
  queueCounts: {
    requests: number;
    timesheets: number;
    leave: number;
    incidents: number;
  };
  setupProgress: {
    hasClient: boolean;
    hasWorker: boolean;
    hasShift: boolean;
  };
};
export type HomeShiftGroup =
  | 'today'
  | 'on_shift'
  | 'late'
  | 'unfilled'
  | 'finished'
  | 'missing_clock_in'
  | 'missing_clock_out'
  | 'unfilled_soon';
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
export type OrganizationChanges = {
  name?: string;
  timeZone?: string;
  clockRadiusM?: number;
  onCallPhone?: string | null;
};
export type User = {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: 'worker' | 'coordinator';
  phone: string | null;
  payrollId: string | null;
  active: boolean;
  /** The status of the credential that expires first; null when none is recorded */
  credentialStatus: CredentialStatus | null;
};
export type UserInput = {
  name: string;
  email: string;
  role: 'worker' | 'coordinator';
  phone?: string | null;
  payrollId?: string | null;
  clientTempId?: string;
};
export type UserDetail = {
  id: string;
  orgId: string;
  name: string;
  email: string;
  role: 'worker' | 'coordinator';
  phone: string | null;
  payrollId: string | null;
  active: boolean;
  /** The status of the credential that expires first; null when none is recorded */
  credentialStatus: CredentialStatus | null;
  assignments: Assignment[];
  /** The first few; the roster lists the rest */
  upcomingShifts: Shift[];
};
export type UserChanges = {
  name?: string;
  email?: string;
  role?: 'worker' | 'coordinator';
  phone?: string | null;
  payrollId?: string | null;
  active?: boolean;
};
export type ImportRow = {
  rowNumber: number;
  name: string;
  /** A client's date of birth in words, or a user's email */
  detail: string;
};
export type ImportProblem = {
  rowNumber: number;
  /** The file's heading; null for the whole row */
  column: string | null;
  message: string;
};
export type ImportResult = {
  isSaved: boolean;
  newRows: ImportRow[];
  /** Already in Alongside, and left unchanged */
  existingRows: ImportRow[];
  /** Exact copies of an earlier row, skipped */
  repeatedRows: ImportRow[];
  /** The first 1,000 */
  problems: ImportProblem[];
  problemCount: number;
  ignoredColumns: string[];
};
export type PayrollBlockerCounts = {
  no_timesheet: number;
  not_submitted: number;
  not_approved: number;
};
export type PayrollBlocker = {
  reason: 'no_timesheet' | 'not_submitted' | 'not_approved';
  shiftId: string;
  timesheetId: string | null;
  clientName: string;
  start: string;
  end: string;
};
export type PayPeriodWorker = {
  workerId: string;
  workerName: string;
  payrollId: string | null;
  timesheetCount: number;
  hours: number;
  km: number;
  blockerCounts: PayrollBlockerCounts;
  /** The earliest 10 */
  blockers: PayrollBlocker[];
  /** Active, with a timesheet still to submit */
  canBeReminded: boolean;
};
export type PayrollAdjustment = {
  mark: 'late' | 'changed';
  shiftId: string;
  timesheetId: string;
  workerName: string;
  clientName: string;
  start: string;
  end: string;
  hours: number;
  km: number;
  previousHours: number | null;
  previousKm: number | null;
  alreadyExportedAt: string | null;
};
export type PayPeriodSummary = {
  from: string;
  to: string;
  workers: PayPeriodWorker[];
  /** The period's approved timesheets; the sum of workers */
  totals: {
    timesheetCount: number;
    hours: number;
    km: number;
  };
  /** Rows from earlier periods that the export adds */
  earlierTotals: {
    timesheetCount: number;
    hours: number;
    km: number;
  };
  blockerCounts: PayrollBlockerCounts;
  unfinishedShiftCount: number;
  lateCount: number;
  changedCount: number;
  /** The first 100 late or changed rows */
  adjustments: PayrollAdjustment[];
  /** Rows that an earlier export listed with the same values */
  alreadyExportedCount: number;
  /** Timesheets sent back after export and not yet approved again */
  reopenedCount: number;
  /** Dates between the last exported period and this one */
  skippedDates: {
    from: string;
    to: string;
  } | null;
  /** The last export of exactly these dates */
  lastExportedAt: string | null;
};
export type TimesheetReminder = {
  workerCount: number;
};
export type TimesheetReminderBody = {
  from: string;
  to: string;
  /** Omit to remind every worker */
  workerIds?: string[];
  clientTempId?: string;
};
export type PayrollExport = {
  id: string;
  from: string;
  to: string;
  timesheetCount: number;
  hours: number;
  km: number;
  exportedByName: string;
  createdAt: string;
};
export type SeriesClash = {
  date: string;
  start: string;
  end: string;
  violations: AssignmentFinding[];
};
export type SeriesWarning = {
  code:
    | 'worker_inactive'
    | 'shift_overlap'
    | 'on_leave'
    | 'screening_expired'
    | 'shift_ended'
    | 'former_worker'
    | 'marked_unavailable'
    | 'credential_expired'
    | 'short_shift'
    | 'daily_hours'
    | 'daily_span'
    | 'weekly_hours'
    | 'short_rest_before'
    | 'short_rest_after';
  message: string;
  dates: string[];
};
export type SeriesOutcome = {
  /** The shifts that are created or follow the edit */
  dates: string[];
  /** Left open, because the worker isn't free */
  clashes: SeriesClash[];
  warnings: SeriesWarning[];
  /** Daylight saving moves a time on these dates */
  adjustedDates: string[];
  /** Shifts that the new pattern does not include */
  cancelledDates: string[];
  /** Shifts still to finish that are left alone: edited singly, or started */
  keptDates: string[];
  /** Shifts that are taken from their current worker */
  unassignedShiftCount: number;
  /** The worker gains access to the client */
  createsAssignment: boolean;
};
export type ShiftSeriesInput = {
  /** Null leaves or makes the shifts open */
  workerId?: string | null;
  endDate?: string | null;
  startTime: string;
  /** On the next day when it is at or before startTime */
  endTime: string;
  sleepoverStartTime?: string | null;
  sleepoverEndTime?: string | null;
  weekdays: number[];
  intervalWeeks: number;
  tasks?: string[];
  notes?: string;
  clientTempId?: string;
  clientId: string;
  startDate: string;
};
export type SavedShiftSeries = {
  id: string;
  clientId: string;
  clientName: string;
  workerId: string | null;
  workerName: string | null;
  /** The first date of the current pattern */
  startDate: string;
  endDate: string | null;
  startTime: string;
  endTime: string;
  sleepoverStartTime: string | null;
  sleepoverEndTime: string | null;
  weekdays: number[];
  intervalWeeks: number;
  tasks: string[];
  notes: string;
  /** Later shifts are created as their dates come near */
  generatedThroughDate: string;
  version: number;
  outcome: SeriesOutcome;
};
export type ShiftSeries = {
  id: string;
  clientId: string;
  clientName: string;
  workerId: string | null;
  workerName: string | null;
  /** The first date of the current pattern */
  startDate: string;
  endDate: string | null;
  startTime: string;
  endTime: string;
  sleepoverStartTime: string | null;
  sleepoverEndTime: string | null;
  weekdays: number[];
  intervalWeeks: number;
  tasks: string[];
  notes: string;
  /** Later shifts are created as their dates come near */
  generatedThroughDate: string;
  version: number;
};
export type ShiftSeriesPatch = {
  /** Null leaves or makes the shifts open */
  workerId?: string | null;
  endDate?: string | null;
  startTime?: string;
  /** On the next day when it is at or before startTime */
  endTime?: string;
  sleepoverStartTime?: string | null;
  sleepoverEndTime?: string | null;
  weekdays?: number[];
  intervalWeeks?: number;
  tasks?: string[];
  notes?: string;
  /** The first shift of "this and later" */
  fromShiftId: string;
  version: number;
};
export type SeriesCancellation = {
  /** The current version of the series */
  version: number;
  cancelledDates: string[];
  /** Shifts still to finish that are left alone: edited singly, or started */
  keptDates: string[];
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
  useCreateShiftMutation,
  useRecordClockEventMutation,
  useUpdateShiftMutation,
  useCancelShiftMutation,
  useCreateShiftRequestMutation,
  useWithdrawShiftRequestMutation,
  useReviewShiftRequestMutation,
  useReleaseShiftMutation,
  useAlertAvailableWorkersMutation,
  useRecordManualClockEventMutation,
  useRequestClockCorrectionMutation,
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
  useApproveTimesheetsMutation,
  useReviewTimesheetMutation,
  useCreateLeaveMutation,
  useWithdrawLeaveMutation,
  useReviewLeaveMutation,
  useCancelLeaveMutation,
  useRecordLeaveMutation,
  useMarkAllAlertsReadMutation,
  useMarkAlertReadMutation,
  useCreateBroadcastMutation,
  useCreateAssignmentMutation,
  useEndAssignmentMutation,
  useCreateClientMutation,
  useUpdateClientMutation,
  useUpdateCurrentUserMutation,
  useUpdateOrganizationMutation,
  useCreateUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useImportClientsMutation,
  useImportUsersMutation,
  useSendTimesheetRemindersMutation,
  useCreateShiftSeriesMutation,
  useUpdateShiftSeriesMutation,
  useCancelShiftSeriesMutation,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useStartSsoMutation,
  useExchangeSsoCodeMutation,
  useConfirmSsoLinkMutation,
} = injectedRtkApi;

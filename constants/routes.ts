/** Every in-app address. Features link to each other through these, never by import. */
export const ROUTES = {
  // Both roles
  alerts: '/alerts',
  clients: '/clients',
  client: (id: string): string => `/clients/${id}`,
  incidents: '/incidents',
  incident: (id: string): string => `/incidents/${id}`,
  newIncident: (shiftId?: string): string =>
    `/incidents/new${shiftId ? `?shiftId=${shiftId}` : ''}`,
  settings: '/settings',
  sync: '/sync',
  editUnsentNote: (shiftId: string, itemId: string): string =>
    `/shifts/${shiftId}/note?itemId=${itemId}`,
  editUnsentIncident: (itemId: string): string => `/incidents/new?itemId=${itemId}`,

  // Support workers
  dashboard: '/',
  roster: '/roster',
  openShifts: '/roster?tab=open',
  requests: '/requests',
  pastShifts: '/past-shifts',
  timesheets: '/timesheets',
  leave: '/leave',
  newLeave: '/leave/new',
  availability: '/availability',
  shift: (id: string): string => `/shifts/${id}`,
  pastShift: (id: string): string => `/shifts/${id}?mode=read-only`,
  note: (shiftId: string): string => `/shifts/${shiftId}/note`,
  report: (shiftId: string): string => `/shifts/${shiftId}/report`,
  timesheet: (shiftId: string): string => `/shifts/${shiftId}/timesheet`,
  timesheetById: (id: string): string => `/timesheets/${id}`,

  // Coordinators
  home: '/home',
  homeShifts: (group: string): string => `/manage/today/${group}`,
  teamRoster: '/team-roster',
  approvals: (queue?: 'requests' | 'timesheets' | 'leave' | 'incidents'): string =>
    `/approvals${queue ? `?queue=${queue}` : ''}`,
  team: '/team',
  payroll: '/payroll',
  records: '/records',
  organization: '/manage/organization',
  newBroadcast: '/manage/broadcast',
  newShift: '/manage/shifts/new',
  manageShift: (id: string): string => `/manage/shifts/${id}`,
  editShift: (id: string): string => `/manage/shifts/${id}/edit`,
  findWorker: (shiftId: string): string => `/manage/shifts/${shiftId}/find-worker`,
  newClient: '/manage/clients/new',
  editClient: (id: string): string => `/manage/clients/${id}/edit`,
  clientTimeline: (id: string): string => `/manage/clients/${id}/timeline`,
  clientRecord: (id: string): string => `/manage/clients/${id}/record`,
  newTeamMember: '/manage/team/new',
  teamMember: (id: string): string => `/manage/team/${id}`,
  editTeamMember: (id: string): string => `/manage/team/${id}/edit`,
  recordLeave: (workerId: string): string => `/manage/team/${workerId}/leave`,
  importFile: (kind: 'clients' | 'users'): string => `/manage/import/${kind}`,
};

import type { Route } from '../http/route.ts';
import { auditExportRoutes } from './audit-exports.ts';
import { authRoutes } from './auth.ts';
import { userRoutes } from './users.ts';
import { settingsRoutes } from './settings.ts';
import { homeRoutes } from './home.ts';
import { clientRoutes } from './clients.ts';
import { assignmentRoutes } from './assignments.ts';
import { alertRoutes } from './alerts.ts';
import { clockCorrectionRoutes } from './clock-corrections.ts';
import { clockEventRoutes } from './clock-events.ts';
import { credentialRoutes } from './credentials.ts';
import { availabilityRoutes } from './availability.ts';
import { dashboardRoutes } from './dashboard.ts';
import { leaveRoutes } from './leave.ts';
import { shiftSeriesRoutes } from './shift-series.ts';
import { healthRoutes } from './health.ts';
import { incidentRoutes } from './incidents.ts';
import { importRoutes } from './imports.ts';
import { noteRoutes } from './notes.ts';
import { payrollRoutes } from './payroll.ts';
import { photoRoutes } from './photos.ts';
import { pastShiftRoutes } from './past-shifts.ts';
import { reportRoutes } from './reports.ts';
import { rosterRoutes } from './roster.ts';
import { shiftCoverRoutes } from './shift-cover.ts';
import { shiftEditingRoutes } from './shift-editing.ts';
import { shiftRequestRoutes } from './shift-requests.ts';
import { ssoRoutes } from './sso.ts';
import { shiftDetailRoutes } from './shift-detail.ts';
import { timesheetRoutes } from './timesheets.ts';

// Express matches in order: a literal path such as /shifts/past precedes /shifts/:id.
export const routes: Route[] = [
  ...rosterRoutes,
  ...pastShiftRoutes,
  ...clockEventRoutes,
  ...shiftEditingRoutes,
  ...shiftRequestRoutes,
  ...shiftCoverRoutes,
  ...clockCorrectionRoutes,
  ...noteRoutes,
  ...incidentRoutes,
  ...photoRoutes,
  ...credentialRoutes,
  ...availabilityRoutes,
  ...dashboardRoutes,
  ...reportRoutes,
  ...timesheetRoutes,
  ...shiftDetailRoutes,
  ...leaveRoutes,
  ...alertRoutes,
  ...assignmentRoutes,
  ...clientRoutes,
  ...homeRoutes,
  ...settingsRoutes,
  ...userRoutes,
  ...importRoutes,
  ...payrollRoutes,
  ...auditExportRoutes,
  ...shiftSeriesRoutes,
  ...authRoutes,
  ...ssoRoutes,
  ...healthRoutes,
];

export { ShiftTimesheetScreen, TimesheetScreen } from './screens/TimesheetScreen';
export { TimesheetsScreen } from './screens/TimesheetsScreen';

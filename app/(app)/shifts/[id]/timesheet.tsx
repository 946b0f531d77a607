export { ShiftTimesheetScreen as default } from '@/features/timesheets';

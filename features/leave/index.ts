export { LeaveScreen } from './screens/LeaveScreen';
export { NewLeaveScreen } from './screens/NewLeaveScreen';
export { RecordLeaveScreen } from './screens/RecordLeaveScreen';

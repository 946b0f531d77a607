export { ApprovalsScreen } from './screens/ApprovalsScreen';
export { BroadcastScreen } from './screens/BroadcastScreen';
export { HomeScreen } from './screens/HomeScreen';
export { HomeShiftsScreen } from './screens/HomeShiftsScreen';

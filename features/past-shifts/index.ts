export { PastShiftsScreen } from './screens/PastShiftsScreen';

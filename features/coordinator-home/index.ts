export { HomeScreen } from './screens/HomeScreen';
export { HomeShiftsScreen } from './screens/HomeShiftsScreen';

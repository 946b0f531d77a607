export { EditShiftScreen } from './screens/EditShiftScreen';
export { NewShiftScreen } from './screens/NewShiftScreen';

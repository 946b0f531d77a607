export { EditShiftScreen } from './screens/EditShiftScreen';
export { FindWorkerScreen } from './screens/FindWorkerScreen';
export { ManageShiftScreen } from './screens/ManageShiftScreen';
export { NewShiftScreen } from './screens/NewShiftScreen';
export { TeamRosterScreen } from './screens/TeamRosterScreen';

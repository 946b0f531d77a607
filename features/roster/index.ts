export { RequestsScreen } from './screens/RequestsScreen';
export { RosterScreen } from './screens/RosterScreen';

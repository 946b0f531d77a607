export { AlertsScreen } from './screens/AlertsScreen';

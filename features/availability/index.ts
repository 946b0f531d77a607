export { AvailabilityScreen } from './screens/AvailabilityScreen';

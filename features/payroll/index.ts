export { PayrollScreen } from './screens/PayrollScreen';

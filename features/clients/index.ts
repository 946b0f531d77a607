export { NewClientScreen } from './screens/NewClientScreen';

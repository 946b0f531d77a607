export { NewMemberScreen } from './screens/NewMemberScreen';

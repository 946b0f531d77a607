export { EditMemberScreen } from './screens/EditMemberScreen';
export { MemberScreen } from './screens/MemberScreen';
export { NewMemberScreen } from './screens/NewMemberScreen';
export { TeamScreen } from './screens/TeamScreen';

export { ClientProfileScreen } from './screens/ClientProfileScreen';
export { ClientsScreen } from './screens/ClientsScreen';
export { ClientTimelineScreen } from './screens/ClientTimelineScreen';
export { EditClientScreen } from './screens/EditClientScreen';
export { NewClientScreen } from './screens/NewClientScreen';

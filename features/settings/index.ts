export { OrganizationScreen } from './screens/OrganizationScreen';
export { SettingsScreen } from './screens/SettingsScreen';

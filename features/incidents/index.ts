export { IncidentDetailScreen } from './screens/IncidentDetailScreen';
export { IncidentsScreen } from './screens/IncidentsScreen';
export { NewIncidentScreen } from './screens/NewIncidentScreen';

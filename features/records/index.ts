export { ClientRecordScreen } from './screens/ClientRecordScreen';
export { ImportScreen } from './screens/ImportScreen';
export { RecordsScreen } from './screens/RecordsScreen';

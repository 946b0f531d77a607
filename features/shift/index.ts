export { NoteScreen } from './screens/NoteScreen';
export { ShiftDetailScreen } from './screens/ShiftDetailScreen';

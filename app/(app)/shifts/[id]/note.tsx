export { NoteScreen as default } from '@/features/shift';

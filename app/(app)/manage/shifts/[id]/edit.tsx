export { EditShiftScreen as default } from '@/features/rostering';

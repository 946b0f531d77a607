export { ManageShiftScreen as default } from '@/features/rostering';

export { NewShiftScreen as default } from '@/features/rostering';

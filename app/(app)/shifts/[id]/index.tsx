export { ShiftDetailScreen as default } from '@/features/shift';

export { HomeShiftsScreen as default } from '@/features/coordinator-home';

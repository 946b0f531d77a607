export { PastShiftsScreen as default } from '@/features/past-shifts';

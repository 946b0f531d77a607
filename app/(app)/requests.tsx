export { RequestsScreen as default } from '@/features/roster';

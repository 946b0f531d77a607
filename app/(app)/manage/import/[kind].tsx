export { ImportScreen as default } from '@/features/records';

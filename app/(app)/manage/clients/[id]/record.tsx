export { ClientRecordScreen as default } from '@/features/records';

export { RecordLeaveScreen as default } from '@/features/leave';

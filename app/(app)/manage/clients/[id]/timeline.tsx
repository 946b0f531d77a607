export { ClientTimelineScreen as default } from '@/features/clients';

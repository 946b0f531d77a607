export { BroadcastScreen as default } from '@/features/coordinator-home';

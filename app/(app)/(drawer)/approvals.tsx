export { ApprovalsScreen as default } from '@/features/coordinator-home';

export { NewMemberScreen as default } from '@/features/team';

export { EditMemberScreen as default } from '@/features/team';

export { TeamRosterScreen as default } from '@/features/rostering';

export { OrganizationScreen as default } from '@/features/settings';

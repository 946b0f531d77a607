export { ClientProfileScreen as default } from '@/features/clients';

export { HomeScreen as default } from '@/features/coordinator-home';

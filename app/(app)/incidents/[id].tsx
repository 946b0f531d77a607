export { IncidentDetailScreen as default } from '@/features/incidents';

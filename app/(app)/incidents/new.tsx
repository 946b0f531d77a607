export { NewIncidentScreen as default } from '@/features/incidents';

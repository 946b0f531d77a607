export { FindWorkerScreen as default } from '@/features/rostering';

import { deleteExpiredSignInData } from '../services/sign-in.ts';
import type { Job } from './job.ts';

export const jobs: Job[] = [
  { name: 'delete-expired-sign-in-data', schedule: '17 * * * *', run: deleteExpiredSignInData },
];

import { COORDINATOR_SCREENS } from './coordinator-screens';
import { SHARED_SCREENS } from './shared-screens';
import { WORKER_SCREENS } from './worker-screens';

export const SCREENS = [...WORKER_SCREENS, ...COORDINATOR_SCREENS, ...SHARED_SCREENS];

import type { Route } from '../http/route.ts';
import { authRoutes } from './auth.ts';
import { clockEventRoutes } from './clock-events.ts';
import { credentialRoutes } from './credentials.ts';
import { availabilityRoutes } from './availability.ts';
import { healthRoutes } from './health.ts';
import { noteRoutes } from './notes.ts';
import { rosterRoutes } from './roster.ts';

// Express matches in order: a literal path such as /shifts/past precedes /shifts/:id.
export const routes: Route[] = [
  ...rosterRoutes,
  ...clockEventRoutes,
  ...noteRoutes,
  ...credentialRoutes,
  ...availabilityRoutes,
  ...authRoutes,
  ...healthRoutes,
];

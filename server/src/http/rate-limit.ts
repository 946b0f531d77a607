import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../domain/instant.ts';

export function createAuthRateLimit(): RequestHandler {
  return rateLimit({
    windowMs: 10 * MINUTE_MS,
    limit: 300,
    standardHeaders: true,
    legacyHeaders: false,
    message: {
      code: 'rate_limited',
      message: 'Too many sign-in attempts. Try again in 10 minutes.',
    },
  });
}

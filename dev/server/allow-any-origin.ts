import type { RequestHandler } from 'express';
import { EXPOSED_HEADERS } from '../../server/src/app.ts';

/** CORS for the browser preview, whose host and port vary. */
export const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': EXPOSED_HEADERS.join(),
  });
  if (request.method !== 'OPTIONS') return next();

  response.set({
    'Access-Control-Allow-Methods': 'GET,POST,PUT,PATCH,DELETE',
    'Access-Control-Allow-Headers': request.get('Access-Control-Request-Headers') ?? '',
    'Access-Control-Max-Age': '600',
  });
  response.sendStatus(204);
};

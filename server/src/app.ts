import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { API_RESPONSE_HEADER } from './domain/protocol.ts';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.ts';
import { mountRoutes } from './http/mount-routes.ts';
import { createAuthRateLimit } from './http/rate-limit.ts';
import { createRequestLog } from './http/request-log.ts';
import { routes } from './routes/index.ts';

/** The response headers that a browser on another origin may read. */
export const EXPOSED_HEADERS = [API_RESPONSE_HEADER, 'Content-Disposition', 'Retry-After'];

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Responses are never cached, so an ETag would be computed for no reader.
  app.set('etag', false);

  app.use(createRequestLog(logger));
  app.use(helmet());
  if (config.corsOrigins.length > 0) {
    app.use(cors({ origin: config.corsOrigins, exposedHeaders: EXPOSED_HEADERS, maxAge: 600 }));
  }
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(API_RESPONSE_HEADER, '1');
    next();
  });
  app.use('/auth', createAuthRateLimit());

  mountRoutes(app, routes, context);
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}

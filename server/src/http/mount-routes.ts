import { constants } from 'node:zlib';
import compression from 'compression';
import type { Express, Request } from 'express';
import type { z } from 'zod';
import type { AppContext, RequestContext } from '../context.ts';
import type { FieldErrors } from '../domain/field-errors.ts';
import { NotPermittedError, ValidationError } from '../errors.ts';
import { authenticateSession } from '../services/sessions.ts';
import { createBodyReader, getUploadedFile } from './request-body.ts';
import type { Access, Route } from './route.ts';

// A 128 KB window. Brotli's default of 4 MB holds over twice that in memory for each download.
const COMPRESSION_OPTIONS = { brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: 17 } } };

function authorizeRequest(
  appContext: AppContext,
  request: Request,
  access: Access,
): AppContext | RequestContext {
  if (access === 'public') return appContext;
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const context = authenticateSession(appContext, token);
  if (access !== 'user' && access !== context.caller.role) throw new NotPermittedError();
  return context;
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}

export function mountRoutes(app: Express, routes: Route[], appContext: AppContext): void {
  for (const route of routes) {
    const readBody = createBodyReader(route);
    // Downloads are compressed as they stream; sendJson compresses the other responses.
    const middleware = route.response.type === 'file' ? [compression(COMPRESSION_OPTIONS)] : [];
    app[route.method](route.path, ...middleware, async (request, response) => {
      // The caller is checked first, so that an anonymous request's body is never buffered.
      const context = authorizeRequest(appContext, request, route.access);
      if (readBody) await readBody(request, response);
      const input = {
        context,
        params: parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: parseInput(route.body, request.body),
        getFile: () => getUploadedFile(request),
      };
      await route.respond(input, response);
    });
  }
}

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, RateLimitError, ValidationError } from '../errors.ts';

export function rejectUnknownRoute(): never {
  throw new ApiError(404, 'unknown_route', 'That address does not exist.');
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The router throws URIError for a path parameter with invalid percent-encoding.
  if (error instanceof URIError)
    return new ApiError(400, 'malformed_url', 'That address could not be read.');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ error }, 'request failed');
    if (response.headersSent) {
      // Closing the socket tells the client that a streamed download is incomplete.
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError)
      response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.status).json({
      code: apiError.code,
      message: apiError.message,
      fieldErrors: apiError instanceof ValidationError ? apiError.fieldErrors : undefined,
    });
  };
}

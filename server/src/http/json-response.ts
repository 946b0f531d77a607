import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** A shorter body fits in one packet. */
const MIN_COMPRESSED_LENGTH = 1024;

/**
 * Sends `value` as JSON. For a body that is already in memory, one synchronous gzip call costs
 * far less than the stream and thread pool of the `compression` middleware.
 */
export function sendJson(response: Response, value: unknown): void {
  const json = JSON.stringify(value);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.vary('Accept-Encoding');
  if (json.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip');
    response.end(gzipSync(json, { level: constants.Z_BEST_SPEED }));
  } else {
    response.end(json);
  }
}

import supertest, { type Response } from 'supertest';
import { expect } from 'vitest';
import type { Route } from '../../src/http/route.ts';
import { routes } from '../../src/routes/index.ts';

// Parsing drops undeclared fields, so equality also proves that the response leaks none.
function assertMatchesContract(method: Route['method'], url: string, response: Response) {
  const route = routes.find(
    (candidate) =>
      candidate.method === method &&
      new RegExp(`^${candidate.path.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(url),
  );
  if (response.ok && route?.response.type === 'json') {
    expect(response.body).toEqual(route.response.schema.parse(response.body));
  }
}

/** A supertest client that checks every successful JSON response against its route's schema. */
export function createApiClient(baseUrl: string, token?: string) {
  const createMethod = (method: Route['method']) => (url: string, body?: object) => {
    const request = supertest(baseUrl)[method](url);
    if (token) request.auth(token, { type: 'bearer' });
    return request.send(body).expect((response) => assertMatchesContract(method, url, response));
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    put: createMethod('put'),
    delete: createMethod('delete'),
  };
}

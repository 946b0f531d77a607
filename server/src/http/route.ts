import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { z } from 'zod';
import type { AppContext, RequestContext } from '../context.ts';
import type { Role } from '../domain/enums.ts';
import type { FileContent, UploadedFile } from '../files.ts';
import type { CreateResult } from '../services/idempotency.ts';
import { sendJson } from './json-response.ts';

/** Who may call a route: anyone, any signed-in user, or one role. */
export type Access = 'public' | 'user' | Role;

interface RouteContract<RouteAccess extends Access, Params, Query, Body> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'put' | 'delete';
  /** An Express path, for example `/shifts/:id`. */
  path: string;
  access: RouteAccess;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodObject & z.ZodType<Body>;
  /** Makes the body multipart, with a part named `file` beside the fields of `body`. */
  maxFileBytes?: number;
}

interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: RouteAccess extends 'public' ? AppContext : RequestContext;
  params: Params;
  query: Query;
  body: Body;
  /** Returns the uploaded file, or throws a field error when the request has none. */
  getFile(): UploadedFile;
}

type UntypedInput = RouteInput<Access, unknown, unknown, unknown>;

type RouteResponse =
  | { type: 'json'; schema: z.ZodType; statuses: number[] }
  | { type: 'file'; contentType: string }
  | { type: 'redirect' };

/** One definition gives a route's validation, its handler's types and its OpenAPI operation. */
export interface Route extends RouteContract<Access, unknown, unknown, unknown> {
  response: RouteResponse;
  respond(input: UntypedInput, response: Response): Promise<void>;
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Result,
> extends RouteContract<RouteAccess, Params, Query, Body> {
  handle(input: RouteInput<RouteAccess, Params, Query, Body>): Result | Promise<Result>;
}

function createRoute<RouteAccess extends Access, Params, Query, Body, Result>(
  { handle, ...contract }: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
  routeResponse: RouteResponse,
  sendResult: (result: Result, response: Response) => unknown,
): Route {
  return {
    ...contract,
    response: routeResponse,
    async respond(input, response) {
      // mountRoutes parses each part of the input with the schemas of this contract.
      await sendResult(
        await handle(input as RouteInput<RouteAccess, Params, Query, Body>),
        response,
      );
    },
  };
}

/** A route that answers 200 with JSON. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, NoInfer<Result>> & {
    response: z.ZodType<Result>;
  },
): Route {
  return createRoute(
    definition,
    { type: 'json', schema: definition.response, statuses: [200] },
    (result, response) => sendJson(response, result),
  );
}

/** A route that answers 201 with a new record, or 200 with the original record of a duplicate. */
export function defineCreateRoute<RouteAccess extends Access, Params, Query, Body, Result>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, CreateResult<NoInfer<Result>>> & {
    response: z.ZodType<Result>;
  },
): Route {
  return createRoute(
    definition,
    { type: 'json', schema: definition.response, statuses: [200, 201] },
    ({ record, isDuplicate }, response) =>
      sendJson(response.status(isDuplicate ? 200 : 201), record),
  );
}

/** A route that answers with a download. An iterable `content` is streamed with backpressure. */
export function defineFileRoute<RouteAccess extends Access, Params, Query, Body>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, FileContent> & {
    contentType: string;
  },
): Route {
  return createRoute(
    definition,
    { type: 'file', contentType: definition.contentType },
    ({ fileName, content }, response) => {
      response.attachment(fileName).type(definition.contentType);
      return Buffer.isBuffer(content) ? response.send(content) : pipeline(content, response);
    },
  );
}

/** A route that answers 302 with the URL that `handle` returns. */
export function defineRedirectRoute<RouteAccess extends Access, Params, Query, Body>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, string>,
): Route {
  return createRoute(definition, { type: 'redirect' }, (url, response) => response.redirect(url));
}

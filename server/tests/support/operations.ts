import { readFileSync } from 'node:fs';
import type { Route } from '../../src/http/route.ts';
import { createApiClient } from './api-client.ts';
import {
  COORDINATOR_VARIANTS,
  OPERATION_REQUESTS,
  type OperationRequest,
  type RequestBuilder,
} from './operation-requests.ts';
import type { TestServer } from './test-server.ts';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const openApi = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? openApi.components.schemas[schema.$ref.split('/').at(-1) as string] : schema;
}

export const OPERATIONS = Object.entries<Record<string, OpenApiOperation>>(openApi.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, parameters = [], requestBody }]) => {
      const getParameterSchemas = (location: string) =>
        Object.fromEntries(
          parameters
            .filter((parameter) => parameter.in === location)
            .map(({ name, schema }) => [name, schema]),
        );
      const [content] = Object.values(requestBody?.content ?? {});
      const fields = {
        params: getParameterSchemas('path'),
        query: getParameterSchemas('query'),
        body: (content && resolveSchema(content.schema).properties) ?? {},
      };
      return { operationId, path, method: method as Route['method'], fields };
    }),
);

export function getOperation(operationId: string) {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`openapi.json has no operation "${operationId}"`);
  return operation;
}

export const OPERATION_ROWS = [
  ...Object.entries(OPERATION_REQUESTS).flatMap(([access, builders]) =>
    Object.entries<RequestBuilder>(builders).map(([operationId, buildRequest]) => ({
      operationId,
      buildRequest,
      access,
      actor: access === 'coordinator' ? ('coordinator' as const) : ('worker' as const),
    })),
  ),
  ...COORDINATOR_VARIANTS.map(([operationId, buildRequest]) => ({
    operationId,
    buildRequest,
    access: 'user',
    actor: 'coordinator' as const,
  })),
];

export type OperationRow = (typeof OPERATION_ROWS)[number];

function toText(value: unknown): string {
  // A lone surrogate cannot be percent-encoded.
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value ?? null)).toString();
}

/** Sends one request and rolls its changes back, so that every request meets the same records. */
export async function sendIsolatedRequest(
  server: TestServer,
  token: string | undefined,
  operationId: string,
  { params = {}, query = {}, body, file }: OperationRequest,
) {
  const { method, path } = getOperation(operationId);
  const toTextEntries = (values: object) =>
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]): [string, string] => [name, toText(value)]);
  const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(toText(params[name]) || ' '))}?${new URLSearchParams(toTextEntries(query))}`;
  const request = createApiClient(server.baseUrl, token)[method](url, file ? undefined : body);
  if (file)
    request.field(Object.fromEntries(toTextEntries(body ?? {}))).attach('file', file, 'upload');

  server.database.$client.exec('BEGIN');
  try {
    return await request;
  } finally {
    server.database.$client.exec('ROLLBACK');
  }
}

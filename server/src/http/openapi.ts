import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorSchema } from '../schemas/fields.ts';
import type { Route } from './route.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({
  body,
  maxFileBytes,
}: Route): NonNullable<RouteConfig['request']>['body'] {
  if (maxFileBytes) {
    const schema = z.object({ file: binarySchema, ...body?.shape });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccessResponses({ response }: Route): RouteConfig['responses'] {
  switch (response.type) {
    case 'json':
      return Object.fromEntries(
        response.statuses.map((status) => [
          status,
          {
            description: status === 201 ? 'Created' : 'OK',
            content: { 'application/json': { schema: response.schema } },
          },
        ]),
      );
    case 'file':
      return {
        200: { description: 'OK', content: { [response.contentType]: { schema: binarySchema } } },
      };
    case 'redirect':
      return { 302: { description: 'Redirect' } };
  }
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccessResponses(route),
      '4XX': { description: 'Refused', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Alongside API', version: '1.0.0' },
  });
}

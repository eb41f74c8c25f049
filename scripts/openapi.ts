import { ERROR_STATUS, ROUTES, wireErrorSchema, type Route } from '@hereabouts/contract';
import { z } from 'zod';
import { version } from '../package.json';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const described = z.toJSONSchema(schema, { io });
  delete described.$schema;
  return described;
}

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const json = (schema: object) => ({ 'application/json': { schema } });

function operation(name: string, route: Route) {
  const content = route.upload ? { 'image/*': {} } : route.body && json(jsonSchema(route.body, 'input'));
  return {
    operationId: name,
    summary: route.summary,
    ...(route.access === 'public' && { security: [] }),
    parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
    ...(content && { requestBody: { content } }),
    responses: {
      200: { description: 'Done', content: json(jsonSchema(route.reply, 'output')) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** The contract's routes as OpenAPI 3.1. A test holds docs/openapi.json to it; `npm run openapi` rewrites that file. */
export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(name, route);
  }
  const statuses = Object.entries(ERROR_STATUS).map(([code, status]) => `${code} (${status})`);
  return {
    openapi: '3.1.0',
    info: { title: 'Hereabouts', version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: `One of: ${statuses.join(', ')}`,
          content: json(jsonSchema(z.object({ error: wireErrorSchema }), 'output')),
        },
      },
    },
  };
}

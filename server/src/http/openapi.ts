import { routes, type Route, type RouteName } from '@scholarship/domain';
import * as z from 'zod';
import { access } from './access';

const jsonSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema => ({
  ...z.toJSONSchema(schema, { io: 'input' }),
  $schema: undefined,
});

function operation(name: RouteName, { path, schemas }: Route): object {
  const rule = access[name];
  const { properties = {}, required = [] } = schemas.query ? jsonSchema(schemas.query) : {};
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, param]) => param);
  return {
    operationId: name,
    description: rule === 'public' ? 'Needs no session.' : `Roles: ${rule.join(', ')}.`,
    security: rule === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...inPath.map((param) => ({ name: param, in: 'path', required: true, schema: { type: 'string' } })),
      ...Object.entries(properties).map(([param, schema]) => ({
        name: param,
        in: 'query',
        required: required.includes(param),
        schema,
      })),
    ],
    requestBody: schemas.body && {
      required: true,
      content: { 'application/json': { schema: jsonSchema(schemas.body) } },
    },
    responses: { '2XX': { description: 'Done.' }, default: { description: 'A refusal: {code, message}.' } },
  };
}

/** The OpenAPI description of every route's request. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Scholarship Tracker', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}

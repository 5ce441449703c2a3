import { routes, uploadFields, type Route, type RouteName } from '@scholarship/domain';
import { access } from '@scholarship/server/http/access';
import * as z from 'zod';
import { replySchemas } from './replies';

const jsonSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema => ({
  ...z.toJSONSchema(schema, { io: 'input' }),
  $schema: undefined,
});

const asJson = (schema: object): object => ({ 'application/json': { schema } });

function multipart(fields?: z.ZodType): object {
  const { properties, required = [] } = fields ? jsonSchema(fields) : {};
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = { type: 'object', properties: { ...properties, file }, required: [...required, 'file'] };
  return { 'multipart/form-data': { schema } };
}

const uploads: Partial<Record<RouteName, object>> = {
  uploadDocument: multipart(uploadFields),
  uploadLogo: multipart(),
};

function operation(name: RouteName, { path, schemas }: Route, reply?: object): object {
  const rule = access[name];
  const { properties = {}, required = [] } = schemas.query ? jsonSchema(schemas.query) : {};
  const content = schemas.body ? asJson(jsonSchema(schemas.body)) : uploads[name];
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
    requestBody: content && { required: true, content },
    responses: {
      '2XX': reply ? { description: 'Done.', content: asJson(reply) } : { description: 'A file, or no body.' },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

/** The OpenAPI description of every route. */
export function describeApi(): object {
  const { replies, components } = replySchemas();
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(
      name,
      route,
      replies[name],
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Scholarship Tracker', version: '1' },
    components: {
      schemas: components,
      responses: {
        refusal: { description: 'A refusal.', content: asJson({ $ref: '#/components/schemas/RefusalReply' }) },
      },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  };
}

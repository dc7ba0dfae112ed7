import { z } from 'zod';
import { ERRORS } from '#core';
import { routes } from './routes/index.js';

const ACCESS = {
  public: 'Open to anyone.',
  user: 'Needs a signed-in user.',
  member: 'Needs a member of the company.',
  admin: 'Needs an administrator of the company.',
};

const TEXT = { type: 'string' };

function jsonSchema(schema = z.object({})) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return rest;
}

function parametersOf({ method, path, access, query }) {
  const { properties = {}, required = [] } = jsonSchema(query);
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const isRepeatable = method !== 'get' && access !== 'public';
  return [
    ...inPath.map(name => ({ name, in: 'path', required: true, schema: TEXT })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(isRepeatable ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : []),
  ];
}

function requestBodyOf({ body, upload }) {
  if (!upload) return body && { content: { 'application/json': { schema: jsonSchema(body) } } };
  const { properties, required = [] } = jsonSchema(body);
  const schema = {
    type: 'object',
    properties: { file: { ...TEXT, contentMediaType: 'application/octet-stream' }, ...properties },
    required: ['file', ...required],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

const operationOf = route => ({
  tags: [route.path.split('/')[1]],
  summary: route.summary,
  description: ACCESS[route.access],
  security: route.access === 'public' ? [] : [{ token: [] }],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    [route.status ?? '2XX']: { description: 'Success' },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

const refusal = {
  type: 'object',
  properties: { code: { ...TEXT, enum: Object.keys(ERRORS).sort() }, message: TEXT },
  required: ['code', 'message'],
};

/** The API as an OpenAPI 3.1 document, drawn from the route table and its schemas. */
export function describeApi() {
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Electronic Tax Document Manager', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      parameters: {
        IdempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: TEXT },
      },
      responses: {
        Refusal: { description: 'A refusal', content: { 'application/json': { schema: refusal } } },
      },
    },
  };
}

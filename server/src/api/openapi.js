import { z } from 'zod';
import { ERRORS } from '#core';
import { components, MAY_BE_PENDING, replies } from './replies/index.js';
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

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** The named shapes, and each route's own under its name. They refer to the named ones. */
function replySchemas() {
  const all = z.registry();
  for (const [id, schema] of components) all.add(schema, { id });
  for (const [id, reply] of Object.entries(replies)) {
    if (reply instanceof z.ZodType && !all.has(reply)) all.add(reply, { id });
  }
  const uri = id => `#/components/schemas/${id}`;
  // As input, an object allows further fields, which a later release may add.
  const { schemas } = z.toJSONSchema(all, { io: 'input', uri, override: dropSafeBounds });
  const bare = ({ $schema, $id, ...schema }) => schema;
  return {
    named: Object.fromEntries([...components.keys()].map(id => [id, bare(schemas[id])])),
    of(reply) {
      const { id } = all.get(reply);
      return components.has(id) ? { $ref: uri(id) } : bare(schemas[id]);
    },
  };
}

function dropSafeBounds({ jsonSchema: schema }) {
  if (schema.maximum !== Number.MAX_SAFE_INTEGER) return;
  delete schema.minimum;
  delete schema.maximum;
}

function successesOf(route, schemas) {
  const reply = replies[nameOf(route)];
  if (reply === undefined) throw new Error(`${nameOf(route)} has no entry in api/replies.`);
  if (!reply) return { 204: { description: 'Done' } };
  const content = Array.isArray(reply)
    ? Object.fromEntries(reply.map(type => [type, {}]))
    : { 'application/json': { schema: schemas.of(reply) } };
  return {
    [route.status ?? 200]: { description: 'Success', content },
    ...(MAY_BE_PENDING.includes(nameOf(route)) && {
      202: { description: 'The authority has not answered yet', content },
    }),
  };
}

const operationOf = (route, schemas) => ({
  tags: [route.path.split('/')[1]],
  summary: route.summary,
  description: ACCESS[route.access],
  security: route.access === 'public' ? [] : [{ token: [] }],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    ...successesOf(route, schemas),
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
  const schemas = replySchemas();
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(
      route,
      schemas,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Electronic Tax Document Manager', version: '1' },
    paths,
    components: {
      schemas: schemas.named,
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

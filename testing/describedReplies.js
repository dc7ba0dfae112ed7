import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';

const described = JSON.parse(readFileSync(new URL('../docs/openapi.json', import.meta.url)));

const formats = {
  date: /^\d{4}-\d\d-\d\d$/,
  'date-time': /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/,
};
let ajv;

/** Fixed paths come first, so that /documents/batch is not taken for a document's id. */
const templates = Object.keys(described.paths)
  .sort((a, b) => a.split('{').length - b.split('{').length)
  .map(template => [template, new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}/?(\\?|$)`)]);

const validators = new WeakMap();

function validatorOf(schema) {
  if (!validators.has(schema)) {
    ajv ??= new Ajv({ strict: false, validateSchema: false, formats, code: { optimize: false } });
    validators.set(schema, ajv.compile({ ...schema, components: described.components }));
  }
  return validators.get(schema);
}

/** Throws unless a successful reply is as docs/openapi.json describes it. */
export function checkReply(method, path, { status, headers, body }) {
  const verb = method.toLowerCase();
  const [template] =
    templates.find(([each, pattern]) => pattern.test(path) && described.paths[each][verb]) ?? [];
  if (!template || status >= 300) return;
  const fail = problem => {
    throw new Error(`${method} ${template} is not as the OpenAPI file says: ${problem}`);
  };
  const { content } = described.paths[template][verb].responses[status] ?? fail(`status ${status}`);
  if (!content) return;
  const type = headers.get('content-type')?.split(';')[0];
  const { schema } = content[type] ?? fail(`type ${type}`);
  const validate = schema && validatorOf(schema);
  if (validate && !validate(body)) fail(ajv.errorsText(validate.errors));
}

import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { describeApi } from '../server/src/api/openapi.js';

const filepath = 'docs/openapi.json';
const style = await resolveConfig(filepath);
writeFileSync(filepath, await format(JSON.stringify(describeApi()), { ...style, filepath }));

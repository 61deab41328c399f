// Merges api/spec/*.yaml into api/openapi.yaml, the input of both code generators.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, stringify } from 'yaml';

import { addBindingTags, type Schema } from './bindingTags.mts';

interface Fragment {
  paths?: Record<string, unknown>;
  components?: { schemas?: Record<string, Schema>; responses?: Record<string, unknown> };
}

function mergeUnique<Value>(sections: (Record<string, Value> | undefined)[]) {
  const merged: Record<string, Value> = {};
  for (const [key, value] of sections.flatMap((section) => Object.entries(section ?? {}))) {
    if (key in merged) throw new Error(`key "${key}" is defined in more than one api/spec file`);
    merged[key] = value;
  }
  return merged;
}

const specDirectory = join(import.meta.dirname, 'spec');
const fragments = readdirSync(specDirectory)
  .sort()
  .map((fileName) => parse(readFileSync(join(specDirectory, fileName), 'utf8')) as Fragment);
const schemas = mergeUnique(fragments.map((fragment) => fragment.components?.schemas));
addBindingTags(schemas);

const contract = {
  openapi: '3.0.3',
  info: { title: 'Tidelle API', version: '1.0.0' },
  security: [{ bearerAuth: [] }],
  paths: mergeUnique(fragments.map((fragment) => fragment.paths)),
  components: {
    securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } },
    responses: mergeUnique(fragments.map((fragment) => fragment.components?.responses)),
    schemas,
  },
};
writeFileSync(
  join(import.meta.dirname, 'openapi.yaml'),
  `# Generated from api/spec by "npm run generate". DO NOT EDIT.\n${stringify(contract)}`,
);

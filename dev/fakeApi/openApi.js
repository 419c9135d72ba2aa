import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const { components } = parse(
  readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'),
);

// `strictSchema` would refuse OpenAPI's `x-` keywords.
const ajv = new Ajv({ strictSchema: false });
addFormats(ajv);
ajv.addSchema({ components }, 'api');

/** Returns the named schema of openapi.yaml. */
export function getSchema(name) {
  return components.schemas[name];
}

/** Checks `value` against a schema, given as `Task` or `Task/properties/title`. */
export function matchesSchema(schemaPath, value) {
  return ajv.validate(`api#/components/schemas/${schemaPath}`, value);
}

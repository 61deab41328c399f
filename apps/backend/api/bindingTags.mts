// Derives go-playground/validator tags from schema limits, so that each limit is declared once.
export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  nullable?: boolean;
  enum?: (string | number | null)[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
  /** An additional validator rule that has no JSON Schema equivalent. */
  'x-binding'?: string;
  'x-oapi-codegen-extra-tags'?: { binding: string };
}

type Schemas = Record<string, Schema>;

function resolveSchema(schema: Schema, schemas: Schemas): Schema {
  const reference = schema.$ref ?? schema.allOf?.[0]?.$ref;
  if (!reference) return schema;
  const target = schemas[reference.replace('#/components/schemas/', '')];
  if (!target) throw new Error(`$ref "${reference}" names no schema`);
  return target;
}

function getRules(unresolvedSchema: Schema, schemas: Schemas): string[] {
  const schema = resolveSchema(unresolvedSchema, schemas);
  if (schema.format === 'uuid' || schema.format === 'date-time') return ['required'];
  if (schema.enum) return [`oneof=${schema.enum.filter((value) => value !== null).join(' ')}`];

  const rules: string[] = [];
  const minimum = schema.minLength ?? schema.minimum ?? schema.minItems;
  const maximum = schema.maxLength ?? schema.maximum ?? schema.maxItems;
  if (schema.items) rules.push('required');
  if (minimum !== undefined) rules.push(`min=${minimum}`);
  if (maximum !== undefined) rules.push(`max=${maximum}`);
  if (schema.type === 'string') rules.push('text');
  if (schema['x-binding']) rules.push(schema['x-binding']);
  if (schema.items) rules.push('dive', ...getRules(schema.items, schemas));
  return rules;
}

/** Adds a `binding` tag to each constrained property of the named schemas. */
export function addBindingTags(schemas: Schemas): void {
  for (const { properties = {}, required = [] } of Object.values(schemas)) {
    for (const [name, property] of Object.entries(properties)) {
      const rules = getRules(property, schemas);
      if (rules.length === 0) continue;
      if (property.nullable || !required.includes(name)) rules.unshift('omitnil');
      // OpenAPI 3.0 ignores the siblings of $ref.
      const target = property.$ref ? { allOf: [property] } : property;
      properties[name] = { ...target, 'x-oapi-codegen-extra-tags': { binding: rules.join(',') } };
    }
  }
}

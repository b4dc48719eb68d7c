import difference from 'lodash/difference';
import type { z } from 'zod';

export type ShapeCheck = (value: unknown) => boolean;

/** The schemas that have a check of their own, distinguished by `type`. */
type KnownSchema =
  | z.ZodString
  | z.ZodNumber
  | z.ZodEnum
  | z.ZodLiteral
  | z.ZodOptional<z.ZodType>
  | z.ZodArray<z.ZodType>
  | z.ZodRecord<z.ZodString, z.ZodType>
  | z.ZodObject
  | z.ZodUnion<z.ZodType[]>
  | z.ZodIntersection<z.ZodType, z.ZodType>;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Runs for every record at launch, so it checks strings and numbers without a call per field. */
function createObjectCheck(shape: Record<string, z.ZodType>): ShapeCheck {
  const fields = Object.keys(shape);
  const stringFields = fields.filter((field) => shape[field].type === 'string');
  const numberFields = fields.filter((field) => shape[field].type === 'number');
  const otherFields = difference(fields, stringFields, numberFields);
  const otherChecks = otherFields.map((field) => createShapeCheck(shape[field]));

  return (value) => {
    if (!isJsonObject(value)) return false;
    for (let index = 0; index < stringFields.length; index++) {
      if (typeof value[stringFields[index]] !== 'string') return false;
    }
    for (let index = 0; index < numberFields.length; index++) {
      if (typeof value[numberFields[index]] !== 'number') return false;
    }
    for (let index = 0; index < otherFields.length; index++) {
      if (!otherChecks[index](value[otherFields[index]])) return false;
    }
    return true;
  };
}

/**
 * Returns a check of the fields, types and enum members that `schema` declares, without its ranges
 * and string formats. Without a JIT, parsing every record with Zod makes launch ten times slower.
 */
export function createShapeCheck(anySchema: z.ZodType): ShapeCheck {
  const schema = anySchema as KnownSchema;
  switch (schema.type) {
    case 'string':
      return (value) => typeof value === 'string';
    case 'number':
      return (value) => typeof value === 'number';
    case 'enum':
    case 'literal': {
      const members = new Set<unknown>(schema.type === 'enum' ? schema.options : schema.values);
      return (value) => members.has(value);
    }
    case 'optional': {
      const check = createShapeCheck(schema.unwrap());
      return (value) => value === undefined || check(value);
    }
    case 'array': {
      const check = createShapeCheck(schema.element);
      return (value) => Array.isArray(value) && value.every(check);
    }
    case 'record': {
      const check = createShapeCheck(schema.valueType);
      return (value) => isJsonObject(value) && Object.values(value).every(check);
    }
    case 'object':
      return createObjectCheck(schema.shape);
    case 'union':
      return schema.options
        .map(createShapeCheck)
        .reduce((left, right) => (value) => left(value) || right(value));
    case 'intersection': {
      const left = createShapeCheck(schema.def.left);
      const right = createShapeCheck(schema.def.right);
      return (value) => left(value) && right(value);
    }
    default:
      return (value) => anySchema.safeParse(value).success;
  }
}

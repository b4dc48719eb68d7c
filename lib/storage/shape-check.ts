import difference from 'lodash/difference';
import { z } from 'zod';

export type ShapeCheck = (value: unknown) => boolean;

function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `_zod.def` is the interface that Zod offers for traversing a schema. */
function getDefinition(schema: z.core.$ZodType): z.core.$ZodTypes['_zod']['def'] {
  return (schema as z.core.$ZodTypes)._zod.def;
}

/** Runs for every record at launch, so it checks strings and numbers without a call per field. */
function createObjectCheck(shape: z.core.$ZodShape): ShapeCheck {
  const fields = Object.keys(shape);
  const stringFields = fields.filter((field) => getDefinition(shape[field]).type === 'string');
  const numberFields = fields.filter((field) => getDefinition(shape[field]).type === 'number');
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
export function createShapeCheck(schema: z.core.$ZodType): ShapeCheck {
  const definition = getDefinition(schema);
  switch (definition.type) {
    case 'string':
      return (value) => typeof value === 'string';
    case 'number':
      return (value) => typeof value === 'number';
    case 'enum':
    case 'literal': {
      const members = new Set<unknown>(schema._zod.values);
      return (value) => members.has(value);
    }
    case 'optional': {
      const check = createShapeCheck(definition.innerType);
      return (value) => value === undefined || check(value);
    }
    case 'array': {
      const check = createShapeCheck(definition.element);
      return (value) => Array.isArray(value) && value.every(check);
    }
    case 'record': {
      const check = createShapeCheck(definition.valueType);
      return (value) => isJsonObject(value) && Object.values(value).every(check);
    }
    case 'object':
      return createObjectCheck(definition.shape);
    case 'union':
      return definition.options
        .map(createShapeCheck)
        .reduce((left, right) => (value) => left(value) || right(value));
    case 'intersection': {
      const left = createShapeCheck(definition.left);
      const right = createShapeCheck(definition.right);
      return (value) => left(value) && right(value);
    }
    default:
      return (value) => z.safeParse(schema, value).success;
  }
}

import {isPlainObject, omit} from 'es-toolkit';
import {UUID_PATTERN} from '../schemas';

/** The JSON Schema keywords that normalization reads. */
interface JsonSchema {
  type?: string;
  pattern?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

function listAlternatives(schema: JsonSchema): JsonSchema[] {
  return schema.anyOf ?? [schema];
}

function lowerCaseUuids(schema: JsonSchema, value: unknown): unknown {
  const {items} = schema;
  if (items?.pattern === UUID_PATTERN && Array.isArray(value)) {
    return value.map(item => lowerCaseUuids(items, item));
  }
  return typeof value === 'string' &&
    listAlternatives(schema).some(({pattern}) => pattern === UUID_PATTERN)
    ? value.toLowerCase()
    : value;
}

/**
 * Returns `input` with its UUID properties in lower case, and without the optional properties that
 * equal `absentValue`: null in JSON, unless `schema` allows it, or an empty string in a URL or form.
 */
export function normalizeInput(
  schema: unknown,
  input: unknown,
  absentValue: null | '',
): unknown {
  const {properties, required = []} = (schema ?? {}) as JsonSchema;
  if (!properties || !isPlainObject(input)) {
    return input;
  }
  const normalizedInput = {...input};
  const absentNames: string[] = [];
  for (const [name, propertySchema] of Object.entries(properties)) {
    const isNullable = listAlternatives(propertySchema).some(
      ({type}) => type === 'null',
    );
    if (
      input[name] === absentValue &&
      !isNullable &&
      !required.includes(name)
    ) {
      absentNames.push(name);
    } else if (name in input) {
      normalizedInput[name] = lowerCaseUuids(propertySchema, input[name]);
    }
  }
  return omit(normalizedInput, absentNames);
}

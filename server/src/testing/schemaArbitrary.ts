import fc from 'fast-check';

export const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udfffb',
  '%',
  '"\'\\',
  '__proto__',
  'constructor',
  '😀'.repeat(40),
  '2027-02-30',
  'a'.repeat(3000),
];
const EDGE_NUMBERS = [0, 1, -1, 0.5, 2 ** 31, 2 ** 53, 1e300];

const VALUES_BY_FORMAT = {
  date: fc.constantFrom('0001-01-01', '2027-01-07', '9999-12-31'),
  'date-time': fc.constantFrom('0000-01-01T00:00:00Z', '2027-01-07T23:59:60Z'),
};

function createStringArbitrary(validValue) {
  const edgeString = fc.constantFrom(...EDGE_STRINGS);
  return validValue
    ? fc.oneof({weight: 9, arbitrary: validValue}, edgeString)
    : edgeString;
}

/** Generates values that mostly satisfy `schema`, so that they reach the route's handler. */
export function createArbitrary(schema, knownValues, name = '') {
  if (schema.const !== undefined || schema.enum) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return fc.oneof(
      ...variants.map(variant => createArbitrary(variant, knownValues, name)),
    );
  }
  if (schema.properties) {
    const properties = Object.entries(schema.properties).map(
      ([key, property]) => [key, createArbitrary(property, knownValues, key)],
    );
    return fc.record(Object.fromEntries(properties), {
      requiredKeys: schema.required ?? [],
    });
  }
  const edgeString = createStringArbitrary();
  switch (schema.type) {
    case 'string':
      return createStringArbitrary(
        knownValues[name] ?? VALUES_BY_FORMAT[schema.format],
      );
    case 'integer':
    case 'number':
      return fc.constantFrom(...EDGE_NUMBERS);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(createArbitrary(schema.items ?? {}, knownValues, name), {
        maxLength: 2,
      });
    default:
      return fc.anything({
        key: edgeString,
        values: [edgeString, fc.constantFrom(null, ...EDGE_NUMBERS)],
        maxDepth: 2,
      });
  }
}

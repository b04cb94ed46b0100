import {createId} from '@inkleaf/model/ids';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createTestUser, useTestServer} from './testing/testServer';

const REQUESTS_PER_ROUTE = 25;
const EDGE_STRINGS = [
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

const server = useTestServer();

/** Generates values that mostly satisfy `schema`, so that they reach the route's handler. */
function createArbitrary(schema, knownValues, name = '') {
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
  const edgeString = fc.constantFrom(...EDGE_STRINGS);
  switch (schema.type) {
    case 'string':
      return knownValues[name]
        ? fc.oneof({weight: 9, arbitrary: knownValues[name]}, edgeString)
        : edgeString;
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

async function createAccountWithContent() {
  const {request, user} = await createTestUser(server);
  const [spaceId, folderId, noteId] = [
    user.personalSpaceId,
    createId(),
    createId(),
  ];
  await request('POST', '/folders', {
    id: folderId,
    spaceId,
    parentId: null,
    name: 'Folder',
  });
  await request('POST', '/notes', {
    id: noteId,
    spaceId,
    folderId,
    title: 'Note',
    format: 'markdown',
    body: 'Text',
  });
  return {
    request,
    values: {spaceId, folderId, noteId, userId: user.id, email: user.email},
  };
}

/** Returns a description of each generated request that the route answered with 500. */
async function findServerErrors(
  method,
  pathTemplate,
  {parameters = [], requestBody},
) {
  const {request, values} = await createAccountWithContent();
  const knownValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, fc.constant(value)]),
  );
  const resourceId =
    knownValues[`${pathTemplate.split('/')[1].slice(0, -1)}Id`] ?? fc.uuid();
  const bodySchema = requestBody?.content['application/json']?.schema;
  const inputArbitrary = fc.record({
    parameterValues: fc.tuple(
      ...parameters.map(({name, schema}) =>
        createArbitrary(schema, {...knownValues, id: resourceId}, name),
      ),
    ),
    body: bodySchema
      ? createArbitrary(bodySchema, {...knownValues, id: fc.uuid()})
      : fc.constant(undefined),
  });
  const serverErrors = [];
  for (const {parameterValues, body} of fc.sample(inputArbitrary, {
    seed: 1,
    numRuns: REQUESTS_PER_ROUTE,
  })) {
    let url = `${pathTemplate}?`;
    parameters.forEach((parameter, index) => {
      const value = encodeURIComponent(
        String(parameterValues[index]).toWellFormed(),
      );
      url =
        parameter.in === 'path'
          ? url.replace(`{${parameter.name}}`, value)
          : `${url}&${parameter.name}=${value}`;
    });
    if ((await request(method, url, body)).status === 500) {
      serverErrors.push(
        `${method} ${url} ${JSON.stringify(body)}`.slice(0, 500),
      );
    }
  }
  return serverErrors;
}

it('answers no generated input to any documented route with 500', async () => {
  const {paths} = (await server.request('GET', '/openapi.json')).body;
  expect(Object.keys(paths)).toContain('/notes/{id}/ops');
  for (const [pathTemplate, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      expect
        .soft(
          await findServerErrors(method.toUpperCase(), pathTemplate, operation),
        )
        .toEqual([]);
    }
  }
}, 180_000);

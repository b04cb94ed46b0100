import {mapValues} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {SubmitOpsRequestSchema} from './notes/schemas';
import {
  createTestFolder,
  createTestGroup,
  requestBody,
} from './notes/testing/fixtures';
import {openSocket} from './sockets/testing/TestSocket';
import {recordRoutes} from './testing/recordRoutes';
import {createArbitrary, EDGE_STRINGS} from './testing/schemaArbitrary';
import {useTestServer} from './testing/testServer';

const SAMPLE_OPTIONS = {seed: 1, numRuns: 25};
const FILE_SIGNATURES = ['', '%PDF-1.7', 'PK\x03\x04', 'GIF89a', '<svg>'];

const routes = recordRoutes();
const server = useTestServer({
  environment: {
    METRICS_TOKEN: 'm'.repeat(32),
    OFFICIAL_ACCOUNT_NAME: 'Inkleaf',
    OFFICIAL_ACCOUNT_TOKEN: 't'.repeat(32),
  },
});
const edgeString = fc.constantFrom(...EDGE_STRINGS);

function createForm({file, ...fields}) {
  const form = new FormData();
  Object.entries({...fields, ...(file && {file})}).forEach(([name, value]) =>
    form.append(name, value),
  );
  return form;
}

/** Returns a user, and arbitraries of the values that refer to that user's content. */
async function createAccountWithContent({url}) {
  const {owner, editor, spaceId, noteId} = await createTestGroup(server);
  const postEntity = (path, body) => requestBody(owner, 'POST', path, body);
  const folderId = (await createTestFolder(owner, 'Folder', {spaceId})).id;
  const createResource = {
    spaces: () => ({id: spaceId}),
    folders: () => ({id: folderId}),
    comments: () => postEntity(`/notes/${noteId}/comments`, {text: 'Comment'}),
    attachments: () =>
      postEntity(
        '/attachments',
        createForm({noteId, file: new File(['text'], 'notes.txt')}),
      ),
  }[url.split('/')[1]];
  const values = {
    id: (await createResource?.())?.id ?? noteId,
    spaceId,
    folderId,
    noteId,
    userId: editor.user.id,
    email: editor.user.email,
    clientId: 'client',
    blockId: 'first',
  };
  return {
    user: owner,
    noteId,
    knownValues: mapValues(values, value => fc.constant(value)),
  };
}

function createBodyArbitrary(schema, knownValues) {
  if (/multipart/.test(schema.description)) {
    const file = fc
      .tuple(
        fc.constantFrom(...FILE_SIGNATURES),
        edgeString,
        edgeString,
        fc.constantFrom('', '.md', '.zip', '.docx'),
      )
      .map(
        ([signature, text, name, extension]) =>
          new File([signature, text], name + extension, {type: text}),
      );
    const createField = name =>
      createArbitrary({type: 'string'}, knownValues, name);
    const rareFields = fc.dictionary(
      fc.constantFrom('id', 'cipher', 'folderId', 'file', 'constructor'),
      edgeString,
      {maxKeys: 1},
    );
    return fc
      .tuple(
        fc.record({
          noteId: createField('noteId'),
          spaceId: createField('spaceId'),
          file,
        }),
        rareFields,
      )
      .map(([fields, overrides]) => createForm({...fields, ...overrides}));
  }
  return schema.body
    ? createArbitrary(schema.body, {...knownValues, id: fc.uuid()})
    : fc.constant(undefined);
}

function formatUrl(urlPattern, {params, query}) {
  const path = urlPattern.replace(/:(\w+)|\*/g, (_match, name = '*') =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return `${path}?${new URLSearchParams(query)}`;
}

async function sendGeneratedRequests({method, url, schema = {}}) {
  const {user, knownValues} = await createAccountWithContent({url});
  const createObject = (partSchema = {properties: {}}) =>
    createArbitrary(partSchema, knownValues);
  const inputArbitrary = fc.record({
    params: createObject(schema.params),
    query: createObject(schema.querystring),
    body: createBodyArbitrary(schema, knownValues),
  });
  const results = [];
  for (const input of fc.sample(inputArbitrary, SAMPLE_OPTIONS)) {
    const {status} = await user.request(
      method,
      formatUrl(url, input),
      input.body,
    );
    results.push({input, status});
  }
  return results;
}

async function sendGeneratedMessages({url}) {
  const {user, noteId, knownValues} = await createAccountWithContent({url});
  const opsRequest = createArbitrary(SubmitOpsRequestSchema, knownValues);
  const inputArbitrary = fc.record({
    joinFields: fc.oneof({weight: 4, arbitrary: fc.constant({})}, opsRequest),
    message: fc.oneof(
      opsRequest.map(request => ({type: 'ops', requestId: '1', ...request})),
      createArbitrary({}, {}).map(selection => ({
        type: 'selection',
        selection,
      })),
      createArbitrary({}, {}),
    ),
  });
  const results = [];
  for (const input of fc.sample(inputArbitrary, {
    ...SAMPLE_OPTIONS,
    numRuns: 60,
  })) {
    const socket = await openSocket(
      server,
      url.replace(':noteId', noteId),
      user,
      input.joinFields,
    );
    socket.sendMessage(input.message);
    if (input.message?.type !== 'ops' || !url.includes(':noteId')) {
      socket.sendMessage({type: 'ping'});
    }
    const {status = 200} = await socket.takeMessage(({type}) =>
      ['pong', 'ack', 'error'].includes(type),
    );
    socket.webSocket.terminate();
    results.push({input, status});
  }
  return results;
}

it('answers no generated input to any route, form or socket with 500', async () => {
  expect(routes.filter(route => route.websocket)).toHaveLength(2);
  for (const route of routes) {
    const results = await (route.websocket
      ? sendGeneratedMessages(route)
      : sendGeneratedRequests(route));
    const routeName = `${route.method} ${route.url}`;
    expect
      .soft(
        results.filter(({status}) => status === 500),
        routeName,
      )
      .toEqual([]);
    if (route.websocket || /multipart/.test(route.schema?.description)) {
      expect
        .soft(
          results.map(({status}) => status),
          routeName,
        )
        .toContain(200);
    }
  }
}, 240_000);

import {getBlocks} from '@inkleaf/model/merge/noteState';
import fc from 'fast-check';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {createTabGroup, MemoryStore} from '../../../dev/sync/memoryPorts';
import {
  createInsertOp,
  createTextOp,
  getConflictTexts,
  getServerTexts,
  TestDevice,
} from './testing/TestDevice';

const CLIENT_COUNT = 4;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);

beforeEach(() => vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']}));
afterEach(() => vi.useRealTimers().restoreAllMocks());

/** Edits the view of one client. Text that the client saw and replaced may disappear; no other may. */
function submitEdit({session, blockIndex, expectedTexts, text}, kind) {
  const {blocks} = session.getView();
  const block = blocks[blockIndex % blocks.length];
  if (!block || kind === 'insert') {
    expectedTexts.add(text);
    session.submitOps([createInsertOp(block?.id ?? null, text, text)]);
  } else if (kind === 'move') {
    const afterBlockId = blocks.at(-1).id;
    session.submitOps([{type: 'moveBlock', blockId: block.id, afterBlockId}]);
  } else if (kind === 'delete') {
    expectedTexts.delete(block.fields.text);
    session.submitOps([{type: 'deleteBlock', blockId: block.id}]);
  } else {
    expectedTexts.delete(block.fields.text);
    expectedTexts.add(text);
    session.submitOps([createTextOp(block.id, text)]);
  }
}

const FAULTS = {
  toggleNetwork: ({network}) => network.setOnline(!network.isOnline()),
  holdResponses: ({transport}) => transport.holdResponses(),
  releaseResponses: ({transport}) => transport.releaseResponses(),
  dropMessages({transport}) {
    transport.setConnected(false);
    transport.setConnected(true);
  },
  compactLog: ({server}) => server.database.opLogs.clear(),
  createBackup({server}) {
    server.restoreBackup = server.database.createBackup();
  },
  restoreBackup: ({server}) => server.restoreBackup?.(),
  async restartClient(device) {
    device.transport.setConnected(false);
    if (device.tabs) {
      await device.client.close();
      await device.startClient();
    } else {
      await device.restartClient();
    }
    device.session = await device.client.openNote(device.session.noteId);
  },
};

const stepArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  action: fc.oneof(
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'update',
        'update',
        'insert',
        'delete',
        'move',
      ),
    },
    {weight: 1, arbitrary: fc.constantFrom(...Object.keys(FAULTS))},
  ),
  blockIndex: fc.nat(5),
  tickCount: fc.nat(4),
  elapsedMs: fc.constantFrom(0, 0, 100, 2_500),
});

/** Two devices, and two tabs of a third. */
async function startClients(server) {
  const store = new MemoryStore();
  const createTab = createTabGroup();
  const devices = Array.from(
    {length: CLIENT_COUNT},
    (_, index) =>
      new TestDevice(server, index < 2 ? {} : {store, tabs: createTab()}),
  );
  await Promise.all(devices.map(device => device.startClient()));
  const noteId = await devices[0].createNote(['first', 'second']);
  for (const device of devices) {
    await device.client.syncNow();
    device.session = await device.client.openNote(noteId);
  }
  return {devices, noteId};
}

async function runTicks(tickCount) {
  for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) {
    await new Promise(resolve => setImmediate(resolve));
  }
}

async function runScenario(steps) {
  const server = new InMemoryServer();
  const {devices, noteId} = await startClients(server);
  const expectedTexts = new Set(['first', 'second']);
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.clientIndex];
    const {session} = device;
    await (step.action in FAULTS
      ? FAULTS[step.action](device)
      : submitEdit(
          {...step, session, expectedTexts, text: `text${stepIndex}`},
          step.action,
        ));
    vi.advanceTimersByTime(step.elapsedMs);
    await runTicks(step.tickCount);
  }

  for (const {transport, network} of devices) {
    transport.releaseResponses();
    network.setOnline(true);
  }
  for (const {client} of [...devices, ...devices, ...devices]) {
    await client.syncNow();
  }
  await runTicks(2);

  const {state} = server.database.getEntity('notes', noteId);
  for (const {client, session} of devices) {
    expect(client.getStatus()).toBe('saved');
    expect(session.getView().blocks).toEqual(getBlocks(state));
    expect(client.getEntity('notes', noteId).version).toBe(state.version);
    expect(client.getRecoveredEdits()).toEqual([]);
  }
  expect([
    ...getServerTexts(server, noteId),
    ...getConflictTexts(server),
  ]).toEqual(expect.arrayContaining([...expectedTexts]));
  await Promise.all(devices.map(({client}) => client.close()));
  expect(
    devices.flatMap(({store}) => [...store.values.keys()]).join(),
  ).not.toContain('/queue/');
}

it('converges through faults and restores, with concurrently overwritten text in a conflict copy', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 120, size: 'max'});
  await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), {
    seed: 20270107,
    numRuns: RUN_COUNT,
  });
});

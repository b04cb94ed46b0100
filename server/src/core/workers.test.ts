import {expect, it} from 'vitest';
import {useTestServer} from '../testing/testServer';

const WORKER_PATH = 'testing/normalizeName.worker';
const server = useTestServer();

it('runs a task in a thread that can import workspace packages', async () => {
  const result = await server.context.workers.runTask(
    WORKER_PATH,
    ' a  b ',
    50_000,
  );
  expect(result).toEqual({name: 'a b', isMainThread: false});
});

it('terminates a task at its timeout and runs the next', async () => {
  const {workers} = server.context;
  await expect(workers.runTask(WORKER_PATH, 'block', 100)).rejects.toThrow(
    /aborted/,
  );
  expect(await workers.runTask(WORKER_PATH, 'c', 50_000)).toMatchObject({
    name: 'c',
  });
});

import {MAINTENANCE_DATABASE_URL} from '@inkleaf/server/testing/globalSetup';
import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {runSimulation} from './runSimulation';

it('converges, loses no text and leaks none through network, device, server and database faults', async () => {
  const {failures, outageCount, crashCount} = await runSimulation({
    databaseUrl: MAINTENANCE_DATABASE_URL,
    seeds: range(1, 11),
    stepCount: 60,
    concurrency: 10,
    outageIntervalMs: 1_000,
  });
  expect({failures, crashCount}).toEqual({failures: [], crashCount: 0});
  expect(outageCount).toBeGreaterThanOrEqual(2);
}, 240_000);

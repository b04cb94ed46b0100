import {build} from 'vite';
import {expect, it} from 'vitest';
import createProductionConfig from '../vite.config';

function buildWithGuard(input) {
  const {plugins} = createProductionConfig({
    command: 'build',
    mode: 'production',
  });
  return build({
    configFile: false,
    logLevel: 'silent',
    plugins: plugins.filter(plugin => plugin.name === 'dev-source-guard'),
    build: {write: false, rolldownOptions: {input}},
  });
}

it('fails a production web build that has a module from dev/', async () => {
  await buildWithGuard('packages/model/src/limits.ts');
  await expect(buildWithGuard('dev/sync/memoryPorts.ts')).rejects.toThrow(
    'bundle contains development code: dev/sync/memoryPorts.ts',
  );
});

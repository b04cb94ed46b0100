import {dirname} from 'node:path';
import {defineConfig, mergeConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {createBaseConfig} from './createBaseConfig.ts';
import {createDevSourceGuardPlugin} from './plugins/devSourceGuard.ts';

export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {
    root: import.meta.dirname,
    build: {outDir: '../dist/web'},
    plugins: [
      createDevSourceGuardPlugin(dirname(import.meta.dirname)),
      compression(),
    ],
  }),
);

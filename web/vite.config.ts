import {defineConfig, mergeConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {createBaseConfig} from './createBaseConfig.ts';

export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {
    root: import.meta.dirname,
    build: {outDir: '../dist/web'},
    plugins: [compression()],
  }),
);

import {defineConfig, mergeConfig} from 'vite';
import {createBaseConfig} from '../../web/createBaseConfig.ts';

export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {root: import.meta.dirname}),
);

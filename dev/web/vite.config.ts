import {defineConfig, mergeConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {createBaseConfig} from '../../web/createBaseConfig.ts';

export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {
    root: import.meta.dirname,
    // The server would otherwise compress each file for each request. Brotli slows the build.
    plugins: [compression({algorithms: ['gzip']})],
  }),
);

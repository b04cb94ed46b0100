import react from '@vitejs/plugin-react';
import {join} from 'node:path';
import type {ConfigEnv, Rolldown, UserConfig} from 'vite';
import {createIconSubsetPlugin} from './plugins/iconSubset.ts';
import {createPwaPlugin} from './plugins/pwa.ts';
import {createSourceWatcherPlugin} from './plugins/sourceWatcher.ts';
import {createWorkletsPlugin} from './plugins/worklets.ts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');

// React Native libraries ship their browser code as `.web.*` files, and JSX in `.js` files.
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

/**
 * Automatic splitting emits over 100 chunks below 3 kB, each a request. A group takes the modules
 * that match and those of their imports that no earlier group has.
 */
const CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  {name: 'app', tags: ['$initial']},
  {name: 'background', test: /src\/screen\/.*Background\.tsx$/},
  {name: 'auth', test: /src\/navigation\/AuthStack\.tsx$/},
  {name: 'note', test: /src\/screen\/.*\/(noteExtension|NoteScreen)\.tsx?$/},
  // These two screens import large libraries.
  {
    name: 'screens',
    test: /src\/screen\/.*(?<!Diagram|Journal)(Screen|Sheet)\.tsx$/,
  },
];

/** The Vite configuration that is independent of the entry point. */
export function createBaseConfig({command}: ConfigEnv): UserConfig {
  return {
    base: '/app/',
    publicDir: join(import.meta.dirname, 'public'),
    cacheDir: join(PROJECT_DIRECTORY, '.data/vite'),
    define: {__DEV__: command === 'serve', global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
    build: {
      emptyOutDir: true,
      // The Content Security Policy refuses `data:` fonts.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 1500,
      rolldownOptions: {
        moduleTypes,
        output: {codeSplitting: {groups: CHUNK_GROUPS}},
      },
    },
    plugins: [
      createWorkletsPlugin(),
      react({exclude: [/\/node_modules\//, /\/\.data\//]}),
      createIconSubsetPlugin(join(PROJECT_DIRECTORY, 'src')),
      createPwaPlugin(import.meta.dirname),
      createSourceWatcherPlugin(
        ['src', 'packages'].map(name => join(PROJECT_DIRECTORY, name)),
      ),
    ],
  };
}

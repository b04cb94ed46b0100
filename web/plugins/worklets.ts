import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Compiles worklets in the app's sources; without this, animated styles never update in a build. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'inkleaf:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /\/node_modules\//},
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('x')
              ? ['typescript', 'jsx']
              : ['typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}

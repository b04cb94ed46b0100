const {
  default: createCacheKeyFunction,
} = require('@jest/create-cache-key-function');
const {createTransformer} = require('babel-jest');
const {transformSync} = require('esbuild');
const fs = require('node:fs');
const path = require('node:path');

// The profile with which Metro builds for Hermes.
const HERMES_PROFILE = {unstable_transformProfile: 'hermes-stable'};

const appTransformer = createTransformer({
  caller: HERMES_PROFILE,
  // Jest's CommonJS runtime cannot evaluate the `import()` of a lazy screen.
  plugins: ['@babel/plugin-transform-dynamic-import'],
});

/** Defers each import to its first use, as Metro's `inlineRequires` does. */
const lazyTransformer = createTransformer({
  configFile: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {...HERMES_PROFILE, lazyImportExportTransform: () => true},
    ],
  ],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
});

/** Runs Babel only where esbuild, which is far faster, would differ from a phone build or load unused modules. */
function compileSource(source, sourcePath, options) {
  const isAppSource = !sourcePath.includes('node_modules');
  if (isAppSource || source.includes("from 'react-native-reanimated'")) {
    return appTransformer.process(source, sourcePath, options);
  }
  const {name, ext: extension} = path.parse(sourcePath);
  if (name === 'index' || /@(no)?flow/.test(source)) {
    return lazyTransformer.process(source, sourcePath, options);
  }
  return transformSync(source, {
    loader: {'.ts': 'ts', '.tsx': 'tsx'}[extension] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcefile: sourcePath,
    sourcemap: true,
    sourcesContent: false,
    // As in React Native's preset, a field without an initializer is only a type.
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
  });
}

const getCacheKey = createCacheKeyFunction(
  [
    __filename,
    require.resolve('../babel.config.js'),
    require.resolve('../package-lock.json'),
  ],
  // babel.config.js inlines these.
  [process.env.INKLEAF_SERVER_URL, process.env.INKLEAF_BILLING].map(String),
);

function transformSource(source, sourcePath, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    'shared-transforms',
    getCacheKey(source, sourcePath, options),
  );
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const result = compileSource(source, sourcePath, options);
  // Renamed into place, because other workers read the cache concurrently.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), {recursive: true});
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

/** Has one cache for both platforms. Jest's own cache is separate for each project. */
module.exports = {canInstrument: true, getCacheKey, process: transformSource};

const {
  default: createCacheKeyFunction,
} = require('@jest/create-cache-key-function');
const {createTransformer} = require('babel-jest');
const fs = require('node:fs');
const path = require('node:path');

const babelTransformer = createTransformer({
  // Jest's CommonJS runtime cannot evaluate the `import()` of a lazy screen.
  plugins: ['@babel/plugin-transform-dynamic-import'],
});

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
  const result = babelTransformer.process(source, sourcePath, options);
  // Renamed into place, because other workers read the cache concurrently.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), {recursive: true});
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

/** babel-jest with one cache for both platforms. Jest's own cache is separate for each project. */
module.exports = {canInstrument: true, getCacheKey, process: transformSource};

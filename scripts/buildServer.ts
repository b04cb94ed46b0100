import {readdir, rm, writeFile} from 'node:fs/promises';
import {isBuiltin} from 'node:module';
import path from 'node:path';
import {build, type Plugin} from 'esbuild';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/src');
/** Must be inside the project, where the built files can import from its node_modules. */
const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.argv[2] ?? 'dist',
  'server',
);

/**
 * Leaves packages in the root node_modules as imports. Workspace packages, and versions that npm
 * nested under them, cannot be imported from the output directory and are bundled.
 */
const externalizeRootPackages: Plugin = {
  name: 'externalize-root-packages',
  setup({onResolve, resolve}) {
    onResolve(
      {filter: /^[@\w]/},
      async ({path: specifier, kind, resolveDir, pluginData}) => {
        if (pluginData?.isNested || isBuiltin(specifier)) {
          return undefined;
        }
        const resolved = await resolve(specifier, {
          kind,
          resolveDir,
          pluginData: {isNested: true},
        });
        const nameSegments = specifier.split(
          '/',
          specifier.startsWith('@') ? 2 : 1,
        );
        const packageDirectory = path.join(
          PROJECT_DIRECTORY,
          'node_modules',
          ...nameSegments,
          path.sep,
        );
        return resolved.path.startsWith(packageDirectory)
          ? {external: true}
          : undefined;
      },
    );
  },
};

const workerFiles = (await readdir(SOURCE_DIRECTORY, {recursive: true})).filter(
  file =>
    file.endsWith('.worker.ts') && !file.split(path.sep).includes('testing'),
);

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await build({
  entryPoints: ['main.ts', 'admin.ts', ...workerFiles].map(file =>
    path.join(SOURCE_DIRECTORY, file),
  ),
  outbase: SOURCE_DIRECTORY,
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // Bundled CommonJS packages call `require`.
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
  plugins: [externalizeRootPackages],
  logLevel: 'info',
});
await writeFile(
  path.join(OUTPUT_DIRECTORY, 'package.json'),
  '{"type": "module"}\n',
);

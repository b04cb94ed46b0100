import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {assertNoDevSources} from './assertNoDevSources';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function runMetro(platform: string, outputDirectory: string): string {
  const bundlePath = join(outputDirectory, 'index.bundle');
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: 'inherit'},
  );
  return bundlePath;
}

function listSourcePaths(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => relative('.', source));
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('dist/native', platform);
  mkdirSync(outputDirectory, {recursive: true});
  const bundlePath = runMetro(platform, outputDirectory);
  assertNoDevSources(listSourcePaths(bundlePath));
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`,
  );
}

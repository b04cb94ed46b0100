import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {promisify} from 'node:util';
import {assertNoDevSources} from './assertNoDevSources';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const runCommand = promisify(execFile);

async function runMetro(
  platform: string,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = join(outputDirectory, 'index.bundle');
  await runCommand(process.execPath, [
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
  ]);
  return bundlePath;
}

function listSourcePaths(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => relative('.', source));
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

async function bundlePlatform(platform: string): Promise<void> {
  const outputDirectory = join('dist/native', platform);
  mkdirSync(outputDirectory, {recursive: true});
  const bundlePath = await runMetro(platform, outputDirectory);
  assertNoDevSources(listSourcePaths(bundlePath));
  const bytecodePath = await compileBytecode(bundlePath);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`,
  );
}

await Promise.all(['android', 'ios'].map(bundlePlatform));

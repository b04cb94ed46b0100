import {execFile} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {describe, expect, it, onTestFinished} from 'vitest';

function readPackage(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function runReactNativeScript(scriptPath, ...scriptArguments) {
  return promisify(execFile)(process.execPath, [
    `node_modules/react-native/${scriptPath}`,
    ...scriptArguments,
  ]);
}

const nativeLibraries = Object.keys(readPackage('.').dependencies).filter(
  name => existsSync(`node_modules/${name}/android`),
);

describe('native libraries', {timeout: 240_000}, () => {
  it('are all autolinked on both platforms', async () => {
    const {stdout} = await runReactNativeScript('cli.js', 'config');
    const {project, dependencies} = JSON.parse(stdout);

    expect(project.android).toMatchObject({
      packageName: 'app.inkleaf',
      mainActivity: '.MainActivity',
    });
    expect(project.ios.xcodeProject.name).toMatch(/^Inkleaf\./);
    for (const platform of ['android', 'ios']) {
      expect(
        nativeLibraries.filter(
          name => !dependencies[name]?.platforms[platform],
        ),
        platform,
      ).toEqual([]);
    }
  });

  it.each(['android', 'ios'])('generate their %s bindings', async platform => {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'inkleaf-codegen-'));
    onTestFinished(() => rm(outputDirectory, {recursive: true}));

    await runReactNativeScript(
      'scripts/generate-codegen-artifacts.js',
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    );

    const generatedPaths = readdirSync(outputDirectory, {
      recursive: true,
    }).join();
    const specNames = [
      '.',
      ...nativeLibraries.map(name => `node_modules/${name}`),
    ]
      .map(directory => readPackage(directory).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);
    expect(specNames).toContain('RNCWebViewSpec');
    expect(specNames.filter(name => !generatedPaths.includes(name))).toEqual(
      [],
    );
  });
});

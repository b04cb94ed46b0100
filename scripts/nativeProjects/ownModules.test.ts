import {readdirSync, readFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import {describe, expect, it} from 'vitest';
import {codegenConfig} from '../../package.json';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';

const moduleNames = readdirSync(codegenConfig.jsSrcsDir).map(
  fileName => parse(fileName).name,
);

function listMethodNames(moduleName) {
  const specPath = join(codegenConfig.jsSrcsDir, `${moduleName}.ts`);
  return readFileSync(specPath, 'utf8').match(/(?<=^ {2})\w+(?=\()/gm);
}

function findSource(directory, declaration) {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => /\.(kt|mm)$/.test(path))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .find(source => source.includes(declaration));
}

describe("the app's own native modules", () => {
  it.each(moduleNames)('implement and register %s on Android', moduleName => {
    const source = findSource(KOTLIN_DIRECTORY, `: ${moduleName}Spec(`);
    const [, className] = /^class (\w+)/m.exec(source);

    expect(findSource(KOTLIN_DIRECTORY, 'class InkleafPackage')).toContain(
      `${moduleName}Spec.NAME to ::${className}`,
    );
    for (const methodName of listMethodNames(moduleName)) {
      expect(source).toContain(`override fun ${methodName}(`);
    }
  });

  // Codegen skips a module on iOS if its name ends in "Android".
  it.each(moduleNames.filter(name => !name.endsWith('Android')))(
    'implement and register %s on iOS',
    moduleName => {
      const className = codegenConfig.ios.modulesProvider[moduleName];
      const source = findSource(
        'ios/Inkleaf',
        `@interface ${className} : NSObject <${moduleName}Spec>`,
      );

      expect(source).toContain(`${moduleName}SpecJSI`);
      for (const methodName of listMethodNames(moduleName)) {
        expect(source).toContain(`- (void)${methodName}:`);
      }
    },
  );
});

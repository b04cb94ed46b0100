import {XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parse as parsePlist} from 'plist';
import {describe, expect, it} from 'vitest';
import xcode from 'xcode';
import {name as appName} from '../../app.json';

const PROJECT_PATH = 'Inkleaf.xcodeproj/project.pbxproj';

const paths = readdirSync('ios', {recursive: true, encoding: 'utf8'}).filter(
  path => !/^(Pods|build)\/|xcuserdata/.test(path),
);

function readSource(path) {
  return readFileSync(join('ios', path), 'utf8');
}

const {project} = xcode.project(join('ios', PROJECT_PATH)).parseSync().hash;
const objectsById = Object.assign({}, ...Object.values(project.objects));
const rootObject = objectsById[project.rootObject];
const infoPlist: any = parsePlist(readSource('Inkleaf/Info.plist'));

function resolveObjects(references) {
  return references.map(({value}) => objectsById[value]);
}

/** Returns `[objectId, path]` for each file under a group. */
function listGroupFiles(objectId, parentDirectory) {
  const {children, path = ''} = objectsById[objectId];
  const fullPath = join(parentDirectory, path.replaceAll('"', ''));
  return (
    children?.flatMap(({value}) => listGroupFiles(value, fullPath)) ?? [
      [objectId, fullPath],
    ]
  );
}

function listBuildInputs() {
  const pathsById = Object.fromEntries(
    listGroupFiles(rootObject.mainGroup, ''),
  );
  return resolveObjects(rootObject.targets)
    .flatMap(target => resolveObjects(target.buildPhases))
    .filter(phase => /^PBX(Sources|Resources)BuildPhase$/.test(phase.isa))
    .flatMap(phase => resolveObjects(phase.files))
    .map(buildFile => pathsById[buildFile.fileRef]);
}

describe('the iOS project', () => {
  it('has well-formed property lists, storyboards and schemes', () => {
    for (const path of paths.filter(path =>
      /\.(plist|xcprivacy|entitlements|storyboard|xcscheme)$/.test(path),
    )) {
      expect(XMLValidator.validate(readSource(path)), path).toBe(true);
    }
  });

  it('defines every object that the project and its schemes reference', () => {
    const objectIds = paths
      .filter(path => /\.(pbxproj|xcscheme)$/.test(path))
      .flatMap(path => readSource(path).match(/\b[\dA-F]{24}\b/g));

    expect(objectIds.filter(objectId => !objectsById[objectId])).toEqual([]);
  });

  it('builds exactly the sources and resources that are on disk', () => {
    const expectedPaths = paths.filter(path =>
      /\.(swift|mm?|storyboard|xcassets|xcprivacy|ttf|txt)$/.test(path),
    );

    expect(new Set(listBuildInputs())).toEqual(new Set(expectedPaths));
  });

  it('has every image that its asset catalogs name', () => {
    const imagePaths = paths
      .filter(path => path.endsWith('Contents.json'))
      .flatMap(path =>
        (JSON.parse(readSource(path)).images ?? []).map(({filename}) =>
          join('ios', dirname(path), filename),
        ),
      );

    expect(imagePaths.map(path => basename(path))).toContain('AppIcon.png');
    expect(imagePaths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('starts the component that index.js registers, behind the splash screen', () => {
    expect(readSource('Inkleaf/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
    expect(paths).toContain(
      `Inkleaf/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
    ).toMatchObject({
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    });
    expect(listBuildInputs()).toContain('Inkleaf/SceneDelegate.swift');
  });

  it("registers its own fonts and the icon pod's", () => {
    const fontNames = paths
      .filter(path => path.endsWith('.ttf'))
      .map(path => basename(path));

    expect(new Set(infoPlist.UIAppFonts)).toEqual(
      new Set([...fontNames, 'MaterialDesignIcons.ttf']),
    );
  });

  it.each([
    'Camera',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
    'LocalNetwork',
  ])('has a usage description for %s', permission => {
    expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(
      /^Inkleaf .+\.$/,
    );
  });

  it('declares background fetch and inkleaf:// links, and refuses cleartext traffic', () => {
    expect(infoPlist.UIBackgroundModes).toContain('fetch');
    expect(infoPlist).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      CFBundleURLTypes: [{CFBundleURLSchemes: ['inkleaf']}],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: false,
      },
    });
  });
});

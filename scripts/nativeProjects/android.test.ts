import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {name as appName} from '../../app.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const paths = readdirSync(MAIN_DIRECTORY, {recursive: true, encoding: 'utf8'});
const xmlPaths = paths.filter(path => path.endsWith('.xml'));

function readSource(path) {
  return readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8');
}

/** Returns the project's resources as `type/name`. */
function listResources() {
  return paths.flatMap(path => {
    const [, type, name] = /^res\/([a-z]+)[^/]*\/(\w+)\./.exec(path) ?? [];
    if (type !== 'values') {
      return type ? [`${type}/${name}`] : [];
    }
    return [...readSource(path).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
      match => `${match[1]}/${match[2]}`,
    );
  });
}

const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => ['activity', 'intent-filter'].includes(tagName),
}).parse(readSource('AndroidManifest.xml'));
const mainActivity = manifest.application.activity.find(
  ({name}) => name === '.MainActivity',
);

describe('the Android project', () => {
  it('has well-formed XML files', () => {
    for (const path of xmlPaths) {
      expect(XMLValidator.validate(readSource(path)), path).toBe(true);
    }
  });

  it('defines every resource that its XML and Kotlin files reference', () => {
    const references = paths
      .filter(path => /\.(xml|kt)$/.test(path))
      .flatMap(path => [
        ...readSource(path).matchAll(/(?:[">]@|[\s(]R\.)([a-z]+)[/.](\w+)/g),
      ])
      .map(([, type, name]) => `${type}/${name}`)
      // AppCompat defines these.
      .filter(reference => !/\/abc_/.test(reference));
    const resources = listResources();

    expect(references).toContain('font/poppins');
    expect(
      references.filter(reference => !resources.includes(reference)),
    ).toEqual([]);
  });

  it('has a Kotlin file for each class in the manifest', () => {
    const classNames = readSource('AndroidManifest.xml').match(
      /(?<=android:name="\.)[\w.]+/g,
    );
    for (const className of classNames) {
      const path = `${MAIN_DIRECTORY}/java/app/inkleaf/${className.replaceAll('.', '/')}.kt`;
      expect(existsSync(path), path).toBe(true);
    }
  });

  it('starts the component that index.js registers', () => {
    expect(readSource('java/app/inkleaf/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('declares the permissions that the app requests at run time', () => {
    expect(
      manifest['uses-permission'].map(({name}) =>
        name.replace('android.permission.', ''),
      ),
    ).toEqual(
      expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'POST_NOTIFICATIONS']),
    );
  });

  it('disables backups, and cleartext traffic outside debug builds', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
      usesCleartextTraffic: '${usesCleartextTraffic}',
    });
  });

  it('survives rotation, resizes for the keyboard and opens inkleaf:// links', () => {
    expect(mainActivity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
    );
    expect(mainActivity).toMatchObject({
      launchMode: 'singleTask',
      windowSoftInputMode: 'adjustResize',
    });
    expect(
      mainActivity['intent-filter'].map(({data}) => data?.scheme),
    ).toContain('inkleaf');
  });
});

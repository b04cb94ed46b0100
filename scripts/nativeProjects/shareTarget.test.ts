import {readFileSync} from 'node:fs';
import {parse as parsePlist} from 'plist';
import {describe, expect, it} from 'vitest';

const readSource = path => readFileSync(path, 'utf8');

const readerSource = readSource('src/platform/native/shareInbox.ts');
const swiftSource = readSource('ios/InkleafShare/IncomingShare.swift');
const kotlinSource = readSource(
  'android/app/src/main/java/app/inkleaf/ShareActivity.kt',
);

describe('the share targets', () => {
  it.each([
    'share-inbox',
    'share.json',
    'title',
    'text',
    'files',
    'fileName',
    'mime',
  ])('write %s as the app reads it', name => {
    expect(readerSource).toContain(name);
    expect(swiftSource).toContain(`"${name}`);
    expect(kotlinSource).toContain(`"${name}`);
  });

  it.each(['Inkleaf', 'InkleafShare'])(
    'sign the iOS target %s with the app group of the inbox',
    targetName => {
      const path = `${targetName}/${targetName}.entitlements`;
      const [appGroup] = parsePlist(readSource(`ios/${path}`))[
        'com.apple.security.application-groups'
      ];

      expect(readSource('ios/Inkleaf.xcodeproj/project.pbxproj')).toContain(
        `CODE_SIGN_ENTITLEMENTS = ${path};`,
      );
      expect(swiftSource).toContain(`"${appGroup}"`);
      expect(readerSource).toContain(`'${appGroup}'`);
    },
  );
});

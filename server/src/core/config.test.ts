import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, it} from 'vitest';
import {loadConfig} from './config';

it('reports every invalid setting without repeating its value', () => {
  expect(() =>
    loadConfig({PORT: '80a', SMTP_URL: 'mail://user:secret@host'}),
  ).toThrow(
    new RegExp(
      [
        'PORT must be an integer from 0 to 65535',
        'DATABASE_URL must be set',
        'SMTP_URL must be a URL that starts with smtp:// or smtps://$',
      ].join('\\s+'),
    ),
  );
});

it('treats blank values as unset and derives defaults from PUBLIC_URL', () => {
  expect(
    loadConfig({
      DATABASE_URL: 'postgresql:///inkleaf',
      PORT: ' ',
      PUBLIC_URL: 'https://notes.example.test/',
      CLIP_ALLOWED_HOSTS: 'Wiki.test:80, docs.test:443,',
    }),
  ).toMatchObject({
    port: 3000,
    publicUrl: 'https://notes.example.test',
    inboxDomain: 'notes.example.test',
    clipAllowedHosts: ['wiki.test:80', 'docs.test:443'],
  });
});

it('accepts .env.example, which lists every setting', () => {
  const example = parseEnv(
    readFileSync('.env.example', 'utf8').replace(/^#( .*\n)?/gm, ''),
  );
  const readNames = new Set();
  loadConfig(
    new Proxy(example, {
      get(target, name) {
        readNames.add(name);
        return target[name];
      },
    }),
  );
  expect(Object.keys(example)).toEqual(expect.arrayContaining([...readNames]));
});

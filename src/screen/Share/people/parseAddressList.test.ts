import {expect, it} from 'vitest';
import {parseAddressList} from './parseAddressList';

it.each([
  ['a@x.org, B@x.org;a@x.org ', ['a@x.org', 'b@x.org']],
  ['a@x.org，b@x.org\nc@x.org', ['a@x.org', 'b@x.org', 'c@x.org']],
  [
    'Lin, Mei <a@x.org>; b@x.org, "c@x.org" <c@x.org>',
    ['a@x.org', 'b@x.org', 'c@x.org'],
  ],
  ['a@x.org, b.x.org', ['a@x.org', 'b.x.org']],
  [' , ', []],
])('parses %j', (text, expectedEntries) => {
  expect(parseAddressList(text)).toEqual(expectedEntries);
});

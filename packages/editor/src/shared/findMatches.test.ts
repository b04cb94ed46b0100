import {expect, it} from 'vitest';
import {findMatches} from './findMatches';

it.each([
  ['Crème à Łódź', 'lodz', ['Łódź']],
  ['cafe\u0301 CAFÉ', 'cafe', ['cafe\u0301', 'CAFÉ']],
  ['Straße', 'strasse', ['Straße']],
  ['Maß', 's', ['ß']],
  ['İstanbul', 'istanbul', ['İstanbul']],
  ['😀下周讨论预算', '预算', ['预算']],
  ['か\u3099か', 'が', ['か\u3099']],
  ['C++ a.b', 'c++', ['C++']],
  ['text', '', []],
])('searches %s for "%s"', (text, query, expectedTexts) => {
  const matches = findMatches([{text, from: 0}], query);
  expect(matches.map(({from, to}) => text.slice(from, to))).toEqual(
    expectedTexts,
  );
});

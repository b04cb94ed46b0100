import {expect, it} from 'vitest';
import {createTestContents, removeIds} from './testing/contents';
import {convertTextToBlocks} from './textToBlocks';

it('converts each line of plain text to a paragraph and links its URLs', () => {
  const url = 'https://a.test/b';

  expect(
    removeIds(convertTextToBlocks(`\ufeff# a\r\n\r\n  See ${url}.\r\n`)),
  ).toEqual(
    createTestContents(
      ['paragraph', '# a'],
      ['paragraph', ''],
      ['paragraph', [{text: '  See '}, {text: url, link: url}, {text: '.'}]],
    ),
  );
});

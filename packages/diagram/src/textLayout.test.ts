import {expect, it} from 'vitest';
import {layOutText} from './textLayout';

const wrapText = (text: string, maxWidth: number) =>
  layOutText(text, {fontSize: 10, maxWidth}).lines;

it.each([
  ['at spaces', 'Review the draft budget', 60, ['Review the', 'draft budget']],
  ['after a hyphen', 'end-to-end', 35, ['end-to-', 'end']],
  ['at line breaks', 'one\r\n\ntwo', 200, ['one', '', 'two']],
  ['inside an overlong word', '0123456789', 30, ['01234', '56789']],
  ['between Chinese characters', '审核年度预算', 40, ['审核年度', '预算']],
  [
    'not before closing punctuation',
    '预算通过？发布',
    40,
    ['预算通', '过？发布'],
  ],
  [
    'not after opening punctuation',
    '预算表（草案）',
    40,
    ['预算表', '（草案）'],
  ],
  [
    'around Latin words in Chinese text',
    '提交review申请',
    40,
    ['提交', 'review', '申请'],
  ],
  ['not inside an emoji sequence', '👩‍👩‍👧🇯🇵👍🏽', 14, ['👩‍👩‍👧', '🇯🇵', '👍🏽']],
])('wraps %s', (_name, text, maxWidth, expectedLines) => {
  expect(wrapText(text, maxWidth)).toEqual(expectedLines);
});

it('isolates each line of right-to-left text', () => {
  expect(wrapText('אושר?', 100)).toEqual(['\u2067אושר?\u2069']);
});

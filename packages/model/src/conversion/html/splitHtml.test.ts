import {expect, it} from 'vitest';
import {splitHtml} from './splitHtml';

it('splits after top-level blocks, and keeps nested blocks and inline runs whole', () => {
  const expectedFragments = [
    '<h1>Plan &amp; 😀</h1>',
    '<ul><li><p>One<br>two</p><ul><li>Three</li></ul></li></ul>',
    '<hr><details><p>Hidden</p></details><pre>a\n\n  b</pre>',
    '<b>Bold</b> tail',
  ];
  expect(splitHtml(expectedFragments.join('\n'))).toEqual(expectedFragments);
});

it('returns no fragment for white space', () => {
  expect(splitHtml(' \n')).toEqual([]);
});

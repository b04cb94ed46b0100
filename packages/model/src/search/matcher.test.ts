import fc from 'fast-check';
import {expect, it} from 'vitest';
import {containsTerms, findHighlightRanges} from './matcher';
import {parseQuery} from './query';
import {buildSnippet} from './snippet';
import {joinTokens, tokenizeText} from './tokenizer';

const characterArbitrary = fc.constantFrom(
  ...'aAsß é预算𠮷。」😀+#_"ﬁ1',
  '\u0301',
);

it('highlights a term exactly when the token text contains it', () => {
  fc.assert(
    fc.property(
      fc.string({unit: characterArbitrary, maxLength: 40, size: 'max'}),
      fc.string({unit: characterArbitrary, maxLength: 3}),
      (text, query) => {
        for (const term of parseQuery(query)) {
          const containsTerm = (part: string) =>
            containsTerms([joinTokens(tokenizeText(part))], [term]);
          const ranges = findHighlightRanges(text, [term]);
          expect(ranges.length > 0).toBe(containsTerm(text));
          for (const {start, end} of ranges) {
            expect(containsTerm(text.slice(start, end))).toBe(true);
          }
        }
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});

it('cuts a snippet between words, around the longest term', () => {
  const filler = 'lorem ipsum '.repeat(50);
  expect(
    buildSnippet(`the ${filler}budget ${filler}`, parseQuery('the budget')),
  ).toMatch(/^…((lorem|ipsum) )+budget( (lorem|ipsum))+…$/);
});

import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {createParagraph} from '@inkleaf/sync/testing/TestDevice';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {diffVersions, getChangedLines} from './diffVersions';
import {diffWords} from './diffWords';

function formatParts(parts) {
  return parts
    .map(
      ({type, text}) =>
        ({added: `[+${text}]`, removed: `[-${text}]`})[type] ?? text,
    )
    .join('');
}

function createContent(blocks, title = 'Plan') {
  return {title, format: 'rich', blocks};
}

describe('diffWords', () => {
  it.each([
    ['Meet on Monday.', 'Meet on Friday.', 'Meet on[- Monday][+ Friday].'],
    ['a red old car', 'a big new car', 'a[- red old][+ big new] car'],
    ['下周讨论预算', '明天讨论预算', '[-下周][+明天]讨论预算'],
    [
      'اجتماع يوم الاثنين',
      'اجتماع يوم الجمعة',
      'اجتماع يوم[- الاثنين][+ الجمعة]',
    ],
    ['', 'new', '[+new]'],
  ])('compares %j with %j', (before, after, expected) => {
    expect(formatParts(diffWords(before, after))).toBe(expected);
  });

  it('keeps every character of both texts, also beyond the edit limit', () => {
    const joinParts = (parts, excludedType) =>
      parts
        .flatMap(({type, text}) => (type === excludedType ? [] : text))
        .join('');
    const text = fc.string({unit: fc.constantFrom(...'ab .\n\t\u3000预😀')});
    fc.assert(
      fc.property(text, text, (before, after) => {
        const parts = diffWords(before, after);
        expect(joinParts(parts, 'added')).toBe(before);
        expect(joinParts(parts, 'removed')).toBe(after);
      }),
      {seed: 1, examples: [['a '.repeat(50_000), 'b '.repeat(50_000)]]},
    );
  });
});

describe('diffVersions', () => {
  const [first, second, third] = ['one', 'two', 'three'].map(text =>
    createParagraph(text, text),
  );

  it('shows the title, and removed and added blocks at their positions', () => {
    const lines = diffVersions(
      createContent([first, second, third]),
      createContent([second, createParagraph('new', 'four')], 'Plan B'),
    );
    expect(lines.map(({parts}) => formatParts(parts))).toEqual([
      'Plan[+ B]',
      '[-one]',
      'two',
      '[-three]',
      '[+four]',
    ]);
  });

  it('names changes that leave the text equal', () => {
    const todo = {id: 'todo', type: 'todo', fields: {text: 'call'}};
    const lines = diffVersions(
      createContent([first, second, todo, third]),
      createContent([
        third,
        first,
        createParagraph('two', [{text: 'two', bold: true}]),
        {...todo, fields: {text: 'call', done: true}},
      ]),
    );
    expect(lines.flatMap(({caption}) => caption ?? [])).toEqual([
      'Moved',
      'Formatting changed',
      'Ticked',
    ]);
  });

  it('uses text but no embed as the context of a change', () => {
    const chart = {id: 'chart', type: 'flowchart', fields: {}};
    const lines = getChangedLines(
      diffVersions(
        createContent([chart, second]),
        createContent([chart, first, second]),
      ),
    );
    expect(lines.map(({block}) => block)).toEqual([first, second]);
  });

  it('finds no change in a format switch', () => {
    const rich = createContent([first, second]);
    const markdown = {
      ...rich,
      format: 'markdown',
      blocks: convertBlocks(rich.blocks, 'markdown'),
    };
    expect(getChangedLines(diffVersions(rich, markdown))).toEqual([]);
    expect(getChangedLines(diffVersions(markdown, rich))).toEqual([]);
  });
});

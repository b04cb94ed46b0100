import {describe, expect, it} from 'vitest';
import {applyBlockOps} from './blockDiff';
import {convertBlocks} from './conversion/convertBlocks';
import {createSourceBlocks} from './conversion/sourceBlocks';
import {
  createTableTuple,
  createTestBlocks,
} from './conversion/testing/contents';
import {
  createSetTodoDoneOp,
  getAttachmentIds,
  getBody,
  getBodyText,
  getComponents,
  getExcerpt,
  getLinkedNoteIds,
  getTodos,
} from './projections';

const RICH_BLOCKS = createTestBlocks(
  ['heading', [{text: 'Plan', link: 'inkleaf://note/n2'}], {level: 1}],
  [
    'todo',
    [{text: 'Call', bold: true}],
    {assigneeId: 'u1', dueDate: '2027-03-01'},
  ],
  ['rawMarkdown', '- [x] Press <kbd>F2</kbd> ![](inkleaf://attachment/a2)'],
  ['code', '- [ ] sample'],
  createTableTuple([['Tea', [{text: 'Rice', link: 'inkleaf://note/n3'}]]]),
  ['flowchart', {'node:n1': {shape: 'process'}, 'label:n1': 'Start'}],
  ['file', {attachmentId: 'a1', fileName: 'budget.pdf'}],
  ['rawMarkdown', '<div class="note">R&amp;D</div>'],
);

describe.each(['rich', 'markdown'] as const)(
  'projections of a %s note',
  format => {
    const blocks = convertBlocks(RICH_BLOCKS, format);

    it('returns the text without syntax', () => {
      expect(getBodyText(blocks)).toBe(
        'Plan\nCall\nPress F2\n- [ ] sample\nTea\tRice\nStart\nbudget.pdf\nR&D',
      );
      expect(getExcerpt(blocks)).toBe(getBodyText(blocks).replace(/\s/g, ' '));
    });

    it('lists the to-dos outside code', () => {
      expect(getTodos('n1', blocks)).toMatchObject([
        {
          id: 'n1:b1',
          blockId: 'b1',
          text: 'Call',
          state: 'open',
          assigneeId: 'u1',
          dueDate: '2027-03-01',
        },
        {id: 'n1:b2', text: 'Press F2', state: 'done', assigneeId: null},
      ]);
    });

    it('ticks and clears to-dos', () => {
      const ops = getTodos('n1', blocks).map(todo =>
        createSetTodoDoneOp(
          blocks.find(block => block.id === todo.blockId),
          !todo.done,
        ),
      );

      expect(getTodos('n1', applyBlockOps(blocks, ops))).toMatchObject([
        {text: 'Call', done: true},
        {text: 'Press F2', done: false},
      ]);
    });

    it('lists components, attachments and linked notes', () => {
      expect(getComponents('n1', blocks)).toEqual([
        {
          id: 'b5',
          noteId: 'n1',
          type: 'flowchart',
          data: RICH_BLOCKS[5].fields,
          url: null,
        },
      ]);
      expect(getAttachmentIds(blocks)).toEqual(['a2', 'a1']);
      expect(getLinkedNoteIds(blocks)).toEqual(['n2', 'n3']);
    });
  },
);

describe('getBody', () => {
  it('returns the source of a Markdown note and the JSON of a rich note', () => {
    expect(getBody('markdown', createSourceBlocks('*  a\r\n'))).toBe(
      '*  a\r\n',
    );
    expect(JSON.parse(getBody('rich', RICH_BLOCKS))).toEqual(RICH_BLOCKS);
  });
});

describe('getExcerpt', () => {
  it('skips front matter', () => {
    expect(getExcerpt(createSourceBlocks('---\ntags: a\n---\n# Trip'))).toBe(
      'Trip',
    );
  });

  it.each([
    ['![IMG_1.jpg](https://example.com/1.jpg)\n\nSnow', 'Snow'],
    ['![IMG_1.jpg](https://example.com/1.jpg)', 'IMG_1.jpg'],
  ])(
    'names an image only when %j has no other text',
    (source, expectedExcerpt) => {
      expect(getExcerpt(createSourceBlocks(source))).toBe(expectedExcerpt);
    },
  );

  it('truncates between characters', () => {
    expect(getExcerpt(createSourceBlocks(`a${'😀'.repeat(5000)}`))).toBe(
      `a${'😀'.repeat(99)}`,
    );
  });
});

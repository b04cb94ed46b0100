import AxeBuilder from '@axe-core/playwright';
import {createTestBlock, createTextBlock, expect, test} from './fixtures';

const createTextUpdate = (blockId: string, text: string) => ({
  type: 'updateBlock' as const,
  blockId,
  fields: {text},
});

for (const format of ['rich', 'markdown'] as const) {
  const createBlocks = (...texts: string[]) =>
    texts.map((text, index) => createTextBlock(format, `b${index}`, text));

  test.describe(format, () => {
    test('keeps the cursor through patches and undoes only local edits', async ({
      editor,
    }) => {
      await editor.load(format, createBlocks('', 'other'));
      await editor.typeText('ac');
      await editor.sendPatch([
        createTextUpdate('b0', 'aREMOTEc'),
        createTextUpdate('b1', 'changed'),
      ]);
      await editor.sendPatch([
        {
          type: 'insertBlock',
          afterBlockId: null,
          block: createTextBlock(format, 'new', 'top'),
        },
      ]);
      expect(await editor.getEvents('change')).toHaveLength(2);
      await editor.typeText('d');
      expect(await editor.getTexts()).toEqual(['top', 'aREMOTEcd', 'changed']);
      await editor.pressKeys(
        'ControlOrMeta+z',
        'ControlOrMeta+z',
        'ControlOrMeta+z',
      );
      expect(await editor.getTexts()).toEqual(['top', 'REMOTE', 'changed']);
    });

    test('carries no text, history, annotation or match into the next note', async ({
      editor,
      page,
    }) => {
      await editor.load(format, createBlocks('first note'));
      await editor.postMessage({
        type: 'updateAnnotations',
        annotations: {b0: {commentCount: 2}},
      });
      await editor.runCommand({name: 'find', query: 'note'});
      await editor.composeText('biji');
      await editor.postMessage({type: 'unload'});
      await expect.poll(() => editor.getEvents('ready')).toHaveLength(1);
      expect(await editor.getTexts()).toEqual(['first biji']);

      await editor.load(format, createBlocks('second note'));
      await editor.pressKeys('ControlOrMeta+z', 'ControlOrMeta+Shift+z');
      await editor.typeText('a ');
      expect(await editor.getTexts()).toEqual(['a second note']);
      await expect(editor.textbox).toHaveText('a second note');
      await expect(page.locator('.ink-match, .ink-aside')).toHaveCount(0);
    });

    test('defers a patch to the block of an open composition', async ({
      editor,
    }) => {
      await editor.load(format, createBlocks('', 'other'));
      const commitComposition = await editor.composeText('biji');
      expect(await editor.sendPatch([createTextUpdate('b1', 'changed')])).toBe(
        true,
      );
      expect(await editor.sendPatch([createTextUpdate('b0', 'lost')])).toBe(
        false,
      );
      await commitComposition('笔记');
      await expect
        .poll(() => editor.getEvents('patchRequested'))
        .toHaveLength(1);
      expect(await editor.getTexts()).toEqual(['笔记', 'changed']);
    });

    test('E3: emits the text of an open composition', async ({editor}) => {
      await editor.load(format);
      await editor.composeText('milk');
      await editor.postMessage({type: 'flush', requestId: 1});
      await expect.poll(() => editor.getEvents('flushed')).toHaveLength(1);
      expect(await editor.getTexts()).toEqual(['milk']);
    });

    test('E8: ops in a note of 2,000 blocks carry only the changed block', async ({
      editor,
      page,
    }) => {
      const blocks = createBlocks(
        ...Array.from(
          {length: 2000},
          (_, index) => `${'word '.repeat(24)}n${index}`,
        ),
      );
      await editor.load(format, blocks);
      await editor.typeText('x'.repeat(20));
      const ops = (await editor.getEvents('change')).flatMap(
        event => event.ops,
      );
      expect(ops.map(op => op.blockId)).toEqual(Array(20).fill('b0'));
      await editor.load(format, await editor.getBlocks());
      await expect(page.getByText(`${'x'.repeat(20)}word`)).toBeVisible();
      await editor.runCommand({name: 'scrollToBlock', blockId: 'b1999'});
      await expect(page.getByText('n1999')).toBeInViewport();
    });

    test('finds and replaces regardless of case and accents', async ({
      editor,
      page,
    }) => {
      await editor.load(format, createBlocks('Crème, CREME', 'cre\u0300me'));
      await editor.runCommand({name: 'find', query: 'creme'});
      await editor.runCommand({name: 'findNext'});
      expect(await editor.getLastEvent('findResult')).toMatchObject({
        matchCount: 3,
        matchIndex: 1,
      });
      await expect(page.locator('.ink-current-match')).toHaveText('CREME');
      await editor.runCommand({name: 'replaceMatch', replacement: 'tea'});
      await editor.runCommand({name: 'replaceAllMatches', replacement: 'milk'});
      expect(await editor.getTexts()).toEqual(['milk, tea', 'milk']);
    });

    test('hands the host an image that is embedded in pasted HTML', async ({
      editor,
    }) => {
      const url = 'data:image/png;base64,cG5nIQ==';
      await editor.load(format, createBlocks('after'));
      await editor.pasteData({
        'text/html': `<p>before</p><img alt="chart" src="${url}">`,
      });
      const image = (await editor.getBlocks()).find(
        block => block.type === 'image',
      );
      expect(image.fields).toEqual({alt: 'chart'});
      expect((await editor.getTexts()).filter(Boolean)).toEqual([
        'before',
        'after',
      ]);
      expect((await editor.getLastEvent('filesAdded')).files).toMatchObject([
        {blockId: image.id, sizeBytes: 4, url},
      ]);
    });

    test('keeps the cursor in view when the keyboard shrinks the editor', async ({
      editor,
      page,
    }) => {
      await editor.load(
        format,
        createBlocks(...Array(16).fill('line'), 'last'),
      );
      await page.getByText('last').click();
      await page.setViewportSize({width: 360, height: 200});
      await expect(page.getByText('last')).toBeInViewport();
    });

    test('completes a note link', async ({editor}) => {
      await editor.load(format);
      await editor.typeText('see [[pl');
      await editor.pressKeys('Enter');
      expect((await editor.getLastEvent('noteLinkQuery')).query).toBe('pl');
      expect((await editor.getLastEvent('noteLinkKey')).key).toBe('Enter');
      await editor.runCommand({
        name: 'completeNoteLink',
        noteId: 'n1',
        title: 'Plan',
      });
      await editor.typeText('.');
      expect((await editor.getLastEvent('noteLinkQuery')).query).toBeNull();
      expect(
        (await editor.getBlocks()).map(block => block.fields.text),
      ).toEqual([
        format === 'rich'
          ? [
              {text: 'see '},
              {text: 'Plan', link: 'inkleaf://note/n1'},
              {text: '.'},
            ]
          : 'see [Plan](inkleaf://note/n1).',
      ]);
    });

    test('shows cursors and annotations, and accepts no edit when read-only', async ({
      editor,
      page,
    }) => {
      const todo =
        format === 'rich'
          ? createTestBlock('todo', 'todo', 'task')
          : createTextBlock(format, 'todo', '- [ ] task');
      await editor.load(format, [
        ...createBlocks('hello'),
        todo,
        createTestBlock('file', 'file', {attachmentId: 'f', fileName: 'a.pdf'}),
      ]);
      await editor.postMessage({type: 'setReadOnly', readOnly: true});
      const selection = {
        anchor: {blockId: 'b0', offset: 1},
        head: {blockId: 'b0', offset: 8},
      };
      await editor.postMessage({
        type: 'setCursors',
        cursors: [
          {clientId: 'c', displayName: 'Mei', color: '#C2188B', selection},
        ],
      });
      await editor.sendPatch([createTextUpdate('b0', 'hello you')]);
      await expect(page.getByRole('img', {name: "Mei's cursor"})).toBeVisible();
      await expect(page.locator('.ink-peer-selection')).toHaveText('ello yo');

      await editor.postMessage({
        type: 'updateAnnotations',
        annotations: {
          b0: {commentCount: 2},
          todo: {assignee: {displayName: 'Omar', color: '#00796B'}},
          file: {
            embed: {
              progress: 0.5,
              actions: [{action: 'cancel', label: 'Cancel'}],
            },
          },
        },
      });
      for (const name of [
        '2 comments',
        'Assigned to Omar',
        'Open a.pdf',
        'Cancel',
      ]) {
        await page.getByRole('button', {name}).click();
      }
      expect(
        (await editor.getEvents('blockAction')).map(
          event => `${event.blockId} ${event.action}`,
        ),
      ).toEqual(['b0 comments', 'todo editTodo', 'file open', 'file cancel']);
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations).toEqual([]);

      await editor.typeText('x\n');
      await editor.pasteData({'text/plain': 'y'});
      await editor.runCommand({name: 'insertDivider'});
      await page
        .getByRole('checkbox')
        .evaluateAll(checkboxes =>
          checkboxes.forEach(checkbox => (checkbox as HTMLElement).click()),
        );
      expect(await editor.getEvents('change')).toEqual([]);
    });

    test('releases the focus on Escape, Tab', async ({editor}) => {
      await editor.load(format);
      await editor.typeText('- a\nb');
      await editor.pressKeys('Tab');
      await expect(editor.textbox).toBeFocused();
      await editor.pressKeys('Escape', 'Tab');
      await expect(editor.textbox).not.toBeFocused();
    });
  });
}

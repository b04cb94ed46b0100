import {EDITOR_HTML} from '@inkleaf/editor/generated/editorHtml';
import type {EditorCommand, HostMessage} from '@inkleaf/editor/protocol';
import {applyBlockOps, diffBlocks} from '@inkleaf/model/blockDiff';
import type {Block, BlockType, NoteFormat} from '@inkleaf/model/blocks';
import {getMarkdownSource} from '@inkleaf/model/conversion/sourceBlocks';
import {assertValidBlock} from '@inkleaf/model/merge/validation';
import type {BlockOp} from '@inkleaf/model/ops';
import {getPlainText} from '@inkleaf/model/richText';
import {test as base, expect, type Page} from '@playwright/test';
import {collectPageErrors} from '../support/pageErrors';

export function createTestBlock(
  id: string,
  type: BlockType,
  fields: string | object = {},
): Block {
  return {
    id,
    type,
    fields: typeof fields === 'string' ? {text: fields} : {...fields},
  };
}

export function createTextBlock(format: NoteFormat, id: string, text: string) {
  return createTestBlock(
    id,
    format === 'rich' ? 'paragraph' : 'sourceLine',
    text,
  );
}

/** Drives the WebView bundle through its bridge, and applies the ops that it emits. */
export class EditorDriver {
  private blocks: readonly Block[] = [];
  private format: NoteFormat = 'rich';
  private events: any[] = [];
  private changeCount = 0;

  constructor(readonly page: Page) {}

  get textbox() {
    return this.page.getByRole('textbox', {name: 'Note body'});
  }

  async open() {
    await this.page.evaluate(() => {
      const scope = window as any;
      scope.events = [];
      scope.ReactNativeWebView = {
        postMessage: (data: string) => scope.events.push(JSON.parse(data)),
      };
    });
    await this.page.setContent(EDITOR_HTML);
    expect(await this.getEvents('ready')).toHaveLength(1);
  }

  postMessage(message: HostMessage) {
    return this.page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(message),
    );
  }

  runCommand(command: EditorCommand) {
    return this.postMessage({type: 'command', command});
  }

  /** Loads a note and puts the cursor at its start. */
  async load(format: NoteFormat, blocks: readonly Block[] = []) {
    await this.receiveEvents();
    Object.assign(this, {format, blocks, events: [], changeCount: 0});
    await this.postMessage({type: 'load', format, blocks});
    await this.runCommand({name: 'focus'});
    // ProseMirror reverts a cursor movement to the document's start within 200 ms of a focus event.
    await this.page.waitForTimeout(200);
  }

  /** Returns whether the editor applied the patch. */
  async sendPatch(ops: BlockOp[], format = this.format) {
    await this.receiveEvents();
    await this.postMessage({
      type: 'patch',
      changeCount: this.changeCount,
      format,
      ops,
    });
    const {applied} = await this.getLastEvent('patchResult');
    if (applied) {
      this.format = format;
      this.blocks = applyBlockOps(this.blocks, ops);
    }
    return applied;
  }

  async patchToBlocks(blocks: readonly Block[], format = this.format) {
    return this.sendPatch(diffBlocks(await this.getBlocks(), blocks), format);
  }

  async getEvents(type: string) {
    await this.receiveEvents();
    return this.events.filter(event => event.type === type);
  }

  async getLastEvent(type: string) {
    return (await this.getEvents(type)).at(-1);
  }

  async getBlocks() {
    await this.receiveEvents();
    return this.blocks;
  }

  async getContents() {
    return (await this.getBlocks()).map(({type, fields}) => ({
      type,
      ...fields,
    }));
  }

  async getTexts() {
    return (await this.getBlocks()).map(block =>
      getPlainText(block.fields.text),
    );
  }

  async getSource() {
    return getMarkdownSource(await this.getBlocks());
  }

  typeText(text: string) {
    return this.page.keyboard.type(text);
  }

  /** Waits a frame after each key, since the browser reports a cursor movement asynchronously. */
  async pressKeys(...keys: string[]) {
    for (const key of keys) {
      await this.page.keyboard.press(key);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  /** Opens an IME composition and returns a function that commits it. */
  async composeText(text: string) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let length = 1; length <= text.length; length++) {
      await session.send('Input.imeSetComposition', {
        text: text.slice(0, length),
        selectionStart: length,
        selectionEnd: length,
      });
    }
    return (committedText: string) =>
      session.send('Input.insertText', {text: committedText});
  }

  pasteData(dataByType: Record<string, string>, fileName?: string) {
    return this.textbox.evaluate(
      (element, [entries, name]) => {
        const clipboardData = new DataTransfer();
        entries.forEach(([type, data]) => clipboardData.setData(type, data));
        if (name) {
          clipboardData.items.add(new File(['png'], name, {type: 'image/png'}));
        }
        element.dispatchEvent(
          new ClipboardEvent('paste', {
            clipboardData,
            bubbles: true,
            cancelable: true,
          }),
        );
      },
      [Object.entries(dataByType), fileName] as const,
    );
  }

  private async receiveEvents() {
    for (const event of await this.page.evaluate(() =>
      (window as any).events.splice(0),
    )) {
      this.events.push(event);
      if (event.type === 'change') {
        this.changeCount++;
        this.blocks = applyBlockOps(this.blocks, event.ops);
        this.blocks.forEach(block => assertValidBlock(block, this.format));
      }
    }
  }
}

export const test = base.extend<{editor: EditorDriver}>({
  editor: async ({page, context}, use) => {
    const errors: string[] = [];
    await collectPageErrors(context, errors);
    const editor = new EditorDriver(page);
    await editor.open();
    await use(editor);
    expect(errors).toEqual([]);
  },
});

export {expect};

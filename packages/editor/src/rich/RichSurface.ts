import type {Block} from '@inkleaf/model/blocks';
import type {TextSelection as BlockSelection} from '@inkleaf/model/protocol';
import type {Editor} from '@tiptap/core';
import {GapCursor} from '@tiptap/pm/gapcursor';
import type {Node} from '@tiptap/pm/model';
import {
  EditorState,
  NodeSelection,
  Selection,
  TextSelection,
  type Transaction,
} from '@tiptap/pm/state';
import {Decoration, type EditorView} from '@tiptap/pm/view';
import type {
  CaretBounds,
  EditingCommand,
  RemoteCursor,
  ToolbarState,
} from '../protocol';
import {getMatchClass} from '../shared/FindController';
import type {Surface, SurfaceContext, TextRange, TextRun} from '../Surface';
import {
  cacheBlocks,
  createBlockNode,
  readBlock,
  readPlainText,
} from './blockMapping';
import type {BlockView} from './BlockView';
import {moveCursorToPoint} from './clipboardPlugin';
import {insertLink, runRichCommand} from './commands';
import {createTiptapEditor} from './createTiptapEditor';
import {
  createCursorDecorations,
  cursorLayer,
  matchLayer,
  setDecorations,
} from './decorations';
import {diffDocuments} from './documentDiff';
import {createPatchTransaction, isPatch} from './patch';
import {findChildById, getTextPosition, resolveTextPosition} from './positions';
import {createReplaceTransaction} from './replace';
import {getToolbarState} from './toolbarState';

/** ProseMirror would select a leading embed, which Backspace or a paste would then remove. */
function getInitialSelection(doc: Node): Selection {
  return doc.firstChild?.isAtom
    ? new GapCursor(doc.resolve(0))
    : Selection.atStart(doc);
}

export class RichSurface implements Surface {
  readonly contentElement: HTMLElement;
  private readonly editor: Editor;
  private readonly view: EditorView;
  private readonly blockViews = new Set<BlockView>();

  constructor(
    blocks: readonly Block[],
    private readonly context: SurfaceContext,
  ) {
    this.editor = createTiptapEditor(blocks, context, this.blockViews);
    this.view = this.editor.view;
    this.contentElement = this.view.dom;
    const {doc, selection, tr} = this.view.state;
    cacheBlocks(doc, blocks);
    if (selection instanceof NodeSelection) {
      this.view.dispatch(tr.setSelection(getInitialSelection(doc)));
    }
    this.editor.on('transaction', ({transaction}) =>
      this.handleTransaction(transaction),
    );
  }

  /** Replaces the document, the selection and the state of every plugin, the undo history included. */
  resetState(blocks: readonly Block[]): void {
    const {schema, plugins} = this.view.state;
    const doc = schema.topNodeType.create(
      null,
      blocks.map(block => createBlockNode(schema, block)),
    );
    cacheBlocks(doc, blocks);
    this.view.updateState(
      EditorState.create({doc, plugins, selection: getInitialSelection(doc)}),
    );
  }

  getBlocks(): Block[] {
    return this.view.state.doc.children.map(readBlock);
  }

  applyPatch(blocks: readonly Block[], movedIds: ReadonlySet<string>): void {
    this.view.dispatch(
      createPatchTransaction(this.view.state, blocks, movedIds),
    );
  }

  isComposing(): boolean {
    return this.view.composing;
  }

  getSelection(): BlockSelection {
    const {selection} = this.view.state;
    const anchor = getTextPosition(selection.$anchor);
    return {
      anchor,
      head:
        selection instanceof NodeSelection
          ? anchor
          : getTextPosition(selection.$head),
    };
  }

  setSelection({anchor, head}: BlockSelection): void {
    const {doc, tr} = this.view.state;
    const $anchor = resolveTextPosition(doc, anchor);
    const $head = resolveTextPosition(doc, head);
    if ($anchor && $head) {
      this.view.dispatch(
        tr.setSelection(TextSelection.between($anchor, $head)),
      );
    }
  }

  getToolbarState(): ToolbarState {
    return getToolbarState(this.view.state);
  }

  runCommand(command: EditingCommand): void {
    runRichCommand(this.editor, command);
  }

  getCursorPosition(): number {
    return this.view.state.selection.from;
  }

  getCaretBounds(position: number): CaretBounds {
    return this.view.coordsAtPos(position);
  }

  moveCursorToPoint(clientX: number, clientY: number): void {
    moveCursorToPoint(this.view, clientX, clientY);
  }

  getTextBeforeCursor(): string {
    const {$from, empty} = this.view.state.selection;
    const {parent, parentOffset} = $from;
    const isCode = [parent, ...$from.marks()].some(({type}) => type.spec.code);
    return empty && parent.isTextblock && !isCode
      ? readPlainText(parent).slice(0, parentOffset)
      : '';
  }

  replaceWithLink(length: number, text: string, url: string): void {
    insertLink(this.editor, this.getCursorPosition() - length, text, url);
  }

  getTextRuns(): TextRun[] {
    const runs: TextRun[] = [];
    this.view.state.doc.descendants((node, position) => {
      if (node.isTextblock) {
        runs.push({text: readPlainText(node), from: position + 1});
      }
      return !node.isTextblock;
    });
    return runs;
  }

  highlightMatches(matches: TextRange[], currentMatch?: TextRange): void {
    const decorations = matches.map(match =>
      Decoration.inline(match.from, match.to, {
        class: getMatchClass(match === currentMatch),
      }),
    );
    setDecorations(this.view, matchLayer, decorations);
  }

  revealRange({from, to}: TextRange): void {
    const {doc, tr} = this.view.state;
    this.view.dispatch(tr.setSelection(TextSelection.create(doc, from, to)));
    // ProseMirror scrolls only while it holds the DOM selection, which the search field has taken.
    const {node} = this.view.domAtPos(from, 1);
    node.parentElement?.scrollIntoView({block: 'nearest', inline: 'nearest'});
  }

  replaceRanges(ranges: TextRange[], replacement: string): void {
    this.view.dispatch(
      createReplaceTransaction(this.view.state, ranges, replacement),
    );
  }

  scrollToBlock(blockId: string): void {
    const block = findChildById(this.view.state.doc, blockId);
    const element = block && this.view.nodeDOM(block.position);
    if (element instanceof Element) {
      element.scrollIntoView({block: 'center'});
      element.classList.add('ink-flash');
      element.addEventListener(
        'animationend',
        () => element.classList.remove('ink-flash'),
        {once: true},
      );
    }
  }

  scrollToCursor(): void {
    this.editor.commands.scrollIntoView();
  }

  setReadOnly(readOnly: boolean): void {
    this.editor.setEditable(!readOnly, false);
    this.contentElement.setAttribute('aria-readonly', String(readOnly));
    this.blockViews.forEach(blockView => blockView.renderTabStop());
  }

  setCursors(cursors: RemoteCursor[]): void {
    const {doc} = this.view.state;
    setDecorations(
      this.view,
      cursorLayer,
      cursors.flatMap(cursor => createCursorDecorations(doc, cursor)),
    );
  }

  renderAnnotations(): void {
    this.blockViews.forEach(blockView => blockView.renderAnnotation());
  }

  focus(): void {
    if (this.view.hasFocus()) {
      return;
    }
    this.view.focus();
    // Chromium reports the first text position but holds the position before the first block,
    // so a block inserted there would take the cursor. Writing the selection aligns the two.
    const selection = getSelection();
    if (selection?.isCollapsed && this.view.hasFocus()) {
      selection.collapse(selection.focusNode, selection.focusOffset);
    }
  }

  destroy(): void {
    this.editor.destroy();
  }

  private handleTransaction(transaction: Transaction): void {
    const {doc} = this.view.state;
    const baseDoc = isPatch(transaction) ? transaction.doc : transaction.before;
    const ops = baseDoc === doc ? [] : diffDocuments(baseDoc, doc);
    if (ops.length > 0) {
      this.context.onChange(ops);
    }
    this.context.onUpdate(doc !== transaction.before);
  }
}

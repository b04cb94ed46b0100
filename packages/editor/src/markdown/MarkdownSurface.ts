import type {Block} from '@inkleaf/model/blocks';
import type {BlockOp} from '@inkleaf/model/ops';
import type {TextSelection} from '@inkleaf/model/protocol';
import {
  Compartment,
  EditorState,
  Text,
  type Transaction,
} from '@codemirror/state';
import {Decoration, EditorView} from '@codemirror/view';
import type {
  CaretBounds,
  EditingCommand,
  RemoteCursor,
  ToolbarState,
} from '../protocol';
import {getMatchClass} from '../shared/FindController';
import type {Surface, SurfaceContext, TextRange, TextRun} from '../Surface';
import {dispatchEdit, runMarkdownCommand} from './commands';
import {
  createCursorDecorations,
  cursorLayer,
  flashLayer,
  matchLayer,
} from './decorations';
import {createExtensions} from './extensions';
import {formatLink, replaceText} from './inlineEdits';
import {getLineText, LineModel} from './LineModel';
import {createPatchTransaction, patchedBlocks} from './patch';
import {getTextPosition, resolveTextPosition} from './positions';
import {findSyntaxNode} from './syntax';
import {getToolbarState} from './toolbarState';

export class MarkdownSurface implements Surface {
  readonly contentElement: HTMLElement;
  private readonly model: LineModel;
  private readonly view: EditorView;
  private readonly access = new Compartment();

  constructor(
    blocks: readonly Block[],
    private readonly context: SurfaceContext,
  ) {
    this.model = new LineModel(blocks);
    this.view = new EditorView({
      parent: context.parent,
      doc: Text.of(blocks.map(getLineText)),
      extensions: [createExtensions(this.model, context), this.access.of([])],
      dispatchTransactions: transactions =>
        this.applyTransactions(transactions),
    });
    this.contentElement = this.view.contentDOM;
  }

  getBlocks(): readonly Block[] {
    return this.model.blocks;
  }

  applyPatch(blocks: readonly Block[], movedIds: ReadonlySet<string>): void {
    this.view.dispatch(
      createPatchTransaction(
        this.view.state,
        this.model.blocks,
        blocks,
        movedIds,
      ),
    );
  }

  isComposing(): boolean {
    return this.view.composing;
  }

  getSelection(): TextSelection {
    const {doc, selection} = this.view.state;
    return {
      anchor: getTextPosition(doc, this.model, selection.main.anchor),
      head: getTextPosition(doc, this.model, selection.main.head),
    };
  }

  setSelection(selection: TextSelection): void {
    const {doc} = this.view.state;
    const anchor = resolveTextPosition(doc, this.model, selection.anchor);
    const head = resolveTextPosition(doc, this.model, selection.head);
    if (anchor !== undefined && head !== undefined) {
      this.view.dispatch({selection: {anchor, head}});
    }
  }

  getToolbarState(): ToolbarState {
    return getToolbarState(this.view.state, this.model);
  }

  runCommand(command: EditingCommand): void {
    runMarkdownCommand(this.view, this.model, command);
  }

  getCursorPosition(): number {
    return this.view.state.selection.main.from;
  }

  getCaretBounds(position: number): CaretBounds {
    // CodeMirror has no coordinates for a line that is far outside the viewport.
    const top = this.view.documentTop + this.view.lineBlockAt(position).top;
    return this.view.coordsAtPos(position) ?? {left: 0, top, bottom: top};
  }

  moveCursorToPoint(x: number, y: number): void {
    this.view.dispatch({
      selection: {anchor: this.view.posAtCoords({x, y}, false)},
    });
  }

  getTextBeforeCursor(): string {
    const {state} = this.view;
    const {head, empty} = state.selection.main;
    return empty && !findSyntaxNode(state, 'FencedCode', 'InlineCode')
      ? state.sliceDoc(state.doc.lineAt(head).from, head)
      : '';
  }

  replaceWithLink(length: number, text: string, url: string): void {
    const {from, to} = this.view.state.selection.main;
    dispatchEdit(
      this.view,
      replaceText({from: from - length, to}, formatLink(text, url)),
    );
  }

  getTextRuns(): TextRun[] {
    return this.model.blocks.flatMap((block, index) =>
      block.type === 'sourceLine' ? this.view.state.doc.line(index + 1) : [],
    );
  }

  highlightMatches(matches: TextRange[], currentMatch?: TextRange): void {
    const decorations = matches.map(match =>
      Decoration.mark({class: getMatchClass(match === currentMatch)}).range(
        match.from,
        match.to,
      ),
    );
    matchLayer.setDecorations(this.view, decorations);
  }

  revealRange({from, to}: TextRange): void {
    this.view.dispatch({
      selection: {anchor: from, head: to},
      scrollIntoView: true,
    });
  }

  replaceRanges(ranges: TextRange[], replacement: string): void {
    dispatchEdit(this.view, {
      changes: ranges.map(range => ({...range, insert: replacement})),
    });
  }

  scrollToBlock(blockId: string): void {
    const position = resolveTextPosition(this.view.state.doc, this.model, {
      blockId,
      offset: 0,
    });
    if (position !== undefined) {
      this.view.dispatch({
        effects: EditorView.scrollIntoView(position, {y: 'center'}),
      });
      flashLayer.setDecorations(this.view, [
        Decoration.line({class: 'ink-flash'}).range(position),
      ]);
    }
  }

  scrollToCursor(): void {
    this.view.dispatch({scrollIntoView: true});
  }

  setReadOnly(readOnly: boolean): void {
    this.view.dispatch({
      effects: this.access.reconfigure([
        EditorState.readOnly.of(readOnly),
        EditorView.editable.of(!readOnly),
      ]),
    });
  }

  setCursors(cursors: RemoteCursor[]): void {
    const {doc} = this.view.state;
    cursorLayer.setDecorations(
      this.view,
      cursors.flatMap(cursor =>
        createCursorDecorations(doc, this.model, cursor),
      ),
    );
  }

  renderAnnotations(): void {
    // The line decorations read the annotations on every update.
    this.view.dispatch({});
  }

  focus(): void {
    this.view.focus();
  }

  destroy(): void {
    this.view.destroy();
  }

  /** The model is updated before the view, whose decorations read it. */
  private applyTransactions(transactions: readonly Transaction[]): void {
    const ops = transactions.flatMap(transaction =>
      this.updateModel(transaction),
    );
    this.view.update(transactions);
    if (ops.length > 0) {
      this.context.onChange(ops);
    }
    this.context.onUpdate(
      transactions.some(transaction => transaction.docChanged),
    );
  }

  private updateModel(transaction: Transaction): BlockOp[] {
    const blocks = transaction.annotation(patchedBlocks);
    if (blocks) {
      this.model.setBlocks(blocks);
    }
    return blocks || !transaction.docChanged
      ? []
      : this.model.applyChanges(
          transaction.changes,
          transaction.startState.doc,
          transaction.newDoc,
        );
  }
}

import {
  StateEffect,
  StateField,
  type Extension,
  type Line,
  type Range,
  type Text,
} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type DecorationSet,
} from '@codemirror/view';
import type {RemoteCursor} from '../protocol';
import {getCursorStyle} from '../shared/remoteCursors';
import type {SurfaceContext} from '../Surface';
import type {LineModel} from './LineModel';
import {resolveTextPosition} from './positions';
import {parseLinePrefix} from './syntax';
import {AnnotationWidget, CaretWidget} from './widgets';

const AUTO_DIRECTION = Decoration.line({attributes: {dir: 'auto'}});
const EMBED_REFERENCE = Decoration.mark({
  class: 'ink-embed-reference',
  attributes: {spellcheck: 'false'},
});

/** Holds decorations that `setDecorations` replaces and that follow edits in between. */
function createLayer() {
  const replacement = StateEffect.define<DecorationSet>();
  return {
    extension: StateField.define<DecorationSet>({
      create: () => Decoration.none,
      update: (decorations, {effects, changes}) =>
        effects.find(effect => effect.is(replacement))?.value ??
        decorations.map(changes),
      provide: field => EditorView.decorations.from(field),
    }),
    setDecorations(view: EditorView, decorations: Range<Decoration>[]): void {
      view.dispatch({
        effects: replacement.of(Decoration.set(decorations, true)),
      });
    },
  };
}

export const cursorLayer = createLayer();
export const matchLayer = createLayer();
export const flashLayer = createLayer();

export function createCursorDecorations(
  doc: Text,
  model: LineModel,
  cursor: RemoteCursor,
): Range<Decoration>[] {
  const head = resolveTextPosition(doc, model, cursor.selection.head);
  if (head === undefined) {
    return [];
  }
  const anchor =
    resolveTextPosition(doc, model, cursor.selection.anchor) ?? head;
  const attributes = {style: getCursorStyle(cursor)};
  const decorations = [
    Decoration.line({class: 'ink-peer-block', attributes}).range(
      doc.lineAt(head).from,
    ),
    Decoration.widget({widget: new CaretWidget(cursor), side: 1}).range(head),
  ];
  if (anchor !== head) {
    decorations.push(
      Decoration.mark({class: 'ink-peer-selection', attributes}).range(
        Math.min(anchor, head),
        Math.max(anchor, head),
      ),
    );
  }
  return decorations;
}

function decorateVisibleLines(
  view: EditorView,
  decorateLine: (line: Line) => Range<Decoration>[],
): DecorationSet {
  const {doc} = view.state;
  const decorations: Range<Decoration>[] = [];
  const lastNumber = doc.lineAt(view.viewport.to).number;
  for (
    let number = doc.lineAt(view.viewport.from).number;
    number <= lastNumber;
    number++
  ) {
    decorations.push(...decorateLine(doc.line(number)));
  }
  return Decoration.set(decorations, true);
}

/** Decorates the visible lines with their direction, their embed and their annotation. */
export function createLineDecorations(
  model: LineModel,
  {annotations, emitEvent}: SurfaceContext,
): Extension {
  const markEmbed = (line: Line) =>
    model.isEmbedLine(line.number)
      ? [EMBED_REFERENCE.range(line.from, line.to)]
      : [];

  function annotateLine(
    line: Line,
    cursorPosition: number,
  ): Range<Decoration>[] {
    const block = model.getBlock(line.number);
    const annotation = annotations.get(block.id);
    const hasCursor = cursorPosition >= line.from && cursorPosition <= line.to;
    const isTodo = parseLinePrefix(line.text).blockType === 'todo';
    if (!annotation && !(isTodo && hasCursor) && block.type === 'sourceLine') {
      return [];
    }
    const widget = new AnnotationWidget(
      block,
      annotation ?? {},
      isTodo,
      emitEvent,
    );
    return [Decoration.widget({widget, side: 2}).range(line.to)];
  }

  const decorateView = (view: EditorView) =>
    decorateVisibleLines(view, line => [
      AUTO_DIRECTION.range(line.from),
      ...markEmbed(line),
      ...annotateLine(line, view.state.selection.main.head),
    ]);

  return [
    ViewPlugin.define(
      view => ({
        decorations: decorateView(view),
        update() {
          this.decorations = decorateView(view);
        },
      }),
      {decorations: plugin => plugin.decorations},
    ),
    EditorView.atomicRanges.of(view => decorateVisibleLines(view, markEmbed)),
  ];
}

import type {Block} from '@inkleaf/model/blocks';
import {WidgetType, type EditorView} from '@codemirror/view';
import type {BlockAnnotation, EditorEvent, RemoteCursor} from '../protocol';
import {createAsideElement} from '../shared/annotationElements';
import {createButton, createElement} from '../shared/dom';
import {
  createEmbedImage,
  createEmbedStatus,
  getEmbedTitle,
  tryUpdateProgress,
} from '../shared/embedElements';
import {createCaretElement} from '../shared/remoteCursors';

export class CaretWidget extends WidgetType {
  constructor(private readonly cursor: RemoteCursor) {
    super();
  }

  override eq({cursor}: CaretWidget): boolean {
    return (
      cursor.displayName === this.cursor.displayName &&
      cursor.color === this.cursor.color
    );
  }

  toDOM(): HTMLElement {
    return createCaretElement(this.cursor);
  }
}

/** The controls at the end of a line: those of its embed, its to-do and its comments. */
export class AnnotationWidget extends WidgetType {
  constructor(
    private readonly block: Block,
    private readonly annotation: BlockAnnotation,
    private readonly isTodo: boolean,
    private readonly emitEvent: (event: EditorEvent) => void,
  ) {
    super();
  }

  override updateDOM(
    element: HTMLElement,
    _view: EditorView,
    previous: AnnotationWidget,
  ): boolean {
    return (
      previous.block.id === this.block.id &&
      previous.isTodo === this.isTodo &&
      tryUpdateProgress(element, previous.annotation, this.annotation)
    );
  }

  toDOM(): HTMLElement {
    const {block, annotation} = this;
    const {embed = {}} = annotation;
    const isEmbed = block.type !== 'sourceLine';
    const title = getEmbedTitle(block, embed);
    const embedImage = createEmbedImage(embed, title);
    const emitAction = (action: string) =>
      this.emitEvent({type: 'blockAction', blockId: block.id, action});
    return createElement(
      'span',
      {class: 'ink-line-controls'},
      isEmbed &&
        createButton(
          {
            class: embedImage ? 'ink-line-picture' : 'ink-action',
            'aria-label': `Open ${title}`,
          },
          () => emitAction('open'),
          embedImage || 'Open',
        ),
      isEmbed && createEmbedStatus(embed, emitAction),
      createAsideElement(annotation, this.isTodo, emitAction),
    );
  }
}

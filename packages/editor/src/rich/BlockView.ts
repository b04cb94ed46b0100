import {MAX_INDENT} from '@inkleaf/model/limits';
import {minMax} from '@tiptap/core';
import {closeHistory} from '@tiptap/pm/history';
import type {Node} from '@tiptap/pm/model';
import type {Transaction} from '@tiptap/pm/state';
import type {EditorView, NodeView, ViewMutationRecord} from '@tiptap/pm/view';
import type {BlockAnnotation} from '../protocol';
import {createAsideElement} from '../shared/annotationElements';
import {createButton, createElement} from '../shared/dom';
import {createEmbedElement, tryUpdateProgress} from '../shared/embedElements';
import type {SurfaceContext} from '../Surface';
import {readBlock} from './blockMapping';

const NO_ANNOTATION: BlockAnnotation = {};
const CONTENT_TAG_NAMES: Record<string, string> = {
  quote: 'blockquote',
  codeBlock: 'pre',
  rawMarkdown: 'pre',
  divider: 'hr',
  table: 'tbody',
};

function getContentTagName({type, attrs}: Node): string {
  return type.name === 'heading'
    ? `h${clampInteger(attrs.level, 1, 6)}`
    : (CONTENT_TAG_NAMES[type.name] ?? 'p');
}

/** A field can hold any JSON value. */
function clampInteger(value: unknown, min: number, max: number): number {
  return typeof value === 'number' ? minMax(Math.trunc(value), min, max) : min;
}

/** Draws one block and its annotation. Annotations are not decorations, so typing never maps them. */
export class BlockView implements NodeView {
  readonly dom = document.createElement('div');
  readonly contentDOM: HTMLElement | undefined;
  private body: HTMLElement;
  private checkbox: HTMLElement | undefined;
  private aside: HTMLElement | undefined;
  private renderedAnnotation: BlockAnnotation | undefined;

  constructor(
    private node: Node,
    private readonly view: EditorView,
    private readonly getPosition: () => number | undefined,
    private readonly context: SurfaceContext,
    private readonly registry: Set<BlockView>,
  ) {
    const {name, spec} = node.type;
    this.body = document.createElement(getContentTagName(node));
    this.contentDOM = node.isLeaf ? undefined : this.body;
    this.dom.className = `ink-block ink-${name}-block`;
    if (spec.code) {
      this.body.spellcheck = false;
    } else if (node.isTextblock) {
      this.dom.dir = 'auto';
    }
    if (name === 'table') {
      this.body = createElement(
        'div',
        // `inherit` tells accessibility checkers that the cursor scrolls this element.
        {class: 'ink-table-scroller', contenteditable: 'inherit'},
        createElement('table', {}, this.body),
      );
    }
    this.dom.appendChild(this.body);
    if (name === 'todo') {
      this.checkbox = this.createCheckbox();
      // In Chromium, a button without a wrapper blocks the cursor, and one that precedes the text
      // breaks a composition in the first block. CSS draws it first.
      this.dom.append(
        createElement(
          'span',
          {class: 'ink-checkbox-wrapper', contenteditable: 'false'},
          this.checkbox,
        ),
      );
    }
    this.renderLayout();
    this.renderTabStop();
    this.renderCheckbox();
    this.renderAnnotation();
    registry.add(this);
  }

  update(node: Node): boolean {
    const previous = this.node;
    const needsRebuild = [
      'level',
      'indent',
      'quoteDepth',
      'start',
      'language',
    ].some(name => node.attrs[name] !== previous.attrs[name]);
    if (node.type !== previous.type || needsRebuild) {
      return false;
    }
    this.node = node;
    if (node.isLeaf && node !== previous) {
      this.renderedAnnotation = undefined;
    }
    this.renderCheckbox();
    this.renderAnnotation();
    return true;
  }

  renderAnnotation(): void {
    const annotation =
      this.context.annotations.get(this.node.attrs.id) ?? NO_ANNOTATION;
    if (annotation === this.renderedAnnotation) {
      return;
    }
    const previousAnnotation = this.renderedAnnotation;
    this.renderedAnnotation = annotation;
    if (
      previousAnnotation &&
      tryUpdateProgress(this.body, previousAnnotation, annotation)
    ) {
      return;
    }
    const emitAction = (action: string) =>
      this.context.emitEvent({
        type: 'blockAction',
        blockId: this.node.attrs.id,
        action,
      });
    if (this.node.type.name === 'embed') {
      const body = createEmbedElement(
        readBlock(this.node),
        annotation.embed ?? {},
        emitAction,
        () =>
          this.editBlock((transaction, position) =>
            transaction.delete(position, position + 1),
          ),
      );
      this.body.replaceWith(body);
      this.body = body;
    }
    this.aside?.remove();
    this.aside = createAsideElement(
      annotation,
      this.checkbox !== undefined,
      emitAction,
    );
    this.dom.toggleAttribute('data-aside', this.aside !== undefined);
    if (this.aside) {
      this.dom.appendChild(this.aside);
    }
  }

  /** A read-only note has no cursor, so the keyboard scrolls a wide table by focusing it. */
  renderTabStop(): void {
    if (this.node.type.name !== 'table') {
      return;
    }
    if (this.view.editable) {
      this.body.removeAttribute('tabindex');
    } else {
      this.body.tabIndex = 0;
    }
  }

  stopEvent({target, type}: Event): boolean {
    return (
      !/^(drag|drop)/.test(type) &&
      target instanceof Element &&
      target.closest('button') !== null
    );
  }

  ignoreMutation({type, target}: ViewMutationRecord): boolean {
    const {contentDOM, dom} = this;
    // The browser can remove `contentDOM` while editing; ProseMirror must then redraw the block.
    return (
      type !== 'selection' &&
      (!contentDOM ||
        (dom.contains(contentDOM) && !contentDOM.contains(target)))
    );
  }

  destroy(): void {
    this.registry.delete(this);
  }

  private editBlock(
    edit: (transaction: Transaction, position: number) => Transaction,
  ): void {
    const position = this.getPosition();
    if (this.view.editable && position !== undefined) {
      this.view.dispatch(edit(closeHistory(this.view.state.tr), position));
    }
  }

  private createCheckbox(): HTMLElement {
    return createButton(
      {
        class: 'ink-checkbox',
        role: 'checkbox',
        tabindex: -1,
      },
      () =>
        this.editBlock((transaction, position) =>
          transaction.setNodeAttribute(
            position,
            'done',
            this.node.attrs.done ? null : true,
          ),
        ),
    );
  }

  private renderCheckbox(): void {
    if (this.checkbox) {
      const isDone = Boolean(this.node.attrs.done);
      this.dom.toggleAttribute('data-done', isDone);
      this.checkbox.setAttribute('aria-checked', String(isDone));
      this.checkbox.setAttribute(
        'aria-label',
        this.node.textContent || 'To-do',
      );
    }
  }

  private renderLayout(): void {
    const {attrs} = this.node;
    const {dataset, style} = this.dom;
    if (attrs.indent || attrs.quoteDepth) {
      this.dom.classList.add(
        'ink-nested',
        `ink-indent-${clampInteger(attrs.indent, 0, MAX_INDENT)}`,
      );
    }
    if (attrs.quoteDepth) {
      dataset.quoted = '';
      style.setProperty(
        '--quoteDepth',
        String(clampInteger(attrs.quoteDepth, 0, MAX_INDENT)),
      );
    }
    if (typeof attrs.start === 'number') {
      dataset.restart = '';
      style.setProperty('--start', String(Math.trunc(attrs.start)));
    }
    if (attrs.language) {
      this.body.dataset.language = attrs.language;
    }
  }
}

import {createRichText, type Span} from '../../richText';
import {createContent, type BlockContent} from '../blockContent';
import {applyNesting, type ContainerKind} from '../nesting';
import {createListItem, removeImpliedStarts, type ListMarker} from './lists';
import type {Marks} from './marks';

/** What the enclosing elements say about a piece of text. */
export interface TextContext {
  ancestors: readonly ContainerKind[];
  marks: Marks;
  headingLevel?: number;
  preservesWhitespace?: boolean;
}

interface PendingItem extends ListMarker {
  ancestors: readonly ContainerKind[];
  /** False for a checkbox outside a list, which counts only when text follows it. */
  isListElement: boolean;
}

/** Zero-width characters pad the preview text of newsletters. */
const VISIBLE_CHARACTER = /[^\s\u034f\u00ad\u200b\u200c]/;

function isEmptyParagraph(content: BlockContent | undefined): boolean {
  return (
    (content?.type === 'paragraph' || content?.type === 'quote') &&
    content.fields.text === ''
  );
}

/** Collects runs of inline text into blocks, collapsing whitespace as a browser does. */
export class BlockBuilder {
  private readonly contents: BlockContent[] = [];
  private spans: Span[] = [];
  private textContext: TextContext | undefined;
  private pendingSpace: Span | undefined;
  private pendingItem: PendingItem | undefined;

  addText(text: string, context: TextContext): void {
    // Line breaks and indentation on both sides come from a formatter, not from the author.
    const isReindented = /^\n[ \t]/.test(text) && /\n[ \t]*$/.test(text);
    if (context.preservesWhitespace && !isReindented) {
      this.addSpan(text, context);
      return;
    }
    const collapsedText = text.replace(/[ \t\n\f]+/g, ' ');
    if (collapsedText.startsWith(' ')) {
      this.addCollapsibleSpace(context);
    }
    // Editors write no-break spaces to keep spaces from collapsing; only one inside a word is meant.
    this.addSpan(
      collapsedText
        .replace(/^ | $/g, '')
        .replace(/[ \u00a0]{2,}|^\u00a0|\u00a0$/g, spaces =>
          ' '.repeat(spaces.length),
        ),
      context,
    );
    if (collapsedText.endsWith(' ')) {
      this.addCollapsibleSpace(context);
    }
  }

  addLineBreak(context: TextContext): void {
    this.pendingSpace = undefined;
    this.addSpan('\n', context);
  }

  /** Makes the text that follows a to-do. */
  addCheckbox(done: boolean, {ancestors}: TextContext): void {
    if (this.hasVisibleText()) {
      this.endBlock();
    } else {
      this.takeSpans();
    }
    this.pendingItem = {
      ancestors,
      isListElement: false,
      ...this.pendingItem,
      done,
    };
  }

  addBlocks(contents: readonly BlockContent[], {ancestors}: TextContext): void {
    for (const content of contents) {
      if (!this.hasVisibleText()) {
        this.takeSpans();
      }
      this.endListItem();
      this.pushContent(content, ancestors);
    }
  }

  /** Makes the next run of text a list item. */
  startListItem(marker: ListMarker, ancestors: readonly ContainerKind[]): void {
    this.endBlock();
    // An item that holds only a nested list is replaced by that list's first item.
    this.pendingItem = {...marker, ancestors, isListElement: true};
  }

  endListItem(): void {
    this.endBlock();
    if (this.pendingItem) {
      this.pushItem(this.pendingItem, []);
    }
  }

  endBlock(): void {
    const context = this.textContext;
    const spans = this.takeSpans();
    if (this.pendingItem && spans.length > 0) {
      this.pushItem(this.pendingItem, spans);
    } else if (!this.pendingItem?.isListElement) {
      this.pendingItem = undefined;
      if (context) {
        this.pushText(spans, context);
      }
    }
  }

  getContents(): BlockContent[] {
    this.endListItem();
    if (isEmptyParagraph(this.contents.at(-1))) {
      this.contents.pop();
    }
    return removeImpliedStarts(this.contents);
  }

  private hasVisibleText(): boolean {
    return this.spans.some(span => VISIBLE_CHARACTER.test(span.text));
  }

  private addCollapsibleSpace({marks}: TextContext): void {
    if (this.spans.at(-1)?.text.endsWith('\n') === false) {
      this.pendingSpace ??= {text: ' ', ...marks};
    }
  }

  private addSpan(text: string, context: TextContext): void {
    if (text === '') {
      return;
    }
    if (this.pendingSpace) {
      this.spans.push(this.pendingSpace);
    }
    this.pendingSpace = undefined;
    this.textContext ??= context;
    this.spans.push({text, ...context.marks});
  }

  /** Returns no spans when the text is blank. */
  private takeSpans(): Span[] {
    const spans = this.hasVisibleText() ? this.spans : [];
    this.spans = [];
    this.textContext = undefined;
    this.pendingSpace = undefined;
    const lastSpan = spans.at(-1);
    if (lastSpan) {
      lastSpan.text = lastSpan.text.replace(/\n$/, '');
    }
    spans.filter(span => span.link).forEach(span => delete span.underline);
    return spans;
  }

  private pushText(
    spans: Span[],
    {ancestors, headingLevel}: TextContext,
  ): void {
    if (headingLevel && spans.length > 0) {
      spans.forEach(span => delete span.bold);
      const fields = {text: createRichText(spans), level: headingLevel};
      this.pushContent(createContent('heading', fields), ancestors);
      return;
    }
    const previous = this.contents.at(-1);
    if (spans.length > 0 || (previous && !isEmptyParagraph(previous))) {
      this.pushContent(
        createContent('paragraph', {text: createRichText(spans)}),
        ancestors,
      );
    }
  }

  private pushItem(item: PendingItem, spans: Span[]): void {
    this.pendingItem = undefined;
    this.pushContent(createListItem(item, spans), item.ancestors);
  }

  private pushContent(
    content: BlockContent,
    ancestors: readonly ContainerKind[],
  ): void {
    this.contents.push(applyNesting(content, ancestors));
  }
}

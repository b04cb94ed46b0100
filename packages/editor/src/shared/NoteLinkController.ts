import {createNoteLink} from '@inkleaf/model/links';
import type {EditorEvent} from '../protocol';
import type {Surface} from '../Surface';

const TRIGGER = '[[';
const QUERY_PATTERN = /\[\[([^[\]\n]{0,100})$/;

/** Tracks the query that is typed after `[[`. The host shows the suggestions. */
export class NoteLinkController {
  private query: string | null = null;
  private isDismissed = false;

  constructor(
    private readonly surface: Surface,
    private readonly emitEvent: (event: EditorEvent) => void,
  ) {}

  updateQuery(): void {
    const typedQuery = this.getTypedQuery();
    this.isDismissed &&= typedQuery !== null;
    const query = this.isDismissed ? null : typedQuery;
    if (query === null && this.query !== null) {
      this.emitEvent({type: 'noteLinkQuery', query});
    }
    this.query = query;
    this.emitOpenQuery();
  }

  emitOpenQuery(): void {
    const {query, surface} = this;
    if (query !== null) {
      const {left, top, bottom} = surface.getCaretBounds(
        surface.getCursorPosition() - query.length - TRIGGER.length,
      );
      this.emitEvent({
        type: 'noteLinkQuery',
        query,
        caret: {left, top, bottom},
      });
    }
  }

  dismissQuery(): void {
    this.isDismissed = true;
    this.updateQuery();
  }

  /** Returns true when the suggestions consume `key`. */
  handleKey(key: string): boolean {
    if (this.query === null) {
      return false;
    }
    switch (key) {
      case 'Escape':
        this.dismissQuery();
        return true;
      case 'ArrowUp':
      case 'ArrowDown':
      case 'Enter':
        this.emitEvent({type: 'noteLinkKey', key});
        return true;
      default:
        return false;
    }
  }

  completeLink(noteId: string, title: string): void {
    const query = this.getTypedQuery();
    this.surface.replaceWithLink(
      query === null ? 0 : TRIGGER.length + query.length,
      title || 'Untitled',
      createNoteLink(noteId),
    );
  }

  private getTypedQuery(): string | null {
    return QUERY_PATTERN.exec(this.surface.getTextBeforeCursor())?.[1] ?? null;
  }
}

import type {EditorEvent} from '../protocol';
import type {Surface, TextRange} from '../Surface';
import {findMatches} from './findMatches';

/** The number of matches highlighted on each side of the current one. Bounds the cost of a redraw. */
const HIGHLIGHT_RADIUS = 250;

export function getMatchClass(isCurrent: boolean): string {
  return isCurrent ? 'ink-match ink-current-match' : 'ink-match';
}

export class FindController {
  private query = '';
  private matches: TextRange[] = [];
  private matchIndex = 0;

  constructor(
    private readonly surface: Surface,
    private readonly emitEvent: (event: EditorEvent) => void,
  ) {}

  getQuery(): string {
    return this.query;
  }

  setQuery(query: string): void {
    this.query = query;
    this.searchFrom(this.surface.getCursorPosition());
    this.moveToMatch(0);
  }

  /** For a surface whose document was replaced. */
  resetState(): void {
    this.query = '';
    this.matches = [];
  }

  refreshMatches(): void {
    if (this.query !== '') {
      this.searchFrom(this.surface.getCursorPosition());
      this.showMatches();
    }
  }

  moveToMatch(offset: number): void {
    const matchCount = this.matches.length;
    this.matchIndex =
      matchCount && (this.matchIndex + offset + matchCount) % matchCount;
    this.showMatches();
    const match = this.matches[this.matchIndex];
    if (match) {
      this.surface.revealRange(match);
    }
  }

  replaceMatch(replacement: string): void {
    const match = this.matches[this.matchIndex];
    if (match) {
      this.surface.replaceRanges([match], replacement);
      this.searchFrom(match.from + replacement.length);
      this.moveToMatch(0);
    }
  }

  replaceAllMatches(replacement: string): void {
    this.surface.replaceRanges(this.matches, replacement);
  }

  private searchFrom(position: number): void {
    this.matches = findMatches(this.surface.getTextRuns(), this.query);
    this.matchIndex = Math.max(
      0,
      this.matches.findIndex(match => match.from >= position),
    );
  }

  private showMatches(): void {
    const {matches, matchIndex} = this;
    this.surface.highlightMatches(
      matches.slice(
        Math.max(0, matchIndex - HIGHLIGHT_RADIUS),
        matchIndex + HIGHLIGHT_RADIUS,
      ),
      matches[matchIndex],
    );
    this.emitEvent({
      type: 'findResult',
      matchCount: matches.length,
      matchIndex,
    });
  }
}

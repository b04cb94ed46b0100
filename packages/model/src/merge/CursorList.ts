const MAX_LINEAR_SEARCH_COUNT = 8;
/** The index that precedes the first item and follows the last. */
const SENTINEL = -1;

/**
 * A linked list of items with distinct ids, and a cursor. Each operation takes amortized constant time.
 * Only links that differ from the initial order are stored, so replacing one item costs one array copy.
 */
export class CursorList<Item> {
  /** The initial items, then the inserted ones. A removed item leaves `undefined`. */
  private readonly items: (Item | undefined)[];
  private readonly lastInitialIndex: number;
  private nextIndexes: Map<number, number> | undefined;
  private previousIndexes: Map<number, number> | undefined;
  private cursor: number;
  private searchCount = 0;
  /** Built after repeated searches, since one keystroke costs less than the index. */
  private indexesById: Map<string, number> | undefined;

  constructor(
    items: readonly Item[],
    private readonly getId: (item: Item) => string,
  ) {
    this.items = items.slice();
    this.lastInitialIndex = items.length - 1;
    this.cursor = this.lastInitialIndex;
  }

  /** Makes the item with `id` current and returns it. A miss leaves the cursor unchanged. */
  seekItem(id: string): Item | undefined {
    const index = this.findIndex(id);
    if (index === undefined) {
      return undefined;
    }
    this.cursor = index;
    return this.getItem(index);
  }

  /** Moves the cursor to the anchor: the start for `null`, and the end for an unknown id. */
  seekAnchor(anchorId: string | null): Item | undefined {
    const anchor = anchorId === null ? undefined : this.seekItem(anchorId);
    if (!anchor) {
      this.cursor =
        anchorId === null ? SENTINEL : this.getPreviousIndex(SENTINEL);
    }
    return anchor;
  }

  skipWhile(predicate: (item: Item) => boolean): void {
    const getNextItem = () => this.getItem(this.getNextIndex(this.cursor));
    for (
      let item = getNextItem();
      item && predicate(item);
      item = getNextItem()
    ) {
      this.cursor = this.getNextIndex(this.cursor);
    }
  }

  /** Inserts `item` after the current item and makes it current. */
  insertItem(item: Item): void {
    const index = this.items.push(item) - 1;
    this.linkIndexes(index, this.getNextIndex(this.cursor));
    this.linkIndexes(this.cursor, index);
    this.cursor = index;
    this.indexesById?.set(this.getId(item), index);
  }

  /** Replaces the current item, which has the same id, and returns it. */
  replaceItem(item: Item): Item | undefined {
    const previousItem = this.getItem(this.cursor);
    this.items[this.cursor] = item;
    return previousItem;
  }

  /** Removes the current item and makes its predecessor current. */
  removeItem(): Item | undefined {
    const index = this.cursor;
    const item = this.getItem(index);
    if (item) {
      this.cursor = this.getPreviousIndex(index);
      this.linkIndexes(this.cursor, this.getNextIndex(index));
      this.items[index] = undefined;
      this.indexesById?.delete(this.getId(item));
    }
    return item;
  }

  /** The result can be the list's own array, so the list must not change afterwards. */
  toArray(): Item[] {
    if (!this.nextIndexes) {
      return this.items as Item[];
    }
    const items: Item[] = [];
    for (
      let index = this.getNextIndex(SENTINEL);
      index !== SENTINEL;
      index = this.getNextIndex(index)
    ) {
      items.push(this.items[index] as Item);
    }
    return items;
  }

  private getItem(index: number): Item | undefined {
    return index === SENTINEL ? undefined : this.items[index];
  }

  private getNextIndex(index: number): number {
    return (
      this.nextIndexes?.get(index) ??
      (index === this.lastInitialIndex ? SENTINEL : index + 1)
    );
  }

  private getPreviousIndex(index: number): number {
    return (
      this.previousIndexes?.get(index) ??
      (index === SENTINEL ? this.lastInitialIndex : index - 1)
    );
  }

  private linkIndexes(previousIndex: number, nextIndex: number): void {
    (this.nextIndexes ??= new Map()).set(previousIndex, nextIndex);
    (this.previousIndexes ??= new Map()).set(nextIndex, previousIndex);
  }

  private findIndex(id: string): number | undefined {
    const hasId = (item: Item | undefined) => item && this.getId(item) === id;
    if (hasId(this.getItem(this.cursor))) {
      return this.cursor;
    }
    if (++this.searchCount > MAX_LINEAR_SEARCH_COUNT) {
      this.indexesById ??= new Map(
        this.items.flatMap((item, index) =>
          item ? [[this.getId(item), index]] : [],
        ),
      );
      return this.indexesById.get(id);
    }
    const index = this.items.findIndex(hasId);
    return index === -1 ? undefined : index;
  }
}

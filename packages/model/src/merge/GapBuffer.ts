const LINEAR_SEARCH_MISS_LIMIT = 8;

/** A list with a cursor. Edits near the previous edit take constant time at any list length. */
export class GapBuffer<Item> {
  /** The items up to and including the current one. */
  private readonly head: Item[];
  /** The items after the current one, in reverse order. */
  private readonly tail: Item[] = [];
  private missCount = 0;
  /** A superset of the ids in the list, built after repeated misses. */
  private knownIds: Set<string> | undefined;

  constructor(
    items: readonly Item[],
    private readonly getId: (item: Item) => string,
  ) {
    this.head = items.slice();
  }

  /** Makes the item with `id` current and returns it. A miss leaves the cursor unchanged. */
  seekItem(id: string): Item | undefined {
    if (this.knownIds?.has(id) === false) {
      return undefined;
    }
    const {head, tail, getId} = this;
    const maxDistance = Math.max(head.length, tail.length);
    for (let distance = 1; distance <= maxDistance; distance++) {
      const headItem = head.at(-distance);
      if (headItem && getId(headItem) === id) {
        transferItems(head, tail, distance - 1);
        return headItem;
      }
      const tailItem = tail.at(-distance);
      if (tailItem && getId(tailItem) === id) {
        transferItems(tail, head, distance);
        return tailItem;
      }
    }
    if (++this.missCount === LINEAR_SEARCH_MISS_LIMIT) {
      this.knownIds = new Set(this.toArray().map(getId));
    }
    return undefined;
  }

  /** Moves the cursor to the anchor: the start for `null`, and the end for an unknown id. */
  seekAnchor(anchorId: string | null): Item | undefined {
    if (anchorId === null) {
      transferItems(this.head, this.tail, this.head.length);
      return undefined;
    }
    const anchor = this.seekItem(anchorId);
    if (!anchor) {
      transferItems(this.tail, this.head, this.tail.length);
    }
    return anchor;
  }

  skipWhile(predicate: (item: Item) => boolean): void {
    for (
      let item = this.tail.at(-1);
      item && predicate(item);
      item = this.tail.at(-1)
    ) {
      transferItems(this.tail, this.head, 1);
    }
  }

  /** Inserts `item` after the current item and makes it current. */
  insertItem(item: Item): void {
    this.head.push(item);
    this.knownIds?.add(this.getId(item));
  }

  /** Removes the current item and makes its predecessor current. */
  removeItem(): Item | undefined {
    return this.head.pop();
  }

  toArray(): Item[] {
    return this.head.concat(this.tail.slice().reverse());
  }
}

function transferItems<Item>(
  source: Item[],
  target: Item[],
  itemCount: number,
): void {
  for (let index = 0; index < itemCount; index++) {
    target.push(source.pop() as Item);
  }
}

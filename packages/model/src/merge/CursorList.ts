const MAX_LINEAR_SEARCH_COUNT = 8;

/** A node of a circular list. Only the sentinel has no item. */
class ListNode<Item> {
  previous: ListNode<Item> = this;
  next: ListNode<Item> = this;

  constructor(readonly item?: Item) {}
}

/** A linked list of items with distinct ids, and a cursor. Each operation takes amortized constant time. */
export class CursorList<Item> {
  private readonly sentinel = new ListNode<Item>();
  /** The sentinel when the cursor precedes the first item. */
  private current = this.sentinel;
  private searchCount = 0;
  /** Built after repeated searches, since one keystroke costs less than the index. */
  private nodesById: Map<string, ListNode<Item>> | undefined;

  constructor(
    items: readonly Item[],
    private readonly getId: (item: Item) => string,
  ) {
    for (const item of items) {
      this.insertItem(item);
    }
  }

  /** Makes the item with `id` current and returns it. A miss leaves the cursor unchanged. */
  seekItem(id: string): Item | undefined {
    const node = this.findNode(id);
    this.current = node ?? this.current;
    return node?.item;
  }

  /** Moves the cursor to the anchor: the start for `null`, and the end for an unknown id. */
  seekAnchor(anchorId: string | null): Item | undefined {
    const node = anchorId === null ? this.sentinel : this.findNode(anchorId);
    this.current = node ?? this.sentinel.previous;
    return node?.item;
  }

  skipWhile(predicate: (item: Item) => boolean): void {
    while (this.current.next.item && predicate(this.current.next.item)) {
      this.current = this.current.next;
    }
  }

  /** Inserts `item` after the current item and makes it current. */
  insertItem(item: Item): void {
    const node = new ListNode(item);
    node.previous = this.current;
    node.next = this.current.next;
    node.previous.next = node;
    node.next.previous = node;
    this.current = node;
    this.nodesById?.set(this.getId(item), node);
  }

  /** Removes the current item and makes its predecessor current. */
  removeItem(): Item | undefined {
    const {item, previous, next} = this.current;
    if (item) {
      previous.next = next;
      next.previous = previous;
      this.current = previous;
      this.nodesById?.delete(this.getId(item));
    }
    return item;
  }

  toArray(): Item[] {
    const items: Item[] = [];
    for (let node = this.sentinel.next; node.item; node = node.next) {
      items.push(node.item);
    }
    return items;
  }

  private findNode(id: string): ListNode<Item> | undefined {
    if (this.current.item && this.getId(this.current.item) === id) {
      return this.current;
    }
    if (++this.searchCount > MAX_LINEAR_SEARCH_COUNT) {
      this.nodesById ??= this.createIndex();
      return this.nodesById.get(id);
    }
    for (let node = this.sentinel.next; node.item; node = node.next) {
      if (this.getId(node.item) === id) {
        return node;
      }
    }
    return undefined;
  }

  private createIndex(): Map<string, ListNode<Item>> {
    const nodesById = new Map<string, ListNode<Item>>();
    for (let node = this.sentinel.next; node.item; node = node.next) {
      nodesById.set(this.getId(node.item), node);
    }
    return nodesById;
  }
}

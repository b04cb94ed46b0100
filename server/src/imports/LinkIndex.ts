import path from 'node:path/posix';
import {unescape} from 'node:querystring';
import {MAX_FOLDER_DEPTH} from '@inkleaf/model/limits';

/** Windows and macOS ignore case, and a wiki link omits `.md`. */
function getPathKey(itemPath: string): string {
  return path
    .join('/', itemPath.replaceAll('\\', '/'))
    .normalize('NFC')
    .toLowerCase()
    .replace(/\.md$/, '');
}

/** Finds the notes and files of an import by the references in its notes. */
export class LinkIndex<Item> {
  private readonly itemsByPath = new Map<string, Item>();
  /** By each trailing part of a path, because a vault can be zipped inside other directories. */
  private readonly itemsBySuffix = new Map<string, Item>();

  addItem(itemPath: string, item: Item): void {
    const key = getPathKey(itemPath);
    if (!this.itemsByPath.has(key)) {
      this.itemsByPath.set(key, item);
    }
    let suffix = '';
    for (const segment of key
      .split('/')
      .slice(2)
      .slice(-MAX_FOLDER_DEPTH)
      .reverse()) {
      suffix = `/${segment}${suffix}`;
      if (!this.itemsBySuffix.has(suffix)) {
        this.itemsBySuffix.set(suffix, item);
      }
    }
  }

  /** Resolves `reference` from the note at `notePath`, then from the root, then by name, as Obsidian does. */
  findItem(reference: string, notePath: string): Item | undefined {
    const withoutFragment = reference.replace(/[#?].*/s, '');
    const isRelative = /^\.\.?\//.test(reference);
    for (const spelling of new Set([
      reference,
      unescape(reference),
      withoutFragment,
      unescape(withoutFragment),
    ])) {
      const key = getPathKey(spelling);
      const item =
        this.itemsByPath.get(
          getPathKey(`${path.dirname(notePath)}/${spelling}`),
        ) ??
        (isRelative
          ? undefined
          : (this.itemsByPath.get(key) ?? this.itemsBySuffix.get(key)));
      if (item) {
        return item;
      }
    }
    return undefined;
  }
}

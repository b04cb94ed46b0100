import type {ClipFailure} from '@inkleaf/model/clips';
import {DOMParser} from 'linkedom';
import {parse, serialize} from 'parse5';

/** A page without an article of its own. */
export type MissingArticle = {failure: ClipFailure} | {redirectUrl: string};

export type Article = {title: string; html: string} | MissingArticle;

export function parseDocument(html: string) {
  // linkedom neither adds omitted tags, such as `body`, nor repairs misnested ones; parse5 does both.
  const normalizedHtml = serialize(parse(html));
  return new DOMParser().parseFromString(normalizedHtml, 'text/html');
}

export type PageDocument = ReturnType<typeof parseDocument>;

export function getAttribute(
  document: PageDocument,
  selector: string,
  attributeName: string,
): string {
  return (
    document.querySelector(selector)?.getAttribute(attributeName)?.trim() ?? ''
  );
}

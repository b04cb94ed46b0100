import type {ClipFailure} from '@inkleaf/model/clips';
import {DOMParser} from 'linkedom';
import {parse, serialize} from 'parse5';

/** A page without an article of its own. */
export type MissingArticle = {failure: ClipFailure} | {redirectUrl: string};

export type Article = {title: string; html: string} | MissingArticle;

export function parseDocument(html: string) {
  // linkedom neither adds omitted tags, such as `body`, nor repairs misnested ones; parse5 does both.
  const normalizedHtml = serialize(parse(html));
  const document = new DOMParser().parseFromString(normalizedHtml, 'text/html');
  // linkedom declares `title` as an element, and `body` with a type of the DOM library.
  return document as typeof document & {
    title: string;
    body: {innerHTML: string; textContent: string};
  };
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

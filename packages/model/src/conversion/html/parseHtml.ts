import {Parser} from 'htmlparser2';
import {DISCARDED_ELEMENTS} from './elements';

export interface HtmlElement {
  /** Lower case, as are the names in `attributes`. */
  name: string;
  attributes: Readonly<Record<string, string | undefined>>;
  children: HtmlNode[];
}

export type HtmlNode = HtmlElement | string;

/** Bounds the recursion of everything that walks the tree. */
const MAX_DEPTH = 200;

/** Parses a document or a fragment. As in browsers, elements beyond `MAX_DEPTH` become siblings. */
export function parseHtml(html: string): HtmlElement {
  const root: HtmlElement = {name: 'body', attributes: {}, children: []};
  const openElements = [root];
  const getDeepestParent = () =>
    openElements[Math.min(openElements.length - 1, MAX_DEPTH)] ?? root;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = {name, attributes, children: []};
        getDeepestParent().children.push(element);
        openElements.push(element);
      },
      onclosetag(name) {
        // A start tag that the end of the input cuts off is closed without having been opened.
        if (openElements.at(-1)?.name === name) {
          openElements.pop();
        }
      },
      ontext(text) {
        const parent = getDeepestParent();
        const element = openElements.at(-1) ?? root;
        const isInOrder = parent.children.at(-1) === element;
        const {children} =
          isInOrder || DISCARDED_ELEMENTS.has(element.name) ? element : parent;
        const lastChild = children.at(-1);
        if (typeof lastChild === 'string') {
          children[children.length - 1] = lastChild + text;
        } else {
          children.push(text);
        }
      },
    },
    {recognizeSelfClosing: true},
  );
  parser.end(html.replace(/\r\n?/g, '\n').replaceAll('\0', ''));
  return root;
}

export function getChildElements(element: HtmlElement): HtmlElement[] {
  return element.children.filter(child => typeof child !== 'string');
}

export function findDescendant(
  element: HtmlElement,
  predicate: (descendant: HtmlElement) => boolean,
): HtmlElement | undefined {
  for (const child of getChildElements(element)) {
    const match = predicate(child) ? child : findDescendant(child, predicate);
    if (match) {
      return match;
    }
  }
  return undefined;
}

export function getTextContent(node: HtmlNode): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

export function getClassNames(element: HtmlElement): string[] {
  return element.attributes.class?.split(/\s+/) ?? [];
}

export function getIntegerAttribute(
  element: HtmlElement,
  name: string,
): number | undefined {
  const value = Number.parseInt(element.attributes[name] ?? '', 10);
  return Number.isSafeInteger(value) ? value : undefined;
}

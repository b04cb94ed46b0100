import type {MarkName} from '../../richText';

export function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

/** The element that each mark is written as. */
export const MARK_ELEMENTS: Record<MarkName, string> = {
  bold: 'strong',
  italic: 'em',
  underline: 'u',
  strike: 'del',
  highlight: 'mark',
  code: 'code',
};

/** The mark that each element is read as. */
export const ELEMENT_MARKS: ReadonlyMap<string, MarkName> = new Map([
  ['b', 'bold'],
  ['strong', 'bold'],
  ['i', 'italic'],
  ['em', 'italic'],
  ['u', 'underline'],
  ['ins', 'underline'],
  ['s', 'strike'],
  ['strike', 'strike'],
  ['del', 'strike'],
  ['mark', 'highlight'],
  ['code', 'code'],
  ['tt', 'code'],
]);

/** Elements that are removed together with their content. */
export const DISCARDED_ELEMENTS = createNameSet(`
  applet audio canvas datalist embed iframe noembed noframes object script select style svg
  template title video xml annotation annotation-xml
`);

export const BLOCK_ELEMENTS = createNameSet(`
  address article aside blockquote caption center dd details div dl dt fieldset figcaption figure
  footer h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tbody td
  tfoot th thead tr ul
`);

export const INLINE_ELEMENTS = createNameSet(`
  ${[...ELEMENT_MARKS.keys()].join(' ')}
  a abbr bdi big br cite dfn font img input kbd q rp rt ruby samp small span sub sup time var wbr
`);

/** True for the elements that sanitized HTML keeps. */
export function isAllowedElement(name: string): boolean {
  return BLOCK_ELEMENTS.has(name) || INLINE_ELEMENTS.has(name);
}

export function isListTag(name: string | undefined): boolean {
  return name === 'ul' || name === 'ol';
}

/** In a sentence, `List<String>` and `the <title> tag` are text; as markup they would hide it. */
export function isLiteralTag(tag: string): boolean {
  const name = /^<\/?([a-z][a-z\d-]*)/i.exec(tag)?.[1]?.toLowerCase();
  return name !== undefined && !isAllowedElement(name);
}

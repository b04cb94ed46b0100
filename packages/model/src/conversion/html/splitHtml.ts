import {Parser} from 'htmlparser2';
import {createNameSet} from './elements';

const BOUNDARY_ELEMENTS = createNameSet(
  'blockquote h1 h2 h3 h4 h5 h6 ol p pre table ul',
);

/** Splits well-formed `html` after each top-level block element, into fragments that render independently. */
export function splitHtml(html: string): string[] {
  const fragments: string[] = [];
  let depth = 0;
  let startIndex = 0;
  const parser = new Parser({
    onopentag: () => depth++,
    onclosetag(name) {
      if (--depth === 0 && BOUNDARY_ELEMENTS.has(name)) {
        fragments.push(html.slice(startIndex, parser.endIndex + 1));
        startIndex = parser.endIndex + 1;
      }
    },
  });
  parser.end(html);
  return [...fragments, html.slice(startIndex)]
    .map(fragment => fragment.trim())
    .filter(fragment => fragment !== '');
}

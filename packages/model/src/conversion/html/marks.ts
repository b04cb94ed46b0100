import {MARK_NAMES, type MarkName, type Span} from '../../richText';
import {ELEMENT_MARKS, INLINE_ELEMENTS} from './elements';
import type {HtmlElement} from './parseHtml';
import {hasMonospaceFont, type Style} from './styles';

export type Marks = Omit<Span, 'text'>;

const MIN_HIGHLIGHT_CHROMA = 32;
const HIGHLIGHT_COLOR_NAME =
  /yellow|lime|green|aqua|cyan|fuchsia|magenta|pink|orange|gold|red|blue/;

function parseColorChannels(color: string): number[] {
  const hexDigits = /^#([\da-f]{6}|[\da-f]{3})\b/.exec(color)?.[1];
  if (hexDigits) {
    const digits =
      hexDigits.length === 3 ? hexDigits.replace(/./g, '$&$&') : hexDigits;
    return (digits.match(/../g) ?? []).map(pair => Number.parseInt(pair, 16));
  }
  return color.startsWith('rgb')
    ? (color.match(/[\d.]+/g) ?? []).map(Number)
    : [];
}

/** Browsers copy the page's background onto a selection, so white, grey and black do not count. */
function isHighlightColor(color: string): boolean {
  if (/^[a-z]+$/.test(color)) {
    return HIGHLIGHT_COLOR_NAME.test(color);
  }
  const [red = 0, green = 0, blue = 0, alpha = 1] = parseColorChannels(color);
  const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
  return chroma * alpha >= MIN_HIGHLIGHT_CHROMA;
}

function testProperty(
  value: string | undefined,
  pattern: RegExp,
): boolean | undefined {
  return value === undefined || /^(?:inherit|unset|var\()/.test(value)
    ? undefined
    : pattern.test(value);
}

/** True sets a mark, false clears it, and undefined inherits it. */
function getStyleMarks(
  element: HtmlElement,
  style: Style,
): Record<MarkName, boolean | undefined> {
  const decoration =
    style['text-decoration-line'] ?? style['text-decoration'] ?? '';
  const background = style['background-color'] ?? style.background ?? '';
  const isInline = INLINE_ELEMENTS.has(element.name);
  const isCode =
    ['code', 'kbd', 'samp'].includes(element.name) ||
    (isInline && hasMonospaceFont(style));
  return {
    bold: testProperty(style['font-weight'], /^(?:bold|[6-9]\d\d)/),
    italic: testProperty(style['font-style'], /^(?:italic|oblique)/),
    underline: decoration.includes('underline') || undefined,
    strike: decoration.includes('line-through') || undefined,
    highlight:
      (isInline && !isCode && isHighlightColor(background)) || undefined,
    code: isCode || undefined,
  };
}

/** Returns the marks of the text inside `element`. */
export function getMarks(
  element: HtmlElement,
  style: Style,
  inheritedMarks: Marks,
): Marks {
  const {link} = inheritedMarks;
  const marks: Marks = link === undefined ? {} : {link};
  const styleMarks = getStyleMarks(element, style);
  const elementMark = ELEMENT_MARKS.get(element.name);
  for (const name of MARK_NAMES) {
    if (styleMarks[name] ?? (name === elementMark || inheritedMarks[name])) {
      marks[name] = true;
    }
  }
  return marks;
}

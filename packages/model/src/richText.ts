export const MARK_NAMES = [
  'bold',
  'italic',
  'underline',
  'strike',
  'highlight',
  'code',
] as const;

export type MarkName = (typeof MARK_NAMES)[number];

/** A run of text with uniform marks. `\n` in `text` is a line break. */
export type Span = {text: string; link?: string} & {[Name in MarkName]?: true};

/** Text and marks are one value, so they merge as a unit. Text without marks is a string. */
export type RichText = string | Span[];

function isSpan(value: unknown): value is Span {
  return (
    typeof value === 'object' &&
    value !== null &&
    'text' in value &&
    typeof value.text === 'string' &&
    (!('link' in value) || typeof value.link === 'string')
  );
}

export function isRichText(value: unknown): value is RichText {
  return (
    typeof value === 'string' || (Array.isArray(value) && value.every(isSpan))
  );
}

/** Returns the spans of a field value; a value that is not rich text has none. */
export function getSpans(value: unknown): Span[] {
  if (typeof value === 'string') {
    return value === '' ? [] : [{text: value}];
  }
  return Array.isArray(value) ? value.filter(isSpan) : [];
}

export function getPlainText(value: unknown): string {
  return typeof value === 'string'
    ? value
    : getSpans(value)
        .map(span => span.text)
        .join('');
}

function hasSameMarks(left: Span, right: Span): boolean {
  return (
    left.link === right.link &&
    MARK_NAMES.every(name => left[name] === right[name])
  );
}

/** Returns the canonical form: no empty spans, equal neighbours joined, a string when unmarked. */
export function createRichText(spans: readonly Span[]): RichText {
  const joinedSpans: Span[] = [];
  for (const span of spans) {
    const previousSpan = joinedSpans.at(-1);
    if (previousSpan && hasSameMarks(previousSpan, span)) {
      previousSpan.text += span.text;
    } else if (span.text !== '') {
      joinedSpans.push({...span});
    }
  }
  return joinedSpans.every(span => hasSameMarks(span, {text: ''}))
    ? getPlainText(joinedSpans)
    : joinedSpans;
}

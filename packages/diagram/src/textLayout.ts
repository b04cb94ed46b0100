import {isRightToLeft} from '@inkleaf/model/isRightToLeft';
import type {Size} from './geometry';

export interface TextStyle {
  fontSize: number;
  maxWidth: number;
  isBold?: boolean;
}

export interface TextLayout extends Size {
  lines: string[];
  fontSize: number;
  fontWeight: 400 | 700;
}

const LINE_HEIGHT_FACTOR = 1.3;
const BOLD_WIDTH_FACTOR = 1.08;
const DEFAULT_WIDTH_EM = 0.6;

const CJK =
  '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef\\u{20000}-\\u{3ffff}';
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d[^]?)*/gu;
/** A line may break after each match: a word, or a CJK character with the punctuation around it. */
const UNBREAKABLE_RUN = new RegExp(
  `(?:[（「『《【“]*(?:[${CJK}]\\p{M}*|[^ ${CJK}-]+)[-，。、！？：；）」』》】”…ー]*|[^]) *`,
  'gu',
);
/** Includes every character that XML forbids. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** Helvetica's advances by class. Estimating them gives every device and the server the same layout. */
const WIDTHS_EM: readonly [RegExp, number][] = [
  [/^[ijl'|]/, 0.24],
  [/^[ ftrI.,:;!/()[\]-]/, 0.31],
  [/^[mwMW@%жмшщыюЖМШЩЫЮ]/, 0.86],
  [/^[a-z\d]/, 0.55],
  [new RegExp(`^[${CJK}\\uac00-\\ud7af—…]`, 'u'), 1],
  [/^[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]/u, 1.3],
  [/^\p{Lu}/u, 0.72],
  [/\p{Mc}/u, 0.95],
];

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function measureWidthEm(text: string): number {
  return splitGraphemes(text).reduce(
    (width, grapheme) =>
      width +
      (WIDTHS_EM.find(([pattern]) => pattern.test(grapheme))?.[1] ??
        DEFAULT_WIDTH_EM),
    0,
  );
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const runs = (paragraph.match(UNBREAKABLE_RUN) ?? []).flatMap(run =>
    measureWidthEm(run.trimEnd()) > maxWidthEm ? splitGraphemes(run) : run,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;
  for (const run of runs) {
    if (
      run.trim() &&
      lineWidthEm + measureWidthEm(run.trimEnd()) > maxWidthEm
    ) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += run;
    lineWidthEm += measureWidthEm(run);
  }
  return [...lines, line.trimEnd()];
}

export function layOutText(
  text: string,
  {fontSize, maxWidth, isBold}: TextStyle,
): TextLayout {
  const emWidth = fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
  const lines = text
    .trim()
    .split(/\r\n?|\n/)
    .flatMap(paragraph =>
      wrapParagraph(
        paragraph.replace(UNPRINTABLE_CHARACTER, ' ').trim(),
        maxWidth / emWidth,
      ),
    );
  return {
    // A right-to-left isolate sets the base direction of each line.
    lines: isRightToLeft(text)
      ? lines.map(line => `\u2067${line}\u2069`)
      : lines,
    width: Math.ceil(Math.max(...lines.map(measureWidthEm)) * emWidth),
    height: lines.length * Math.round(fontSize * LINE_HEIGHT_FACTOR),
    fontSize,
    fontWeight: isBold ? 700 : 400,
  };
}

import type {Box, Point} from './geometry';
import {roundCoordinate} from './pathData';
import type {TextLayout} from './textLayout';

export interface FigurePath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** `x` is the line's centre and `y` its baseline. */
export interface TextLine extends Point {
  text: string;
  fill: string;
  fontSize: number;
  fontWeight: number;
}

/** One drawn element. The canvas and the SVG writer both paint figures, in order. */
export interface Figure {
  id: string;
  bounds: Box;
  paths: FigurePath[];
  textLines: TextLine[];
}

export const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** From the middle of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export function drawText(
  {lines, height, fontSize, fontWeight}: TextLayout,
  center: Point,
  fill: string,
): TextLine[] {
  const lineHeight = height / lines.length;
  const firstBaseline =
    center.y - (height - lineHeight) / 2 + fontSize * BASELINE_OFFSET_EM;
  return lines
    .map((text, index) => ({
      text,
      x: roundCoordinate(center.x),
      y: roundCoordinate(firstBaseline + index * lineHeight),
      fill,
      fontSize,
      fontWeight,
    }))
    .filter(({text}) => text !== '');
}

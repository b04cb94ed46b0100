import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import type {DiagramBlock} from './fields';
import {
  FONT_FAMILY,
  type Figure,
  type FigurePath,
  type TextLine,
} from './figure';
import {drawFlowchart} from './flowchart/drawFlowchart';
import {readFlowchart} from './flowchart/flowchart';
import {computeGeometry} from './flowchart/flowchartGeometry';
import {getBounds, getExtent, padBox, type Size} from './geometry';
import {drawMindMap} from './mindMap/drawMindMap';
import {layOutMindMap} from './mindMap/layOutMindMap';
import {readMindMap} from './mindMap/mindMap';
import type {DiagramPalette} from './palette';

export interface DiagramSvg extends Size {
  svg: string;
}

interface SvgOptions {
  margin?: number;
  /** Fills the background with the palette's surface colour. */
  isOpaque?: boolean;
}

/** `content` is markup; attribute values are escaped. */
function formatElement(
  name: string,
  attributes: Record<string, string | number | undefined>,
  content = '',
): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([attributeName, value]) =>
        ` ${attributeName}="${escapeHtml(String(value))}"`,
    )
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

function formatPath({strokeWidth, ...attributes}: FigurePath): string {
  return formatElement('path', {...attributes, 'stroke-width': strokeWidth});
}

function formatTextLine({
  text,
  fontSize,
  fontWeight,
  ...attributes
}: TextLine): string {
  return formatElement(
    'text',
    {...attributes, 'font-size': fontSize, 'font-weight': fontWeight},
    escapeHtml(text),
  );
}

export function drawDiagram(
  {type, fields}: DiagramBlock,
  palette: DiagramPalette,
): Figure[] {
  return type === 'flowchart'
    ? drawFlowchart(computeGeometry(readFlowchart(fields)), palette)
    : drawMindMap(layOutMindMap(readMindMap(fields)), palette);
}

/** Returns the integer rectangle around `figures`; `x` and `y` are its top left corner. */
export function getViewBox(figures: readonly Figure[], margin = 4) {
  const bounds = padBox(
    getBounds(figures.map(figure => figure.bounds)),
    margin,
  );
  const {minX, minY} = getExtent([bounds]);
  return {
    x: Math.round(minX),
    y: Math.round(minY),
    width: Math.ceil(bounds.width),
    height: Math.ceil(bounds.height),
  };
}

/** Returns a standalone SVG document without scripts, styles or external references. */
export function renderDiagramSvg(
  block: DiagramBlock,
  palette: DiagramPalette,
  {margin, isOpaque}: SvgOptions = {},
): DiagramSvg {
  const figures = drawDiagram(block, palette);
  const {x, y, width, height} = getViewBox(figures, margin);
  const background = isOpaque
    ? formatElement('rect', {x, y, width, height, fill: palette.surface})
    : '';
  const elements = figures.flatMap(({paths, textLines}) => [
    ...paths.map(formatPath),
    ...textLines.map(formatTextLine),
  ]);
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: `${x} ${y} ${width} ${height}`,
    'font-family': FONT_FAMILY,
    'text-anchor': 'middle',
    'stroke-linecap': 'round',
  };
  return {
    svg: formatElement('svg', attributes, background + elements.join('')),
    width,
    height,
  };
}

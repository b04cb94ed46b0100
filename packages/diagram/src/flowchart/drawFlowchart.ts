import {drawText, type Figure, type FigurePath} from '../figure';
import {
  getBounds,
  getDistance,
  padBox,
  translatePoint,
  type Point,
} from '../geometry';
import {getSwatch, type DiagramPalette} from '../palette';
import {formatPolygon, formatPolyline, formatRoundedBox} from '../pathData';
import type {EdgeGeometry, FlowchartGeometry} from './flowchartGeometry';
import {formatOutline, type NodeGeometry} from './shapes';

const STROKE_WIDTH = 1.6;
const ARROWHEAD_LENGTH = 10;
const ARROWHEAD_HALF_WIDTH = 5;
export const BEND_RADIUS = 10;

/** The arrowhead's tip is the last of `points`. */
export function drawArrow(
  points: readonly Point[],
  color: string,
): FigurePath[] {
  const [previous, tip] = points.slice(-2);
  const length = previous && tip ? getDistance(previous, tip) : 0;
  if (!previous || !tip || length === 0) {
    return [];
  }
  const unit = {
    x: (tip.x - previous.x) / length,
    y: (tip.y - previous.y) / length,
  };
  const base = translatePoint(tip, unit, -ARROWHEAD_LENGTH);
  const baseCorners = [1, -1].map(sign =>
    translatePoint(base, {x: -unit.y, y: unit.x}, sign * ARROWHEAD_HALF_WIDTH),
  );
  return [
    {
      d: formatPolyline([...points.slice(0, -1), base], BEND_RADIUS),
      fill: 'none',
      stroke: color,
      strokeWidth: STROKE_WIDTH,
    },
    {d: formatPolygon([tip, ...baseCorners], 1), fill: color},
  ];
}

function drawEdge({id, route}: EdgeGeometry, palette: DiagramPalette): Figure {
  return {
    id,
    bounds: padBox(getBounds(route.points), ARROWHEAD_HALF_WIDTH),
    paths: drawArrow(route.points, palette.line),
    textLines: [],
  };
}

function drawEdgeLabel(
  {id, labelBox, text}: EdgeGeometry,
  palette: DiagramPalette,
): Figure {
  return {
    id: `${id}/label`,
    bounds: labelBox,
    paths: [{d: formatRoundedBox(labelBox, 8), fill: palette.surface}],
    textLines: drawText(text, labelBox, palette.text),
  };
}

function drawNode(node: NodeGeometry, palette: DiagramPalette): Figure {
  return {
    id: node.id,
    bounds: padBox(node, STROKE_WIDTH),
    paths: [
      {
        d: formatOutline(node),
        ...getSwatch(palette, node.color),
        strokeWidth: STROKE_WIDTH,
      },
    ],
    textLines: drawText(node.text, node, palette.text),
  };
}

/** Omits the text of the element `editedElementId`. */
export function drawFlowchart(
  {nodes, edges}: FlowchartGeometry,
  palette: DiagramPalette,
  editedElementId?: string,
): Figure[] {
  const omitEditedText = (elementId: string, figure: Figure) =>
    elementId === editedElementId ? {...figure, textLines: []} : figure;
  return [
    ...edges.map(edge => drawEdge(edge, palette)),
    ...nodes.map(node => omitEditedText(node.id, drawNode(node, palette))),
    ...edges
      .filter(edge => edge.labelBox.width > 0)
      .map(edge => omitEditedText(edge.id, drawEdgeLabel(edge, palette))),
  ];
}

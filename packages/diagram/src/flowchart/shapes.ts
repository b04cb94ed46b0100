import {getExtent, type Box, type Point, type Size} from '../geometry';
import {formatPolygon, formatRoundedBox} from '../pathData';
import {layOutText, type TextLayout} from '../textLayout';
import type {FlowNode, Shape} from './flowchart';

export interface ShapeBox extends Box {
  shape: Shape;
}

export interface NodeGeometry extends FlowNode, Size {
  text: TextLayout;
}

export const SIDES = ['bottom', 'right', 'left', 'top'] as const;

export type Side = (typeof SIDES)[number];

export const SIDE_NORMALS: Record<Side, Point> = {
  top: {x: 0, y: -1},
  right: {x: 1, y: 0},
  bottom: {x: 0, y: 1},
  left: {x: -1, y: 0},
};

const FONT_SIZE = 14;
const MAX_SKEW = 16;
const MIN_SIZE = {width: 112, height: 48};
const MIN_DECISION_HEIGHT = 72;

function getPaddedSize(shape: Shape, {width, height}: Size): Size {
  switch (shape) {
    case 'process':
      return {width: width + 32, height: height + 24};
    case 'terminator':
    case 'inputOutput':
      return {width: width + 52, height: height + 24};
    case 'decision':
      // A box fits in a rhombus when its shares of the two diagonals add up to at most 1.
      return {
        width: (width + 12) / 0.6,
        height: Math.max((height + 6) / 0.4, MIN_DECISION_HEIGHT),
      };
  }
}

export function measureNode(node: FlowNode): NodeGeometry {
  const text = layOutText(node.label, {
    fontSize: FONT_SIZE,
    maxWidth: node.shape === 'decision' ? 112 : 168,
  });
  const {width, height} = getPaddedSize(node.shape, text);
  return {
    ...node,
    text,
    width: Math.max(Math.ceil(width), MIN_SIZE.width),
    height: Math.max(Math.ceil(height), MIN_SIZE.height),
  };
}

function getSkew({shape, height}: ShapeBox): number {
  return shape === 'inputOutput' ? Math.min(height / 3, MAX_SKEW) : 0;
}

/** Returns the point of the outline at which edges meet `side`. */
export function getPort(node: ShapeBox, side: Side): Point {
  const normal = SIDE_NORMALS[side];
  return {
    x: node.x + (normal.x * (node.width - getSkew(node))) / 2,
    y: node.y + (normal.y * node.height) / 2,
  };
}

export function formatOutline(node: ShapeBox): string {
  const {minX, minY, maxX, maxY} = getExtent([node]);
  const skew = getSkew(node);
  const radius = Math.min(node.height / 6, 8);
  switch (node.shape) {
    case 'terminator':
      return formatRoundedBox(node, 36);
    case 'process':
      return formatRoundedBox(node, radius);
    case 'decision':
      return formatPolygon(
        [
          {x: node.x, y: minY},
          {x: maxX, y: node.y},
          {x: node.x, y: maxY},
          {x: minX, y: node.y},
        ],
        radius / 3,
      );
    case 'inputOutput':
      return formatPolygon(
        [
          {x: minX + skew, y: minY},
          {x: maxX, y: minY},
          {x: maxX - skew, y: maxY},
          {x: minX, y: maxY},
        ],
        radius / 2,
      );
  }
}

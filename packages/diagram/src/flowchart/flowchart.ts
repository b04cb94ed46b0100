import type {JsonValue} from '@inkleaf/model/blocks';
import {readElements, readNumber, type DiagramFields} from '../fields';
import {clampNumber, type Point} from '../geometry';
import {MAX_COORDINATE} from '../limits';
import {COLOR_NAMES, type DiagramColor} from '../palette';

export const SHAPES = [
  'terminator',
  'process',
  'decision',
  'inputOutput',
] as const;

export type Shape = (typeof SHAPES)[number];
export type FlowDirection = 'down' | 'right';

/** `x` and `y` are the centre. */
export interface FlowNode extends Point {
  id: string;
  label: string;
  shape: Shape;
  color?: DiagramColor;
}

export interface FlowEdge {
  id: string;
  label: string;
  from: string;
  to: string;
}

export interface Flowchart {
  direction: FlowDirection;
  nodes: readonly FlowNode[];
  edges: readonly FlowEdge[];
}

function readCoordinate(value: JsonValue | undefined): number {
  return Math.round(
    clampNumber(readNumber(value), -MAX_COORDINATE, MAX_COORDINATE),
  );
}

/** Reads any fields into a valid chart. A dangling edge is skipped, and reappears if its node is restored. */
export function readFlowchart(fields: DiagramFields): Flowchart {
  const nodes = readElements(fields, 'node').map(
    ({id, label, properties}): FlowNode => ({
      id,
      label,
      shape: SHAPES.find(shape => shape === properties.shape) ?? 'process',
      color: COLOR_NAMES.find(color => color === properties.color),
      x: readCoordinate(properties.x),
      y: readCoordinate(properties.y),
    }),
  );
  const nodeIds = new Set<unknown>(nodes.map(node => node.id));
  const isNodeId = (value: unknown): value is string => nodeIds.has(value);
  const edges = readElements(fields, 'edge').flatMap(
    ({id, label, properties: {from, to}}) =>
      isNodeId(from) && isNodeId(to) && !nodeIds.has(id)
        ? {id, label, from, to}
        : [],
  );
  return {
    direction: fields.direction === 'right' ? 'right' : 'down',
    nodes,
    edges,
  };
}

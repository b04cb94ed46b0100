import {
  findMinimum,
  getDistance,
  intersectsBox,
  padBox,
  translatePoint,
  type Box,
  type Point,
} from '../geometry';
import {SIDE_NORMALS, type Side} from './shapes';

export interface SnapResult {
  point: Point;
  /** The centres with which `point` is aligned. */
  alignedPoints: Point[];
}

export const GRID_SIZE = 10;

/** The area kept free for a new node, which grows as its label is typed. */
const RESERVED_SIZE = {width: 180, height: 72};
const NODE_GAP = 50;

function snapToGrid(value: number): number {
  return Math.round(value / GRID_SIZE) * GRID_SIZE;
}

/** Snaps each coordinate to that of a centre within `tolerance`, and otherwise to the grid. */
export function snapPoint(
  point: Point,
  centers: readonly Point[],
  tolerance: number,
): SnapResult {
  const [column, row] = (['x', 'y'] as const).map(axis =>
    findMinimum(
      centers.filter(
        center => Math.abs(center[axis] - point[axis]) <= tolerance,
      ),
      center => getDistance(center, point),
    ),
  );
  return {
    point: {
      x: column?.x ?? snapToGrid(point.x),
      y: row?.y ?? snapToGrid(point.y),
    },
    alignedPoints: [column, row].flatMap(center => center ?? []),
  };
}

/** Returns the first position from `start` that no node occupies, stepping parallel to `side`. */
export function findFreePosition(
  nodes: readonly Box[],
  start: Point,
  side: Side,
): Point {
  const step =
    SIDE_NORMALS[side].x === 0
      ? {x: 4 * GRID_SIZE, y: 0}
      : {x: 0, y: 4 * GRID_SIZE};
  const isOccupied = (position: Point) => {
    const area = padBox({...position, ...RESERVED_SIZE}, 2 * GRID_SIZE);
    return nodes.some(node => intersectsBox(node, area));
  };
  let position = start;
  while (isOccupied(position)) {
    position = translatePoint(position, step);
  }
  return position;
}

/** Returns a free position for a node that follows `source` on `side`. */
export function findAdjacentPosition(
  nodes: readonly Box[],
  source: Box,
  side: Side,
): Point {
  const normal = SIDE_NORMALS[side];
  const dimension = normal.x === 0 ? 'height' : 'width';
  const distance = snapToGrid(
    (source[dimension] + RESERVED_SIZE[dimension]) / 2 + NODE_GAP,
  );
  return findFreePosition(
    nodes,
    translatePoint(source, normal, distance),
    side,
  );
}

import {combineChanges, type FieldChanges} from '../fields';
import {translatePoint, type Box, type Point} from '../geometry';
import {writeNode} from './edits';
import {GRID_SIZE} from './placement';
import {SIDE_NORMALS, type NodeGeometry} from './shapes';

/** Leaves room for a straight edge. */
const MIN_GAP = 40;

/** Returns the distance from `box` to `other` in the direction of `normal`; it is negative when `other` starts earlier. */
function getGap(box: Box, other: Box, {x, y}: Point): number {
  const extent = x === 0 ? box.height + other.height : box.width + other.width;
  return x * (other.x - box.x) + y * (other.y - box.y) - extent / 2;
}

function isFacing(box: Box, other: Box, {x, y}: Point): boolean {
  return [1, -1].every(
    sign => getGap(box, other, {x: sign * y, y: sign * x}) < 0,
  );
}

/**
 * Makes room for a node that grows from `before` to `after`. Where it comes too close to another,
 * every node on that side moves by the same distance, which keeps rows and columns aligned.
 */
export function displaceNeighbors(
  nodes: readonly NodeGeometry[],
  before: Box,
  after: Box,
): FieldChanges {
  const movedNodes = new Map<string, NodeGeometry>();
  for (const normal of Object.values(SIDE_NORMALS)) {
    const shortfalls = nodes
      .filter(
        node =>
          getGap(before, node, normal) >= 0 && isFacing(before, node, normal),
      )
      .map(
        node =>
          Math.min(getGap(before, node, normal), MIN_GAP) -
          getGap(after, node, normal),
      );
    const distance =
      Math.ceil(Math.max(0, ...shortfalls) / GRID_SIZE) * GRID_SIZE;
    for (const node of distance > 0 ? nodes : []) {
      if (getGap(before, {...node, width: 0, height: 0}, normal) > 0) {
        const position = translatePoint(
          movedNodes.get(node.id) ?? node,
          normal,
          distance,
        );
        movedNodes.set(node.id, {...node, ...position});
      }
    }
  }
  return combineChanges([...movedNodes.values()].map(writeNode));
}

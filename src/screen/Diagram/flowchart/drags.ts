import {
  computeMovedGeometry,
  type FlowchartGeometry,
} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import {snapPoint} from '@inkleaf/diagram/flowchart/placement';
import {getPort, type NodeGeometry} from '@inkleaf/diagram/flowchart/shapes';
import {
  findBoxAt,
  getBounds,
  intersectsBox,
  translatePoint,
  type Box,
  type Point,
} from '@inkleaf/diagram/geometry';
import {HIT_TOLERANCE} from '../canvas/CanvasGestures';
import type {FlowchartActions} from './FlowchartActions';
import {findHandleAt, type Handle} from './handles';

/** What is drawn over the chart during a drag. The note changes only on the drop. */
export interface DragPreview {
  /** Keeps its identity throughout the drag. */
  movedNodeIds?: ReadonlySet<string>;
  movedGeometry?: FlowchartGeometry;
  guides?: Point[][];
  arrow?: Point[];
  outlinedBoxes: readonly Box[];
}

interface FlowchartDrag {
  getPreview(point: Point): DragPreview;
  commitDrop(point: Point): void;
}

/** In points on screen. */
const SNAP_TOLERANCE = 10;
const NEW_NODE_SNAP_TOLERANCE = 30;

function startMove(
  actions: FlowchartActions,
  node: NodeGeometry,
  startPoint: Point,
): FlowchartDrag {
  const {geometry, selectedIds, viewport} = actions;
  const movedNodeIds = selectedIds.has(node.id)
    ? selectedIds
    : new Set([node.id]);
  const otherNodes = geometry.nodes.filter(({id}) => !movedNodeIds.has(id));
  const grabOffset = translatePoint(node, startPoint, -1);
  const snapCenter = (point: Point) =>
    snapPoint(
      translatePoint(point, grabOffset),
      otherNodes,
      SNAP_TOLERANCE / viewport.getScale(),
    );
  return {
    getPreview(point) {
      const {point: center, alignedPoints} = snapCenter(point);
      const movedGeometry = computeMovedGeometry(
        geometry,
        movedNodeIds,
        translatePoint(center, node, -1),
      );
      return {
        movedNodeIds,
        movedGeometry,
        guides: alignedPoints.map(alignedPoint => [alignedPoint, center]),
        outlinedBoxes: movedGeometry.nodes,
      };
    },
    commitDrop(point) {
      actions.moveNodes(
        movedNodeIds,
        translatePoint(snapCenter(point).point, node, -1),
      );
      actions.selectElements([...movedNodeIds], 'canvas');
    },
  };
}

function startConnection(
  actions: FlowchartActions,
  {anchorNode, anchorSide, draggedEnd, edgeId}: Handle,
): FlowchartDrag {
  const {nodes} = actions.geometry;
  const scale = actions.viewport.getScale();
  const port = getPort(anchorNode, anchorSide);
  const findTarget = (point: Point) =>
    findBoxAt(nodes, point, HIT_TOLERANCE / scale);
  return {
    getPreview(point) {
      const target = findTarget(point);
      return {
        arrow: draggedEnd === 'to' ? [port, point] : [point, port],
        outlinedBoxes: target ? [target] : [],
      };
    },
    commitDrop(point) {
      const target = findTarget(point);
      if (target) {
        actions.connectNodes({
          id: edgeId,
          from: anchorNode.id,
          to: anchorNode.id,
          [draggedEnd]: target.id,
        });
      } else if (edgeId === undefined) {
        actions.addNode(
          'process',
          snapPoint(point, nodes, NEW_NODE_SNAP_TOLERANCE / scale).point,
          anchorNode.id,
        );
      }
    },
  };
}

function startAreaSelection(
  {geometry, selectElements}: FlowchartActions,
  startPoint: Point,
): FlowchartDrag {
  const findNodes = (area: Box) =>
    geometry.nodes.filter(node => intersectsBox(node, area));
  return {
    getPreview(point) {
      const area = getBounds([startPoint, point]);
      return {outlinedBoxes: [area, ...findNodes(area)]};
    },
    commitDrop: point =>
      selectElements(
        findNodes(getBounds([startPoint, point])).map(node => node.id),
        'canvas',
      ),
  };
}

export function startFlowchartDrag(
  actions: FlowchartActions,
  point: Point,
  isSelectingArea: boolean,
): FlowchartDrag | undefined {
  const handle = findHandleAt(actions, point);
  if (handle) {
    return startConnection(actions, handle);
  }
  const node = findBoxAt(actions.geometry.nodes, point, 0);
  if (node) {
    return startMove(actions, node, point);
  }
  return isSelectingArea ? startAreaSelection(actions, point) : undefined;
}

import {
  getPort,
  SIDE_NORMALS,
  SIDES,
  type NodeGeometry,
  type Side,
} from '@inkleaf/diagram/flowchart/shapes';
import {
  findMinimum,
  getBoxDistance,
  getDistance,
  translatePoint,
  type Point,
} from '@inkleaf/diagram/geometry';
import {sizes} from '../../../utils/metrics';
import type {FlowchartActions} from './FlowchartActions';

/** A point from which the end of an edge is dragged. */
export interface Handle extends Point {
  /** The node at the end that stays, and its port's side. */
  anchorNode: NodeGeometry;
  anchorSide: Side;
  draggedEnd: 'from' | 'to';
  /** Absent on a node's handles, which add an edge. */
  edgeId?: string;
}

export const HANDLE_RADIUS = 10;
const TARGET_RADIUS = sizes.touchTarget / 2;

export function getHandles(
  {geometry, selectedNode, selectedEdge}: FlowchartActions,
  scale: number,
): Handle[] {
  if (selectedNode) {
    const coversLabel = (handle: Handle) =>
      geometry.edges.some(
        ({labelBox}) =>
          labelBox.width > 0 &&
          getBoxDistance(labelBox, handle) < HANDLE_RADIUS / scale,
      );
    return SIDES.map((side): Handle => ({
      ...translatePoint(
        getPort(selectedNode, side),
        SIDE_NORMALS[side],
        TARGET_RADIUS / scale,
      ),
      anchorNode: selectedNode,
      anchorSide: side,
      draggedEnd: 'to',
    })).filter(handle => !coversLabel(handle));
  }
  const source = geometry.nodes.find(({id}) => id === selectedEdge?.from);
  const target = geometry.nodes.find(({id}) => id === selectedEdge?.to);
  if (!selectedEdge || !source || !target) {
    return [];
  }
  const {
    id: edgeId,
    route: {fromSide, toSide},
  } = selectedEdge;
  return [
    {
      ...getPort(source, fromSide),
      anchorNode: target,
      anchorSide: toSide,
      draggedEnd: 'from',
      edgeId,
    },
    {
      ...getPort(target, toSide),
      anchorNode: source,
      anchorSide: fromSide,
      draggedEnd: 'to',
      edgeId,
    },
  ];
}

export function findHandleAt(
  actions: FlowchartActions,
  point: Point,
): Handle | undefined {
  const scale = actions.viewport.getScale();
  return findMinimum(
    getHandles(actions, scale),
    handle => getDistance(handle, point),
    TARGET_RADIUS / scale,
  );
}

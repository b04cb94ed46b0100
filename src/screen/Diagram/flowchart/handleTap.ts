import {findEdgeAt} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import {
  findAdjacentPosition,
  snapPoint,
} from '@inkleaf/diagram/flowchart/placement';
import {findBoxAt, type Point} from '@inkleaf/diagram/geometry';
import {HIT_TOLERANCE, type TapDetails} from '../canvas/CanvasGestures';
import type {FlowchartActions} from './FlowchartActions';
import {findHandleAt} from './handles';

/** Selects the tapped element, and edits its label when it is already selected. */
export function handleTap(
  actions: FlowchartActions,
  point: Point,
  {isDoubleTap, isShiftHeld}: TapDetails,
): void {
  const {
    geometry: {nodes, edges},
    viewport,
  } = actions;
  const tolerance = HIT_TOLERANCE / viewport.getScale();
  const tappedNode = findBoxAt(nodes, point, 0);
  const handle = tappedNode ? undefined : findHandleAt(actions, point);
  const element =
    tappedNode ??
    findEdgeAt(edges, point, tolerance) ??
    findBoxAt(nodes, point, tolerance);
  if (tappedNode && isShiftHeld) {
    actions.toggleNodeSelection(tappedNode.id);
  } else if (handle && handle.edgeId === undefined) {
    actions.addNode(
      'process',
      findAdjacentPosition(nodes, handle.anchorNode, handle.anchorSide),
      handle.anchorNode.id,
    );
  } else if (element) {
    actions.selectElements(
      [element.id],
      element === actions.selectedElement ? 'selectedLabel' : 'canvas',
    );
  } else if (isDoubleTap) {
    viewport.stopAutoFit();
    actions.addNode('process', snapPoint(point, nodes, tolerance).point);
  } else {
    actions.selectElements([], 'canvas');
  }
}

import {
  findMinimum,
  getBounds,
  getBoxDistance,
  getDistance,
  getSegments,
  translatePoint,
  type Box,
  type Point,
} from '../geometry';
import {layOutText, type TextLayout} from '../textLayout';
import {EdgeRouter, type Route} from './EdgeRouter';
import type {Flowchart, FlowEdge} from './flowchart';
import {measureNode, type NodeGeometry} from './shapes';

export interface EdgeGeometry extends FlowEdge {
  route: Route;
  text: TextLayout;
  /** Its size is 0 when the edge has no label. */
  labelBox: Box;
}

interface MeasuredFlowchart extends Flowchart {
  nodes: readonly NodeGeometry[];
}

export interface FlowchartGeometry extends MeasuredFlowchart {
  edges: readonly EdgeGeometry[];
}

const EDGE_TEXT_STYLE = {fontSize: 12, maxWidth: 120};

function measureEdgeLabel(label: string) {
  const text = layOutText(label, EDGE_TEXT_STYLE);
  const size =
    text.width > 0
      ? {width: text.width + 12, height: text.height + 4}
      : {width: 0, height: 0};
  return {text, size};
}

function routeEdge(
  router: EdgeRouter,
  edge: FlowEdge,
  source: NodeGeometry,
  target: NodeGeometry,
): EdgeGeometry {
  const {text, size} = measureEdgeLabel(edge.label);
  const route = router.findRoute(source, target, size);
  router.reserveRoute(edge, route);
  // The first and last segments may be shared with other edges.
  const segments = getSegments(route.points);
  const {x, y} =
    findMinimum(
      segments.length > 2 ? segments.slice(1, -1) : segments,
      ({width, height}) => -(width + height),
    ) ?? getBounds(route.points);
  return {...edge, route, text, labelBox: {x, y, ...size}};
}

/** Routes forward edges first and short ones before long ones, so that they get the direct routes. */
function routeEdges(
  router: EdgeRouter,
  {nodes, edges, direction}: MeasuredFlowchart,
): EdgeGeometry[] {
  const axis = direction === 'down' ? 'y' : 'x';
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  return edges
    .flatMap(edge => {
      const source = nodesById.get(edge.from);
      const target = nodesById.get(edge.to);
      if (!source || !target) {
        return [];
      }
      const isBackward = source === target || target[axis] < source[axis];
      return {
        edge,
        source,
        target,
        isBackward,
        length: getDistance(source, target),
      };
    })
    .sort(
      (left, right) =>
        Number(left.isBackward) - Number(right.isBackward) ||
        left.length - right.length,
    )
    .map(({edge, source, target}) => routeEdge(router, edge, source, target));
}

export function computeGeometry(chart: Flowchart): FlowchartGeometry {
  const nodes = chart.nodes.map(measureNode);
  const router = new EdgeRouter(nodes, chart.direction);
  return {...chart, nodes, edges: routeEdges(router, {...chart, nodes})};
}

function isIncident(
  {from, to}: FlowEdge,
  nodeIds: ReadonlySet<string>,
): boolean {
  return nodeIds.has(from) || nodeIds.has(to);
}

/** Returns the chart without `nodeIds` and their edges. */
export function omitNodes(
  {direction, nodes, edges}: FlowchartGeometry,
  nodeIds: ReadonlySet<string>,
): FlowchartGeometry {
  return {
    direction,
    nodes: nodes.filter(node => !nodeIds.has(node.id)),
    edges: edges.filter(edge => !isIncident(edge, nodeIds)),
  };
}

/** Returns only what moving `nodeIds` by `offset` changes: those nodes and their edges. */
export function computeMovedGeometry(
  geometry: FlowchartGeometry,
  nodeIds: ReadonlySet<string>,
  offset: Point,
): FlowchartGeometry {
  const {direction} = geometry;
  const nodes = geometry.nodes.map(node =>
    nodeIds.has(node.id) ? {...node, ...translatePoint(node, offset)} : node,
  );
  const router = new EdgeRouter(nodes, direction);
  for (const edge of omitNodes(geometry, nodeIds).edges) {
    router.reserveRoute(edge, edge.route);
  }
  const edges = geometry.edges.filter(edge => isIncident(edge, nodeIds));
  return {
    direction,
    nodes: nodes.filter(node => nodeIds.has(node.id)),
    edges: routeEdges(router, {direction, nodes, edges}),
  };
}

/** Returns the nearest edge whose line or label is within `tolerance` of `point`. */
export function findEdgeAt(
  edges: readonly EdgeGeometry[],
  point: Point,
  tolerance: number,
): EdgeGeometry | undefined {
  return findMinimum(
    edges,
    ({route, labelBox}) =>
      Math.min(
        ...[labelBox, ...getSegments(route.points)].map(box =>
          getBoxDistance(box, point),
        ),
      ),
    tolerance,
  );
}

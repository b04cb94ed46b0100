// dagre is pinned to version 1: version 3 calls `structuredClone`, which Hermes lacks.
import dagre from '@dagrejs/dagre';
import {combineChanges, type FieldChanges} from '../fields';
import {writeNode} from './edits';
import type {FlowDirection, FlowEdge} from './flowchart';
import type {EdgeGeometry, FlowchartGeometry} from './flowchartGeometry';
import type {NodeGeometry} from './shapes';

/** dagre adds a node for each rank that an edge spans, so above this only a spanning forest is laid out. */
const MAX_FULL_LAYOUT_EDGE_COUNT = 100;

/** Nodes without incoming edges come first: dagre breaks cycles by a search in insertion order. */
function sortNodes({
  nodes,
  edges,
  direction,
}: FlowchartGeometry): NodeGeometry[] {
  const targetIds = new Set(edges.map(edge => edge.to));
  const [flowAxis, crossAxis] =
    direction === 'down' ? (['y', 'x'] as const) : (['x', 'y'] as const);
  return [...nodes].sort(
    (left, right) =>
      Number(targetIds.has(left.id)) - Number(targetIds.has(right.id)) ||
      left[flowAxis] - right[flowAxis] ||
      left[crossAxis] - right[crossAxis],
  );
}

/** Returns the edges of a breadth-first search from each unvisited node in turn. */
function getSpanningForest<Edge extends FlowEdge>(
  nodes: readonly NodeGeometry[],
  edges: readonly Edge[],
): Edge[] {
  const edgesBySource = new Map(nodes.map(node => [node.id, [] as Edge[]]));
  edges.forEach(edge => edgesBySource.get(edge.from)?.push(edge));
  const visitedIds = new Set<string>();
  const forestEdges: Edge[] = [];
  for (const {id} of nodes) {
    const queue = visitedIds.has(id) ? [] : [id];
    visitedIds.add(id);
    for (const sourceId of queue) {
      for (const edge of edgesBySource.get(sourceId) ?? []) {
        if (!visitedIds.has(edge.to)) {
          visitedIds.add(edge.to);
          queue.push(edge.to);
          forestEdges.push(edge);
        }
      }
    }
  }
  return forestEdges;
}

/** graphlib keys plain objects by id; the prefix keeps insertion order and avoids `__proto__`. */
function getGraphKey(nodeId: string): string {
  return `node:${nodeId}`;
}

/** Returns the changes that arrange the chart in layers along `direction`. */
export function arrangeNodes(
  geometry: FlowchartGeometry,
  direction: FlowDirection,
): FieldChanges {
  const nodes = sortNodes(geometry);
  const edges: readonly EdgeGeometry[] =
    geometry.edges.length > MAX_FULL_LAYOUT_EDGE_COUNT
      ? getSpanningForest(nodes, geometry.edges)
      : geometry.edges;
  const graph = new dagre.graphlib.Graph().setGraph({
    rankdir: direction === 'down' ? 'TB' : 'LR',
    // The default averages four alignments, which puts a bend in most edges of a chart with a loop.
    align: 'UL',
    nodesep: 56,
    ranksep: 56,
  });
  for (const {id, width, height} of nodes) {
    graph.setNode(getGraphKey(id), {width, height});
  }
  for (const {from, to, labelBox} of edges.filter(
    edge => edge.from !== edge.to,
  )) {
    graph.setEdge(getGraphKey(from), getGraphKey(to), {
      width: labelBox.width,
      height: labelBox.height,
      labelpos: 'c',
    });
  }
  dagre.layout(graph);
  return combineChanges([
    {direction: direction === 'down' ? null : direction},
    ...nodes.map(node => {
      const {x, y} = graph.node(getGraphKey(node.id));
      return writeNode({...node, x, y});
    }),
  ]);
}

import RBush from 'rbush';
import {
  getBounds,
  getExtent,
  getSegments,
  padBox,
  translatePoint,
  type Extent,
  type Point,
  type Size,
} from '../geometry';
import type {FlowDirection, FlowEdge} from './flowchart';
import {getRouteCandidates, type RouteCandidate} from './routeCandidates';
import {SIDES, type NodeGeometry, type Side} from './shapes';

export interface Route {
  /** An orthogonal polyline from the source's border to the target's. */
  points: Point[];
  fromSide: Side;
  toSide: Side;
  /** The area of the bypass segment and its label, which later bypasses avoid. */
  bypassExtent?: Extent;
}

type Connection = Pick<FlowEdge, 'from' | 'to'>;

const BYPASS_MARGIN = 16;
const MAX_BYPASS_SHIFT_COUNT = 6;
const CROSSING_PENALTY = 2000;
const SHARED_PORT_PENALTY = 600;
/** Keeps a route that starts at a parallelogram's inset port from counting as a crossing. */
const OBSTACLE_INSET = 9;

const SIDE_PAIRS = SIDES.flatMap(fromSide =>
  SIDES.map(toSide => ({fromSide, toSide})),
);

function getLength(points: readonly Point[]): number {
  return points.reduce((length, {x, y}, index) => {
    const next = points[index + 1];
    return next ? length + Math.abs(next.x - x) + Math.abs(next.y - y) : length;
  }, 0);
}

/** Returns how far `extent` must move along `normal` to leave `obstacle`. */
function getOverlap(extent: Extent, obstacle: Extent, normal: Point): number {
  if (normal.x !== 0) {
    return normal.x > 0
      ? obstacle.maxX - extent.minX
      : extent.maxX - obstacle.minX;
  }
  return normal.y > 0
    ? obstacle.maxY - extent.minY
    : extent.maxY - obstacle.minY;
}

/** Routes edges one at a time: each takes the cheapest candidate, given the nodes and earlier routes. */
export class EdgeRouter {
  private readonly nodeIndex = new RBush<Extent>();
  private readonly bypassIndex = new RBush<Extent>();
  private readonly connectionsByPort = new Map<string, Connection[]>();

  constructor(
    nodes: readonly NodeGeometry[],
    private readonly direction: FlowDirection,
  ) {
    this.nodeIndex.load(
      nodes.map(node =>
        getExtent([
          padBox(node, node.shape === 'inputOutput' ? -OBSTACLE_INSET : -1),
        ]),
      ),
    );
  }

  reserveRoute(
    connection: Connection,
    {fromSide, toSide, bypassExtent}: Route,
  ): void {
    for (const portKey of [
      `${fromSide}:${connection.from}`,
      `${toSide}:${connection.to}`,
    ]) {
      const connections = this.connectionsByPort.get(portKey) ?? [];
      connections.push(connection);
      this.connectionsByPort.set(portKey, connections);
    }
    if (bypassExtent) {
      this.bypassIndex.insert(bypassExtent);
    }
  }

  findRoute(
    source: NodeGeometry,
    target: NodeGeometry,
    labelSize: Size,
  ): Route {
    let bestRoute: Route = {points: [], fromSide: 'bottom', toSide: 'top'};
    let bestCost = Infinity;
    for (const {candidate, minCost, fromSide, toSide} of this.rankCandidates(
      source,
      target,
    )) {
      if (minCost >= bestCost) {
        break;
      }
      const {points, bypassExtent} = this.shiftBypass(candidate, labelSize);
      const crossingCount = getSegments(points).filter(segment =>
        this.nodeIndex.collides(getExtent([segment])),
      ).length;
      const cost =
        minCost +
        getLength(points) -
        getLength(candidate.points) +
        crossingCount * CROSSING_PENALTY;
      if (cost < bestCost) {
        bestRoute = {points, fromSide, toSide, bypassExtent};
        bestCost = cost;
      }
    }
    return bestRoute;
  }

  /** Sorts the candidates by their cost without obstacles, a lower bound of the real cost. */
  private rankCandidates(source: NodeGeometry, target: NodeGeometry) {
    // Edges may fork from a port or join at one, unless they are parallel or a decision's outcomes.
    const canFork = ({from, to}: Connection) =>
      from === source.id &&
      to !== target.id &&
      to !== from &&
      source.shape !== 'decision';
    const canJoin = ({from, to}: Connection) =>
      to === target.id && from !== source.id && to !== from;
    const blockedFromSides = this.getBlockedSides(source.id, canFork);
    const blockedToSides = this.getBlockedSides(target.id, canJoin);
    return SIDE_PAIRS.flatMap(({fromSide, toSide}) => {
      const sharedPortCount =
        Number(blockedFromSides.includes(fromSide)) +
        Number(blockedToSides.includes(toSide));
      return getRouteCandidates(
        {node: source, side: fromSide},
        {node: target, side: toSide},
        this.direction,
      ).map(candidate => ({
        candidate,
        fromSide,
        toSide,
        minCost:
          getLength([source, ...candidate.points, target]) +
          candidate.penalty +
          sharedPortCount * SHARED_PORT_PENALTY,
      }));
    }).sort((left, right) => left.minCost - right.minCost);
  }

  private getBlockedSides(
    nodeId: string,
    canShare: (connection: Connection) => boolean,
  ): Side[] {
    return SIDES.filter(side =>
      this.connectionsByPort
        .get(`${side}:${nodeId}`)
        ?.some(connection => !canShare(connection)),
    );
  }

  private shiftBypass(
    {points, bypass}: RouteCandidate,
    labelSize: Size,
  ): Pick<Route, 'points' | 'bypassExtent'> {
    if (!bypass) {
      return {points};
    }
    const {index, normal} = bypass;
    const bypassPoints = points.slice(index, index + 2);
    const area = getBounds([
      ...bypassPoints,
      {...getBounds(bypassPoints), ...labelSize},
    ]);
    const getShiftedExtent = (shift: number, margin: number) =>
      getExtent([
        padBox({...area, ...translatePoint(area, normal, shift)}, margin),
      ]);

    let shift = 0;
    for (
      let shiftCount = 0;
      shiftCount < MAX_BYPASS_SHIFT_COUNT;
      shiftCount++
    ) {
      const extent = getShiftedExtent(shift, BYPASS_MARGIN);
      const obstacles = this.nodeIndex
        .search(extent)
        .concat(this.bypassIndex.search(extent));
      if (obstacles.length === 0) {
        break;
      }
      shift +=
        1 +
        Math.max(
          ...obstacles.map(obstacle => getOverlap(extent, obstacle, normal)),
        );
    }
    return {
      points: points.map(point =>
        bypassPoints.includes(point)
          ? translatePoint(point, normal, shift)
          : point,
      ),
      bypassExtent: getShiftedExtent(shift, 0),
    };
  }
}

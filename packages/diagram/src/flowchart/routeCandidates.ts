import {translatePoint, type Point} from '../geometry';
import type {FlowDirection} from './flowchart';
import {getPort, SIDE_NORMALS, type ShapeBox, type Side} from './shapes';

/** An orthogonal route between two ports, before obstacles are considered. */
export interface RouteCandidate {
  points: Point[];
  /** Added to the route's length; ranks the forms by legibility. */
  penalty: number;
  /** The segment from `points[index]`, which may be shifted along `normal` to clear obstacles. */
  bypass?: {index: number; normal: Point};
}

export interface Endpoint {
  node: ShapeBox;
  side: Side;
}

/** The length of the segment that leaves a port before a bypass turns. */
const STUB_LENGTH = 24;
const MIN_SEGMENT_LENGTH = 12;
const PENALTIES = {
  crossFlow: 15,
  decisionElbow: 10,
  step: 30,
  elbow: 50,
  sameSide: 90,
  detour: 200,
};

function getAxis(side: Side): 'x' | 'y' {
  return side === 'left' || side === 'right' ? 'x' : 'y';
}

/** Returns how far `point` lies in front of the endpoint's port. */
function getClearance({node, side}: Endpoint, point: Point): number {
  const axis = getAxis(side);
  return (point[axis] - getPort(node, side)[axis]) * SIDE_NORMALS[side][axis];
}

function getStubEnd({node, side}: Endpoint): Point {
  return translatePoint(getPort(node, side), SIDE_NORMALS[side], STUB_LENGTH);
}

/** Returns the segment that passes both nodes on `side`, from the level of `start` to that of `end`. */
function createBypass(
  nodes: ShapeBox[],
  side: Side,
  start: Point,
  end: Point,
): Point[] {
  const axis = getAxis(side);
  const sign = SIDE_NORMALS[side][axis];
  const coordinate =
    sign *
    Math.max(...nodes.map(node => sign * getStubEnd({node, side})[axis]));
  return [start, end].map(point => ({...point, [axis]: coordinate}));
}

function getSameSideBends(source: Endpoint, target: Endpoint): RouteCandidate {
  const {side} = source;
  return {
    points: createBypass(
      [source.node, target.node],
      side,
      getStubEnd(source),
      getStubEnd(target),
    ),
    penalty: PENALTIES.sameSide,
    bypass: {index: 1, normal: SIDE_NORMALS[side]},
  };
}

function getOppositeSideBends(
  source: Endpoint,
  target: Endpoint,
): RouteCandidate[] {
  const axis = getAxis(source.side);
  const start = getStubEnd(source);
  const end = getStubEnd(target);
  const bypassSides: Side[] =
    axis === 'y' ? ['right', 'left'] : ['bottom', 'top'];
  const detours = bypassSides.map(side => ({
    points: [
      start,
      ...createBypass([source.node, target.node], side, start, end),
      end,
    ],
    penalty: PENALTIES.detour,
    bypass: {index: 2, normal: SIDE_NORMALS[side]},
  }));
  if (
    getClearance(source, getPort(target.node, target.side)) < MIN_SEGMENT_LENGTH
  ) {
    return detours;
  }
  const isAligned = axis === 'y' ? start.x === end.x : start.y === end.y;
  const middle = (start[axis] + end[axis]) / 2;
  return [
    isAligned
      ? {points: [], penalty: 0}
      : {
          points: [start, end].map(point => ({...point, [axis]: middle})),
          penalty: PENALTIES.step,
        },
    ...detours,
  ];
}

function getElbowBends(source: Endpoint, target: Endpoint): RouteCandidate[] {
  const axis = getAxis(source.side);
  const corner = {
    ...getPort(source.node, source.side),
    [axis]: target.node[axis],
  };
  const penalty =
    source.node.shape === 'decision'
      ? PENALTIES.decisionElbow
      : PENALTIES.elbow;
  return [source, target].every(
    endpoint => getClearance(endpoint, corner) >= MIN_SEGMENT_LENGTH,
  )
    ? [{points: [corner], penalty}]
    : [];
}

function getLoopBends(source: Endpoint, target: Endpoint): RouteCandidate {
  const axis = getAxis(source.side);
  const start = getStubEnd(source);
  const end = getStubEnd(target);
  return {points: [start, {...end, [axis]: start[axis]}, end], penalty: 0};
}

/** Returns candidates whose `points` lack the two ports. */
function getBends(source: Endpoint, target: Endpoint): RouteCandidate[] {
  const isPerpendicular = getAxis(source.side) !== getAxis(target.side);
  if (source.node === target.node) {
    return isPerpendicular ? [getLoopBends(source, target)] : [];
  }
  if (isPerpendicular) {
    return getElbowBends(source, target);
  }
  return source.side === target.side
    ? [getSameSideBends(source, target)]
    : getOppositeSideBends(source, target);
}

export function getRouteCandidates(
  source: Endpoint,
  target: Endpoint,
  direction: FlowDirection,
): RouteCandidate[] {
  const entersAlongFlow =
    getAxis(target.side) === (direction === 'down' ? 'y' : 'x');
  return getBends(source, target).map(({points, penalty, bypass}) => ({
    points: [
      getPort(source.node, source.side),
      ...points,
      getPort(target.node, target.side),
    ],
    penalty: penalty + (entersAlongFlow ? 0 : PENALTIES.crossFlow),
    bypass,
  }));
}

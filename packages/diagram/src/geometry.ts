export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre. */
export interface Box extends Point, Size {}

export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function translatePoint(point: Point, vector: Point, factor = 1): Point {
  return {x: point.x + vector.x * factor, y: point.y + vector.y * factor};
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns 0 for a point inside `box`. */
export function getBoxDistance(box: Box, point: Point): number {
  return Math.hypot(
    Math.max(Math.abs(point.x - box.x) - box.width / 2, 0),
    Math.max(Math.abs(point.y - box.y) - box.height / 2, 0),
  );
}

export function padBox({x, y, width, height}: Box, padding: number): Box {
  return {x, y, width: width + 2 * padding, height: height + 2 * padding};
}

export function intersectsBox(left: Box, right: Box): boolean {
  return (
    2 * Math.abs(left.x - right.x) < left.width + right.width &&
    2 * Math.abs(left.y - right.y) < left.height + right.height
  );
}

export function getExtent(items: readonly (Point & Partial<Size>)[]): Extent {
  const {x: firstX = 0, y: firstY = 0} = items[0] ?? {};
  const extent = {minX: firstX, minY: firstY, maxX: firstX, maxY: firstY};
  for (const {x, y, width = 0, height = 0} of items) {
    extent.minX = Math.min(extent.minX, x - width / 2);
    extent.minY = Math.min(extent.minY, y - height / 2);
    extent.maxX = Math.max(extent.maxX, x + width / 2);
    extent.maxY = Math.max(extent.maxY, y + height / 2);
  }
  return extent;
}

/** Returns the smallest box around points and boxes. */
export function getBounds(items: readonly (Point & Partial<Size>)[]): Box {
  const {minX, minY, maxX, maxY} = getExtent(items);
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    width: maxX - minX,
    height: maxY - minY,
  };
}

/** Returns each segment of an orthogonal polyline as a box whose width or height is 0. */
export function getSegments(points: readonly Point[]): Box[] {
  return points
    .slice(1)
    .map((_point, index) => getBounds(points.slice(index, index + 2)));
}

/** Returns the first item with the least cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
  maxCost = Infinity,
): Item | undefined {
  let best: {item: Item; cost: number} | undefined;
  for (const item of items) {
    const cost = getCost(item);
    if (best ? cost < best.cost : cost <= maxCost) {
      best = {item, cost};
    }
  }
  return best?.item;
}

/** Returns the nearest box within `tolerance` of `point`; of overlapping boxes, the one drawn last. */
export function findBoxAt<Item extends Box>(
  boxes: readonly Item[],
  point: Point,
  tolerance: number,
): Item | undefined {
  return findMinimum(
    [...boxes].reverse(),
    box => getBoxDistance(box, point),
    tolerance,
  );
}

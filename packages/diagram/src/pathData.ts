import {
  getDistance,
  getExtent,
  translatePoint,
  type Box,
  type Point,
} from './geometry';

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint({x, y}: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the point at `distance` from `from` towards `to`, at most halfway. */
function getPointTowards(from: Point, to: Point, distance: number): Point {
  const fraction = Math.min(distance / getDistance(from, to), 0.5);
  return translatePoint(from, translatePoint(to, from, -1), fraction);
}

function formatCorner(
  previous: Point,
  corner: Point,
  next: Point,
  radius: number,
): string {
  const start = formatPoint(getPointTowards(corner, previous, radius));
  const end = formatPoint(getPointTowards(corner, next, radius));
  return `${start}Q${formatPoint(corner)} ${end}`;
}

export function formatPolyline(
  points: readonly Point[],
  radius: number,
): string {
  const vertices = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next
      ? formatCorner(previous, point, next, radius)
      : formatPoint(point);
  });
  return `M${vertices.join('L')}`;
}

export function formatPolygon(
  points: readonly Point[],
  radius: number,
): string {
  const vertices = points.map((point, index) =>
    formatCorner(
      points.at(index - 1) ?? point,
      point,
      points[(index + 1) % points.length] ?? point,
      radius,
    ),
  );
  return `M${vertices.join('L')}Z`;
}

export function formatRoundedBox(box: Box, maxRadius: number): string {
  const {minX, minY, maxX, maxY} = getExtent([box]);
  const radius = Math.min(maxRadius, box.width / 2, box.height / 2);
  const formatArc = (startX: number, startY: number, x: number, y: number) =>
    `${formatPoint({x: startX, y: startY})}A${radius} ${radius} 0 0 1 ${formatPoint({x, y})}`;
  const corners = [
    formatArc(minX, minY + radius, minX + radius, minY),
    formatArc(maxX - radius, minY, maxX, minY + radius),
    formatArc(maxX, maxY - radius, maxX - radius, maxY),
    formatArc(minX + radius, maxY, minX, maxY - radius),
  ];
  return `M${corners.join('L')}Z`;
}

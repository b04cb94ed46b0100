import {drawText, type Figure} from '../figure';
import {getBounds, padBox} from '../geometry';
import {getSwatch, type DiagramPalette} from '../palette';
import {formatPoint, formatRoundedBox} from '../pathData';
import {layOutText} from '../textLayout';
import type {TopicGeometry} from './layOutMindMap';
import {listTopics} from './mindMap';

const BADGE_TEXT_STYLE = {fontSize: 11, isBold: true, maxWidth: 60};
const BADGE_HEIGHT = 18;

function drawLink(child: TopicGeometry, palette: DiagramPalette): Figure[] {
  const {parent, sideSign, topic} = child;
  if (!parent) {
    return [];
  }
  const start = {x: parent.x + (sideSign * parent.width) / 2, y: parent.y};
  const end = {x: child.x - (sideSign * child.width) / 2, y: child.y};
  const bounds = getBounds([start, end]);
  const curvePoints = [{x: bounds.x, y: start.y}, {x: bounds.x, y: end.y}, end];
  const path = {
    d: `M${formatPoint(start)}C${curvePoints.map(formatPoint).join(' ')}`,
    fill: 'none',
    stroke: getSwatch(palette, topic.color).stroke,
    strokeWidth: topic.depth === 1 ? 2.4 : 1.4,
  };
  return [{id: `${topic.id}/link`, bounds, paths: [path], textLines: []}];
}

export function drawTopic(
  geometry: TopicGeometry,
  palette: DiagramPalette,
): Figure {
  const {id, depth, color} = geometry.topic;
  const {stroke, fill} = getSwatch(palette, color);
  const isRoot = depth === 0;
  return {
    id,
    bounds: padBox(geometry, 1),
    paths: [
      {
        d: formatRoundedBox(geometry, isRoot ? 25 : 12),
        fill: isRoot ? stroke : fill,
        ...(depth === 1 && {stroke, strokeWidth: 1.6}),
      },
    ],
    textLines: drawText(
      geometry.text,
      geometry,
      isRoot ? palette.surface : palette.text,
    ),
  };
}

/** Draws the number of topics that a collapsed topic hides. */
function drawBadge(
  {topic, sideSign, x, y, width}: TopicGeometry,
  palette: DiagramPalette,
): Figure[] {
  if (!topic.isCollapsed || topic.children.length === 0) {
    return [];
  }
  const text = layOutText(
    String(listTopics(topic).length - 1),
    BADGE_TEXT_STYLE,
  );
  const badgeWidth = Math.max(text.width + 8, BADGE_HEIGHT);
  const bounds = {
    x: x + sideSign * ((width + badgeWidth) / 2 + 4),
    y,
    width: badgeWidth,
    height: BADGE_HEIGHT,
  };
  const path = {
    d: formatRoundedBox(bounds, BADGE_HEIGHT),
    fill: getSwatch(palette, topic.color).stroke,
  };
  return [
    {
      id: `${topic.id}/badge`,
      bounds,
      paths: [path],
      textLines: drawText(text, bounds, palette.surface),
    },
  ];
}

export function drawMindMap(
  topics: readonly TopicGeometry[],
  palette: DiagramPalette,
): Figure[] {
  return [
    ...topics.flatMap(topic => drawLink(topic, palette)),
    ...topics.map(topic => drawTopic(topic, palette)),
    ...topics.flatMap(topic => drawBadge(topic, palette)),
  ];
}

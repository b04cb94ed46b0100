import {hierarchy, tree} from 'd3-hierarchy';
import {clampNumber, type Box} from '../geometry';
import {layOutText, type TextLayout} from '../textLayout';
import {getVisibleChildren, type MindMap, type Topic} from './mindMap';

export interface TopicGeometry extends Box {
  topic: Topic;
  text: TextLayout;
  /** 1 on the right of the root and -1 on its left. */
  sideSign: number;
  parent?: TopicGeometry;
}

const ROOT_STYLE = {
  fontSize: 17,
  isBold: true,
  maxWidth: 180,
  paddingX: 20,
  paddingY: 14,
};
const BRANCH_STYLE = {
  fontSize: 14,
  isBold: true,
  maxWidth: 170,
  paddingX: 14,
  paddingY: 9,
};
const SUBTOPIC_STYLE = {fontSize: 13, maxWidth: 190, paddingX: 11, paddingY: 6};
const MIN_TEXT_WIDTH = 24;
const COLUMN_GAP = 40;
const MAX_ROOT_GAP = 120;
const SIBLING_GAP = 10;
const BRANCH_GAP = 22;
/** A small map grows to the right only, which keeps it legible on a phone. */
const MAX_ONE_SIDED_TOPIC_COUNT = 20;

function measureTopic(
  topic: Topic,
  sideSign: number,
  parent?: TopicGeometry,
): TopicGeometry {
  const style = [ROOT_STYLE, BRANCH_STYLE][topic.depth] ?? SUBTOPIC_STYLE;
  const text = layOutText(
    topic.label || (parent ? '' : 'Central topic'),
    style,
  );
  const width = Math.max(text.width, MIN_TEXT_WIDTH) + 2 * style.paddingX;
  return {
    topic,
    text,
    sideSign,
    parent,
    x: 0,
    y: 0,
    width,
    height: text.height + 2 * style.paddingY,
  };
}

/** Each depth has its own column, so topics of different depths cannot overlap. */
function layOutSide(
  root: TopicGeometry,
  branches: Topic[],
  sideSign: number,
): TopicGeometry[] {
  const measuredTree = hierarchy(root, parent =>
    (parent === root ? branches : getVisibleChildren(parent.topic)).map(topic =>
      measureTopic(topic, sideSign, parent),
    ),
  );
  const layOutTree = tree<TopicGeometry>()
    .nodeSize([1, 1])
    .separation(
      (left, right) =>
        (left.data.height + right.data.height) / 2 +
        (left.parent === right.parent && left.depth > 1
          ? SIBLING_GAP
          : BRANCH_GAP),
    );
  // Breadth first, so a column is complete before the next one starts.
  const nodes = layOutTree(measuredTree).descendants().slice(1);
  // The links of a tall side need a wider gap to stay apart.
  const rootGap = clampNumber(
    Math.abs(nodes[0]?.x ?? 0) / 3,
    COLUMN_GAP,
    MAX_ROOT_GAP,
  );
  let column = {depth: 1, start: root.width / 2 + rootGap, end: 0};
  for (const {data, depth, x: breadth} of nodes) {
    if (depth > column.depth) {
      column = {...column, depth, start: column.end + COLUMN_GAP};
    }
    column.end = Math.max(column.end, column.start + data.width);
    data.x = sideSign * (column.start + data.width / 2);
    data.y = breadth;
  }
  return nodes.map(node => node.data);
}

/** Returns the visible topics, with the root at the origin. */
export function layOutMindMap({root, topicsById}: MindMap): TopicGeometry[] {
  const rootGeometry = measureTopic(root, 1);
  const branchCount = root.children.length;
  const rightCount =
    topicsById.size > MAX_ONE_SIDED_TOPIC_COUNT
      ? Math.ceil(branchCount / 2)
      : branchCount;
  return [
    rootGeometry,
    ...layOutSide(rootGeometry, root.children.slice(0, rightCount), 1),
    ...layOutSide(rootGeometry, root.children.slice(rightCount), -1),
  ];
}

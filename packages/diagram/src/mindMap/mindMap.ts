import {
  readElements,
  readNumber,
  type DiagramFields,
  type StoredElement,
} from '../fields';
import {COLOR_NAMES, type DiagramColor} from '../palette';

export interface Topic {
  id: string;
  label: string;
  /** Fractional, so an insertion leaves its siblings unchanged. */
  order: number;
  isCollapsed: boolean;
  /** Absent on the root. */
  parent?: Topic;
  /** True when the stored parent is missing or closes a cycle, and the root replaces it. */
  isReattached: boolean;
  children: Topic[];
  depth: number;
  /** The branch's colour; absent on the root. */
  color?: DiagramColor;
}

export interface MindMap {
  root: Topic;
  topicsById: ReadonlyMap<string, Topic>;
}

export const ROOT_ID = 'root';

export function createTopic({id, label, properties}: StoredElement): Topic {
  return {
    id,
    label,
    order: readNumber(properties.order),
    isCollapsed: properties.collapsed === true,
    isReattached: false,
    children: [],
    depth: 0,
  };
}

/** Attaches to `root` each topic without a parent, and one topic of each cycle. */
function reattachTopics(topics: readonly Topic[], root: Topic): void {
  const connectedTopics = new Set([root]);
  for (const start of topics) {
    const path = new Set<Topic>();
    for (let topic = start; !connectedTopics.has(topic); topic = topic.parent) {
      path.add(topic);
      if (!topic.parent || path.has(topic.parent)) {
        topic.parent = root;
        topic.isReattached = true;
      }
    }
    path.forEach(topic => connectedTopics.add(topic));
  }
}

export function getVisibleChildren(topic: Topic): Topic[] {
  return topic.isCollapsed ? [] : topic.children;
}

/** Returns `start` and its descendants in outline order. */
export function listTopics(
  start: Topic,
  getChildren = (topic: Topic) => topic.children,
): Topic[] {
  const topics: Topic[] = [];
  const stack = [start];
  for (let topic = stack.pop(); topic; topic = stack.pop()) {
    topics.push(topic);
    stack.push(...[...getChildren(topic)].reverse());
  }
  return topics;
}

/**
 * Reads any fields into one tree that holds every topic. Equal fields give an equal tree on every
 * replica. `toggledIds` are the topics that a reader has collapsed or expanded locally.
 */
export function readMindMap(
  fields: DiagramFields,
  toggledIds: readonly string[] = [],
): MindMap {
  const elements = readElements(fields, 'node');
  const rootElement = elements.find(({id}) => id === ROOT_ID) ??
    elements.find(({properties}) => !properties.parentId) ?? {
      id: ROOT_ID,
      label: '',
      properties: {},
    };
  const root = createTopic({...rootElement, properties: {}});
  const entries = elements
    .filter(element => element !== rootElement)
    .map(element => ({
      topic: createTopic(element),
      parentId: element.properties.parentId,
    }));
  const topics = entries.map(({topic}) => topic);
  const topicsById = new Map([root, ...topics].map(topic => [topic.id, topic]));

  for (const {topic, parentId} of entries) {
    topic.isCollapsed = topic.isCollapsed !== toggledIds.includes(topic.id);
    topic.parent =
      typeof parentId === 'string' ? topicsById.get(parentId) : undefined;
  }
  reattachTopics(topics, root);
  // The sort is stable, so siblings with equal orders stay sorted by id.
  for (const topic of topics.sort((left, right) => left.order - right.order)) {
    topic.parent?.children.push(topic);
  }
  for (const {children, depth, color} of listTopics(root)) {
    children.forEach((child, index) => {
      child.depth = depth + 1;
      child.color = color ?? COLOR_NAMES[index % COLOR_NAMES.length];
    });
  }
  return {root, topicsById};
}

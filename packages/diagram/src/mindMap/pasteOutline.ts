import {createShortId} from '@inkleaf/model/ids';
import {combineChanges} from '../fields';
import {
  getSiblingIndex,
  insertTopics,
  setTopicLabel,
  type TopicEdit,
} from './edits';
import {createTopic, type Topic} from './mindMap';

const LIST_MARKER = /^(?:[-*+•◦▪]|\d+[.)])\s+/;

/**
 * Makes the first line of `text` the label of `target`, and each further line a topic below the
 * nearest line with less indentation, or else beside `target`. Returns undefined for blank text.
 */
export function pasteOutline(
  target: Topic,
  text: string,
): TopicEdit | undefined {
  const entries = text
    .split('\n')
    .filter(line => line.trim() !== '')
    .map((line, lineIndex) => ({
      indentation: line.search(/\S/),
      label: line.trim().replace(LIST_MARKER, ''),
      topic:
        lineIndex === 0
          ? target
          : createTopic({id: createShortId(), label: '', properties: {}}),
    }));
  const childrenByParent = new Map<Topic, Topic[]>();
  let ancestors: typeof entries = [];
  for (const entry of entries) {
    ancestors = ancestors.filter(
      ({indentation}) => indentation < entry.indentation,
    );
    if (entry.topic !== target) {
      const parent = ancestors.at(-1)?.topic ?? target.parent ?? target;
      const children = childrenByParent.get(parent) ?? [];
      children.push(entry.topic);
      childrenByParent.set(parent, children);
    }
    ancestors.push(entry);
  }
  const lastEntry = entries.at(-1);
  return (
    lastEntry && {
      changes: combineChanges([
        ...entries.map(({topic, label}) => setTopicLabel(topic.id, label)),
        ...[...childrenByParent].map(([parent, children]) =>
          insertTopics(
            children,
            parent,
            parent === target.parent
              ? getSiblingIndex(target) + 1
              : parent.children.length,
          ),
        ),
      ]),
      selectedId: lastEntry.topic.id,
    }
  );
}

import {
  reparentTopic,
  setTopicLabel,
  storeReattachedTopics,
  TOPIC_COMMANDS,
  type TopicCommandName,
  type TopicEdit,
} from '@inkleaf/diagram/mindMap/edits';
import {
  getVisibleChildren,
  listTopics,
  readMindMap,
  type MindMap,
  type Topic,
} from '@inkleaf/diagram/mindMap/mindMap';
import {pasteOutline} from '@inkleaf/diagram/mindMap/pasteOutline';
import {useMemo, useState} from 'react';
import {useSelection, type FocusTarget} from '../canvas/useSelection';
import type {DiagramEditorProps} from '../DiagramEditorProps';

/** They read the current map from the store, so their identity survives edits and rows stay memoized. */
export interface TopicActions {
  selectTopic(topicId: string | undefined, focusTarget?: FocusTarget): void;
  /** Moves the selection by `step` rows of the outline. */
  selectAdjacentTopic(
    topicId: string,
    step: number,
    focusTarget: FocusTarget,
  ): void;
  setLabel(topicId: string, label: string): void;
  /** Returns false when the command does not apply to the topic. */
  runCommand(
    name: TopicCommandName,
    topicId: string,
    focusTarget?: FocusTarget,
  ): boolean;
  moveTopic(topicId: string, parentId: string): void;
  pasteOutline(topicId: string, text: string): void;
  closeEditor(): void;
}

type CreateEdit = (topic: Topic, mindMap: MindMap) => TopicEdit | undefined;

export function useMindMap({
  fields,
  store,
  isReadOnly,
  onClose,
}: DiagramEditorProps) {
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const localToggledIds = isReadOnly ? toggledIds : undefined;
  const mindMap = useMemo(
    () => readMindMap(fields, localToggledIds),
    [fields, localToggledIds],
  );
  const isNew = !isReadOnly && mindMap.root.label === '';
  const {
    selectedIds: [selectedId],
    selectElements,
    canvasRef,
    labelRef,
  } = useSelection(isNew ? [mindMap.root.id] : [], isNew ? 'label' : 'canvas');

  const actions = useMemo((): TopicActions => {
    const readCurrentMap = () =>
      readMindMap(store.getFields(), localToggledIds);

    function editTopic(
      topicId: string,
      createEdit: CreateEdit,
      focusTarget?: FocusTarget,
    ): boolean {
      const currentMap = readCurrentMap();
      const topic = currentMap.topicsById.get(topicId);
      const edit = topic && createEdit(topic, currentMap);
      if (
        edit &&
        store.applyEdit({...storeReattachedTopics(currentMap), ...edit.changes})
      ) {
        const isAdded = !currentMap.topicsById.has(edit.selectedId);
        selectElements([edit.selectedId], isAdded ? 'label' : focusTarget);
      }
      return edit !== undefined;
    }

    function toggleLocalCollapse(topicId: string): true {
      setToggledIds(ids =>
        ids.includes(topicId)
          ? ids.filter(id => id !== topicId)
          : [...ids, topicId],
      );
      return true;
    }

    return {
      selectTopic: (topicId, focusTarget) =>
        selectElements(topicId === undefined ? [] : [topicId], focusTarget),
      selectAdjacentTopic(topicId, step, focusTarget) {
        const topicIds = listTopics(
          readCurrentMap().root,
          getVisibleChildren,
        ).map(topic => topic.id);
        selectElements(
          [topicIds[topicIds.indexOf(topicId) + step] ?? topicId],
          focusTarget,
        );
      },
      setLabel: (topicId, label) =>
        store.applyEdit(setTopicLabel(topicId, label), `label:${topicId}`),
      runCommand: (name, topicId, focusTarget) =>
        isReadOnly
          ? name === 'toggleCollapsed' && toggleLocalCollapse(topicId)
          : editTopic(topicId, TOPIC_COMMANDS[name], focusTarget),
      moveTopic: (topicId, parentId) =>
        editTopic(topicId, (topic, {topicsById}) => {
          const parent = topicsById.get(parentId);
          return parent && reparentTopic(topic, parent);
        }),
      pasteOutline: (topicId, text) =>
        editTopic(topicId, topic => pasteOutline(topic, text)),
      closeEditor: onClose,
    };
  }, [store, isReadOnly, localToggledIds, selectElements, onClose]);

  const selectedTopic =
    selectedId === undefined ? undefined : mindMap.topicsById.get(selectedId);
  return {mindMap, selectedTopic, actions, canvasRef, labelRef};
}

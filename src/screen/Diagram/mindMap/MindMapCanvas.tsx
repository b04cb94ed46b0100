import {findBoxAt, translatePoint, type Point} from '@inkleaf/diagram/geometry';
import {drawMindMap, drawTopic} from '@inkleaf/diagram/mindMap/drawMindMap';
import {
  layOutMindMap,
  type TopicGeometry,
} from '@inkleaf/diagram/mindMap/layOutMindMap';
import {
  listTopics,
  type MindMap,
  type Topic,
} from '@inkleaf/diagram/mindMap/mindMap';
import {useMemo, useState, type RefObject} from 'react';
import type {View} from 'react-native';
import {G} from 'react-native-svg';
import {
  HIT_TOLERANCE,
  type Drag,
  type TapDetails,
} from '../canvas/CanvasGestures';
import {DiagramCanvas} from '../canvas/DiagramCanvas';
import {FigureLayer} from '../canvas/FigureLayer';
import {SelectionOutline} from '../canvas/SelectionOutline';
import {Viewport} from '../canvas/Viewport';
import {useDiagramPalette} from '../useDiagramPalette';
import {getMapBindings} from './mindMapKeys';
import type {TopicActions} from './useMindMap';

interface MindMapCanvasProps {
  mindMap: MindMap;
  selectedTopic: Topic | undefined;
  isReadOnly: boolean;
  actions: TopicActions;
  canvasRef: RefObject<View | null>;
}

interface DragPreview {
  dragged: TopicGeometry;
  target?: TopicGeometry;
}

export function MindMapCanvas({
  mindMap,
  selectedTopic,
  isReadOnly,
  actions,
  canvasRef,
}: MindMapCanvasProps) {
  const palette = useDiagramPalette();
  const [viewport] = useState(() => new Viewport());
  const [preview, setPreview] = useState<DragPreview>();
  const topics = useMemo(() => layOutMindMap(mindMap), [mindMap]);
  const figures = useMemo(
    () => drawMindMap(topics, palette),
    [topics, palette],
  );
  const selectedBox = topics.find(({topic}) => topic === selectedTopic);
  const outlinedBox = preview ? preview.target : selectedBox;

  const findTopicAt = (point: Point, candidates = topics) =>
    findBoxAt(candidates, point, HIT_TOLERANCE / viewport.getScale());

  function selectTopicAt(point: Point, {isDoubleTap}: TapDetails) {
    const topic = findTopicAt(point)?.topic;
    actions.selectTopic(topic?.id, topic && isDoubleTap ? 'label' : 'canvas');
    if (topic?.isCollapsed) {
      actions.runCommand('toggleCollapsed', topic.id, 'canvas');
    }
  }

  /** Only the selected topic drags, so that panning a dense map moves none by accident. */
  function startDrag(startPoint: Point): Drag | undefined {
    if (isReadOnly || !selectedBox || findTopicAt(startPoint) !== selectedBox) {
      return undefined;
    }
    const branch = new Set(listTopics(selectedBox.topic));
    const candidates = topics.filter(({topic}) => !branch.has(topic));
    const grabOffset = translatePoint(selectedBox, startPoint, -1);
    return {
      previewDrop: point =>
        setPreview({
          dragged: {...selectedBox, ...translatePoint(point, grabOffset)},
          target: findTopicAt(point, candidates),
        }),
      commitDrop(point) {
        const target = findTopicAt(point, candidates);
        if (target) {
          actions.moveTopic(selectedBox.topic.id, target.topic.id);
        }
      },
      clearPreview: () => setPreview(undefined),
    };
  }

  return (
    <DiagramCanvas
      label="Mind map canvas"
      selectionDescription={
        selectedTopic ? `Selected ${selectedTopic.label}` : ''
      }
      canvasRef={canvasRef}
      viewport={viewport}
      figures={figures}
      selectedBox={selectedBox}
      keyBindings={
        selectedTopic
          ? getMapBindings(actions, selectedTopic.id)
          : {
              Enter: () => actions.selectTopic(mindMap.root.id),
              Escape: actions.closeEditor,
            }
      }
      onTypeCharacter={() =>
        !isReadOnly && actions.selectTopic(selectedTopic?.id, 'label')
      }
      onTap={selectTopicAt}
      startDrag={startDrag}>
      <FigureLayer figures={figures} />
      {outlinedBox && (
        <SelectionOutline boxes={[outlinedBox]} viewport={viewport} />
      )}
      {preview && (
        <G opacity={0.7}>
          <FigureLayer figures={[drawTopic(preview.dragged, palette)]} />
        </G>
      )}
    </DiagramCanvas>
  );
}

import {drawFlowchart} from '@inkleaf/diagram/flowchart/drawFlowchart';
import {omitNodes} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import type {Point} from '@inkleaf/diagram/geometry';
import {useMemo, useState, type RefObject} from 'react';
import type {View} from 'react-native';
import type {Drag} from '../canvas/CanvasGestures';
import {DiagramCanvas} from '../canvas/DiagramCanvas';
import {FigureLayer} from '../canvas/FigureLayer';
import {useDiagramPalette} from '../useDiagramPalette';
import {startFlowchartDrag, type DragPreview} from './drags';
import type {FlowchartActions} from './FlowchartActions';
import {getFlowchartBindings} from './flowchartKeys';
import {DragOverlay, SelectionOverlay} from './FlowchartOverlays';
import {handleTap} from './handleTap';
import {getNodeName} from './shapeNames';

interface FlowchartCanvasProps {
  actions: FlowchartActions;
  canvasRef: RefObject<View | null>;
  isReadOnly: boolean;
  /** Dragging the background selects instead of panning. */
  isSelectingArea: boolean;
  /** The element whose label a field draws. */
  editedElementId: string | undefined;
  onClose(): void;
}

function describeSelection({
  geometry,
  selectedNode,
  selectedEdge,
}: FlowchartActions): string {
  if (!selectedEdge) {
    return selectedNode ? `Selected ${getNodeName(selectedNode)}` : '';
  }
  const nodeNames = [selectedEdge.from, selectedEdge.to].flatMap(nodeId =>
    geometry.nodes.filter(({id}) => id === nodeId).map(getNodeName),
  );
  return `Selected arrow ${selectedEdge.label} from ${nodeNames.join(' to ')}`;
}

export function FlowchartCanvas({
  actions,
  canvasRef,
  isReadOnly,
  isSelectingArea,
  editedElementId,
  onClose,
}: FlowchartCanvasProps) {
  const {geometry, viewport} = actions;
  const palette = useDiagramPalette();
  const [preview, setPreview] = useState<DragPreview>();
  const movedNodeIds = preview?.movedNodeIds;
  // Dragged nodes and their edges move to the overlay, so a drag's frames leave this layer untouched.
  const figures = useMemo(
    () =>
      drawFlowchart(
        movedNodeIds ? omitNodes(geometry, movedNodeIds) : geometry,
        palette,
        editedElementId,
      ),
    [geometry, movedNodeIds, palette, editedElementId],
  );

  function startDrag(
    startPoint: Point,
    isShiftHeld: boolean,
  ): Drag | undefined {
    const drag = isReadOnly
      ? undefined
      : startFlowchartDrag(actions, startPoint, isSelectingArea || isShiftHeld);
    return (
      drag && {
        previewDrop: point => setPreview(drag.getPreview(point)),
        commitDrop: drag.commitDrop,
        clearPreview: () => setPreview(undefined),
      }
    );
  }

  return (
    <DiagramCanvas
      label="Flowchart canvas"
      selectionDescription={describeSelection(actions)}
      canvasRef={canvasRef}
      viewport={viewport}
      figures={figures}
      selectedBox={actions.selectedNode ?? actions.selectedEdge?.labelBox}
      keyBindings={{
        Escape: onClose,
        ...(!isReadOnly && getFlowchartBindings(actions)),
      }}
      onTypeCharacter={() =>
        actions.selectElements([...actions.selectedIds], 'label')
      }
      onTap={(point, details) =>
        isReadOnly
          ? actions.selectElements([], 'canvas')
          : handleTap(actions, point, details)
      }
      startDrag={startDrag}>
      <FigureLayer figures={figures} />
      {preview && <DragOverlay preview={preview} viewport={viewport} />}
      {!preview && !isReadOnly && <SelectionOverlay actions={actions} />}
    </DiagramCanvas>
  );
}

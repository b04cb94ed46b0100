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
      ),
    [geometry, movedNodeIds, palette],
  );

  function startDrag(startPoint: Point): Drag | undefined {
    const drag = isReadOnly
      ? undefined
      : startFlowchartDrag(actions, startPoint, isSelectingArea);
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
      keyBindings={isReadOnly ? {} : getFlowchartBindings(actions)}
      onTap={(point, isDoubleTap) =>
        isReadOnly
          ? actions.selectElements([], 'canvas')
          : handleTap(actions, point, isDoubleTap)
      }
      startDrag={startDrag}>
      <FigureLayer figures={figures} />
      {preview && <DragOverlay preview={preview} viewport={viewport} />}
      {!preview && !isReadOnly && <SelectionOverlay actions={actions} />}
    </DiagramCanvas>
  );
}

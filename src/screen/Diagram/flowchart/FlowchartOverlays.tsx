import {
  BEND_RADIUS,
  drawArrow,
  drawFlowchart,
} from '@inkleaf/diagram/flowchart/drawFlowchart';
import {formatPolyline} from '@inkleaf/diagram/pathData';
import {useSyncExternalStore} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {FigureLayer} from '../canvas/FigureLayer';
import {SelectionOutline} from '../canvas/SelectionOutline';
import type {Viewport} from '../canvas/Viewport';
import {useDiagramPalette} from '../useDiagramPalette';
import type {DragPreview} from './drags';
import type {FlowchartActions} from './FlowchartActions';
import {getHandles, HANDLE_RADIUS} from './handles';

interface DragOverlayProps {
  preview: DragPreview;
  viewport: Viewport;
}

interface SelectionOverlayProps {
  actions: FlowchartActions;
}

export function DragOverlay({
  preview: {movedGeometry, guides = [], arrow = [], outlinedBoxes},
  viewport,
}: DragOverlayProps) {
  const palette = useDiagramPalette();
  const pixelSize = 1 / viewport.getScale();
  return (
    <>
      {guides.map((guide, index) => (
        <Path
          key={index}
          d={formatPolyline(guide, 0)}
          stroke={palette.accent}
          strokeWidth={pixelSize}
          strokeDasharray={[3 * pixelSize, 5 * pixelSize]}
        />
      ))}
      {movedGeometry && (
        <FigureLayer figures={drawFlowchart(movedGeometry, palette)} />
      )}
      <SelectionOutline boxes={outlinedBoxes} viewport={viewport} />
      {drawArrow(arrow, palette.accent).map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </>
  );
}

export function SelectionOverlay({actions}: SelectionOverlayProps) {
  const {viewport, selectedNodes, selectedEdge} = actions;
  const {accent, surface} = useDiagramPalette();
  const scale = useSyncExternalStore(viewport.subscribe, viewport.getScale);
  return (
    <>
      <SelectionOutline boxes={selectedNodes} viewport={viewport} />
      {selectedEdge && (
        <Path
          d={formatPolyline(selectedEdge.route.points, BEND_RADIUS)}
          fill="none"
          stroke={accent}
          strokeOpacity={0.25}
          strokeWidth={8 / scale}
        />
      )}
      {getHandles(actions, scale).map(({x, y}, index) => (
        <G key={index} transform={`translate(${x} ${y}) scale(${1 / scale})`}>
          <Circle
            r={selectedEdge ? 6 : HANDLE_RADIUS}
            fill={accent}
            stroke={surface}
            strokeWidth={2}
          />
          {!selectedEdge && (
            <Path
              d="M-4 0H4M0 -4V4"
              stroke={surface}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )}
        </G>
      ))}
    </>
  );
}

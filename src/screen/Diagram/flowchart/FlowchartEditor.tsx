import {readFlowchart} from '@inkleaf/diagram/flowchart/flowchart';
import {computeGeometry} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import {useMemo, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../utils/metrics';
import {formatCount} from '../../../utils/textFormats';
import {useSelection} from '../canvas/useSelection';
import {Viewport} from '../canvas/Viewport';
import type {DiagramEditorProps} from '../DiagramEditorProps';
import {SelectionBar} from '../SelectionBar';
import {FlowchartActions} from './FlowchartActions';
import {FlowchartCanvas} from './FlowchartCanvas';
import {FlowchartToolbar} from './FlowchartToolbar';
import {InlineLabelField} from './InlineLabelField';
import {SelectionTools} from './SelectionTools';

function getHint(
  {selectedNode, selectedNodes, selectedEdge, geometry}: FlowchartActions,
  isEditingLabel: boolean,
): string {
  if (selectedNode ?? selectedEdge) {
    if (isEditingLabel) {
      return 'Enter finishes. Shift+Enter starts a new line.';
    }
    return selectedEdge
      ? 'Type to label this arrow, or drag either end.'
      : 'Type to label it. Drag a + to connect, or press 1 to 4 for the next shape.';
  }
  if (selectedNodes.length > 0) {
    return `${formatCount(selectedNodes.length, 'shape')} selected`;
  }
  return geometry.nodes.length > 0
    ? 'Select a shape, then drag a + to connect it.'
    : 'Pick a shape to start.';
}

export default function FlowchartEditor({
  fields,
  store,
  isReadOnly,
  onClose,
}: DiagramEditorProps) {
  const {isWide, isDesktop} = useLayout();
  const [viewport] = useState(() => new Viewport());
  const [isSelectingArea, setIsSelectingArea] = useState(false);
  const {selectedIds, isEditingLabel, selectElements, canvasRef, labelRef} =
    useSelection([], 'canvas');
  const geometry = useMemo(
    () => computeGeometry(readFlowchart(fields)),
    [fields],
  );
  const actions = new FlowchartActions(
    store,
    viewport,
    geometry,
    new Set(selectedIds),
    selectElements,
  );
  const {selectedElement} = actions;
  // With an on-screen keyboard, the label is edited in the bar above it.
  const isLabelInline = isDesktop && Platform.OS === 'web';
  const editedElement =
    isLabelInline && isEditingLabel && !isReadOnly
      ? selectedElement
      : undefined;
  return (
    <>
      <View style={styles.canvasArea}>
        <FlowchartCanvas
          actions={actions}
          canvasRef={canvasRef}
          isReadOnly={isReadOnly}
          isSelectingArea={isSelectingArea}
          editedElementId={editedElement?.id}
          onClose={onClose}
        />
        {editedElement && (
          <InlineLabelField
            key={editedElement.id}
            element={editedElement}
            actions={actions}
            inputRef={labelRef}
          />
        )}
        {geometry.nodes.length === 0 && (
          <View style={styles.emptyState}>
            <EmptyState
              message="No shapes yet"
              action={
                isReadOnly
                  ? undefined
                  : {
                      label: 'Add the first shape',
                      icon: 'plus',
                      onPress: () => actions.addNextNode('terminator'),
                    }
              }
            />
          </View>
        )}
      </View>
      {!isReadOnly && (
        <View style={[styles.bars, isWide && styles.wideBars]}>
          <View style={isWide && styles.fill}>
            <SelectionBar
              element={isLabelInline ? undefined : selectedElement}
              hint={getHint(actions, isEditingLabel)}
              inputRef={labelRef}
              onChangeLabel={(elementId, label) =>
                actions.setLabel(elementId, label)
              }
              onFinishEditing={() => selectElements(selectedIds, 'canvas')}>
              {actions.hasSelection && <SelectionTools actions={actions} />}
            </SelectionBar>
          </View>
          <FlowchartToolbar
            actions={actions}
            isSelectingArea={isSelectingArea}
            onToggleAreaSelection={() => setIsSelectingArea(!isSelectingArea)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  canvasArea: {flex: 1, overflow: 'hidden'},
  emptyState: {position: 'absolute', top: '35%', alignSelf: 'center'},
  bars: {gap: spacing.sm},
  wideBars: {flexDirection: 'row', alignItems: 'center'},
});

import {readFlowchart} from '@inkleaf/diagram/flowchart/flowchart';
import {computeGeometry} from '@inkleaf/diagram/flowchart/flowchartGeometry';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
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
import {SelectionTools} from './SelectionTools';

export default function FlowchartEditor({
  fields,
  store,
  isReadOnly,
}: DiagramEditorProps) {
  const {isWide} = useLayout();
  const [viewport] = useState(() => new Viewport());
  const [isSelectingArea, setIsSelectingArea] = useState(false);
  const {selectedIds, selectElements, canvasRef, labelRef} = useSelection(
    [],
    'canvas',
  );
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
  return (
    <>
      <View style={styles.fill}>
        <FlowchartCanvas
          actions={actions}
          canvasRef={canvasRef}
          isReadOnly={isReadOnly}
          isSelectingArea={isSelectingArea}
        />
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
              element={actions.selectedNode ?? actions.selectedEdge}
              hint={
                actions.hasSelection
                  ? `${formatCount(actions.selectedNodes.length, 'shape')} selected`
                  : 'Select a shape, then drag a + to connect it.'
              }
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
  emptyState: {position: 'absolute', top: '35%', alignSelf: 'center'},
  bars: {gap: spacing.sm},
  wideBars: {flexDirection: 'row', alignItems: 'center'},
});

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../utils/metrics';
import type {DiagramEditorProps} from '../DiagramEditorProps';
import {SelectionBar} from '../SelectionBar';
import {MindMapCanvas} from './MindMapCanvas';
import {Outline} from './Outline';
import {TopicToolbar} from './TopicToolbar';
import {useMindMap} from './useMindMap';

const VIEW_OPTIONS = [
  {value: 'outline', label: 'Outline'},
  {value: 'map', label: 'Map'},
];

export default function MindMapEditor(props: DiagramEditorProps) {
  const {isReadOnly} = props;
  const {isWide} = useLayout();
  const [view, setView] = useState(isReadOnly ? 'map' : 'outline');
  const {mindMap, selectedTopic, actions, canvasRef, labelRef} =
    useMindMap(props);
  const paneProps = {selectedTopic, isReadOnly, actions};

  const outline = (
    <Outline {...paneProps} root={mindMap.root} labelRef={labelRef} />
  );
  const canvas = (
    <MindMapCanvas {...paneProps} mindMap={mindMap} canvasRef={canvasRef} />
  );
  const toolbar = !isReadOnly && (
    <TopicToolbar topic={selectedTopic ?? mindMap.root} actions={actions} />
  );

  if (isWide) {
    return (
      <View style={styles.panes}>
        <View style={styles.outlinePane}>
          {outline}
          {toolbar}
        </View>
        {canvas}
      </View>
    );
  }
  return (
    <>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'map' ? canvas : outline}
      {view === 'map' && !isReadOnly && (
        <SelectionBar
          element={selectedTopic}
          hint="Select a topic to rename it or drag it onto another."
          inputRef={labelRef}
          onChangeLabel={actions.setLabel}
          onFinishEditing={() =>
            actions.selectTopic(selectedTopic?.id, 'canvas')
          }
        />
      )}
      {toolbar}
    </>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.gutter},
  outlinePane: {width: sizes.listPane, gap: spacing.sm},
  viewSwitch: {alignSelf: 'center', marginVertical: -spacing.xs},
});

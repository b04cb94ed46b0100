import {isEmptyDiagram, type DiagramBlock} from '@inkleaf/diagram/fields';
import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {HeaderBar} from '../../components/layout/HeaderBar';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useLayout} from '../../hooks/useLayout';
import {useShortcut} from '../../hooks/useShortcut';
import {spacing} from '../../utils/metrics';
import {SyncStatusLabel} from '../Note/header/SyncStatusLabel';
import {useNote} from '../Note/NoteContext';
import type {DiagramStore} from './DiagramStore';
import {useSaveSvg} from './useSaveSvg';

interface DiagramHeaderProps {
  title: string;
  block: DiagramBlock | undefined;
  store: DiagramStore;
  onBack(): void;
}

function HistoryButtons({store}: Pick<DiagramHeaderProps, 'store'>) {
  const {subscribe, history, undoEdit, redoEdit} = store;
  const canUndo = useSyncExternalStore(subscribe, () => history.canUndo());
  const canRedo = useSyncExternalStore(subscribe, () => history.canRedo());
  useShortcut('Mod+z', undoEdit);
  useShortcut('Mod+Shift+z', redoEdit);
  useShortcut('Control+y', redoEdit);
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </>
  );
}

export function DiagramHeader({
  title,
  block,
  store,
  onBack,
}: DiagramHeaderProps) {
  const {isReadOnly} = useNote();
  const {isWide} = useLayout();
  const saveSvg = useSaveSvg();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <View style={[styles.heading, isWide && styles.wideHeading]}>
        <Text
          role="heading"
          variant="heading"
          color="onHeader"
          numberOfLines={1}
          style={styles.text}>
          {title}
        </Text>
        {isReadOnly ? (
          <Text
            variant="smallLabel"
            color="onHeaderSecondary"
            style={styles.text}>
            View only
          </Text>
        ) : (
          <SyncStatusLabel />
        )}
      </View>
      {block && !isReadOnly && <HistoryButtons store={store} />}
      {block && (
        <IconButton
          icon="tray-arrow-down"
          label="Save as SVG"
          disabled={isEmptyDiagram(block)}
          onPress={() => saveSvg(block).catch(showErrorToast)}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1},
  wideHeading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {paddingStart: spacing.sm},
});

import {
  getVisibleChildren,
  listTopics,
  type Topic,
} from '@inkleaf/diagram/mindMap/mindMap';
import {getSwatch} from '@inkleaf/diagram/palette';
import type {Ref} from 'react';
import {ScrollView, StyleSheet, View, type TextInput} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../utils/metrics';
import {useDiagramPalette} from '../useDiagramPalette';
import {OutlineRow} from './OutlineRow';
import type {TopicActions} from './useMindMap';

interface OutlineProps {
  root: Topic;
  selectedTopic: Topic | undefined;
  isReadOnly: boolean;
  actions: TopicActions;
  /** Receives the selected topic's field. */
  labelRef: Ref<TextInput>;
}

export function Outline({
  root,
  selectedTopic,
  isReadOnly,
  actions,
  labelRef,
}: OutlineProps) {
  const palette = useDiagramPalette();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View role="list" aria-label="Outline">
        {listTopics(root, getVisibleChildren).map(topic => (
          <OutlineRow
            key={topic.id}
            topicId={topic.id}
            label={topic.label}
            depth={topic.depth}
            color={getSwatch(palette, topic.color).stroke}
            hasChildren={topic.children.length > 0}
            isCollapsed={topic.isCollapsed}
            isSelected={topic === selectedTopic}
            isTabStop={topic === (selectedTopic ?? root)}
            isReadOnly={isReadOnly}
            actions={actions}
            inputRef={topic === selectedTopic ? labelRef : undefined}
          />
        ))}
      </View>
      {root.children.length === 0 && !isReadOnly && (
        <Text variant="small" color="textSecondary" style={styles.hint}>
          Name the central topic, then press Enter to add a branch. Or paste a
          list.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({hint: {padding: spacing.md}});

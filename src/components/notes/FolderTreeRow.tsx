import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../utils/metrics';
import {IconButton} from '../IconButton';
import {NavigationRow} from '../NavigationRow';
import {Text} from '../Text';
import type {PressHandler} from '../Touchable';
import type {FolderRow} from './folderRows';

interface FolderTreeRowProps {
  row: FolderRow;
  isSelected: boolean;
  noteCount?: number;
  trailing?: ReactNode;
  onPress(): void;
  onToggle(): void;
  onContextMenu?: PressHandler;
  ref?: Ref<View>;
}

const FULLY_INDENTED_LEVEL_COUNT = 3;

/** Deep levels are indented less, so that a name at level 10 still has room. */
function getIndent(level: number): number {
  return level * 4 + Math.min(level, FULLY_INDENTED_LEVEL_COUNT) * 9;
}

export function FolderTreeRow({
  row,
  isSelected,
  noteCount,
  trailing,
  onPress,
  onToggle,
  onContextMenu,
  ref,
}: FolderTreeRowProps) {
  const {folder, level, hasChildren, isExpanded} = row;
  const toggle = hasChildren ? (
    <IconButton
      icon={isExpanded ? 'chevron-down' : 'chevron-right'}
      label={`${isExpanded ? 'Collapse' : 'Expand'} ${folder.name}`}
      aria-expanded={isExpanded}
      size={20}
      color={isSelected ? 'primary' : 'text'}
      onPress={onToggle}
      style={styles.toggle}
    />
  ) : (
    <View style={styles.toggle} />
  );
  return (
    <View
      ref={ref}
      role="listitem"
      aria-level={level + 1}
      style={{marginStart: getIndent(level)}}>
      <NavigationRow
        label={folder.name}
        icon={isSelected ? 'folder-open-outline' : 'folder-outline'}
        isSelected={isSelected}
        leading={toggle}
        trailing={trailing}
        onPress={onPress}
        onContextMenu={onContextMenu}>
        {noteCount ? (
          <Text variant="caption" color="textSecondary">
            {noteCount}
          </Text>
        ) : null}
      </NavigationRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding, so that it takes little room from the name.
  toggle: {width: sizes.touchTarget, marginHorizontal: -spacing.xs, zIndex: 1},
});

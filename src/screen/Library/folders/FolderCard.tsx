import {canActOnSpace} from '@inkleaf/model/permissions';
import {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {useSpaceFolders} from '../../../components/notes/useSpaceFolders';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../utils/metrics';
import {selectIsFolderCardCollapsed, toggleFolderCard} from '../library.slice';
import {useLibraryParams} from '../libraryRoute';
import {FolderTree} from './FolderTree';
import {NewFolderButton} from './NewFolderButton';

interface FolderCardProps {
  /** Shows the whole tree, for a parent that scrolls it. */
  isInList?: boolean;
}

/** The folder tree above or beside the list, for widths without a permanent drawer. */
export function FolderCard({isInList}: FolderCardProps) {
  const dispatch = useDispatch();
  const {navigate} = useAppNavigation();
  const {spaceId, role} = useCurrentSpace();
  const folders = useSpaceFolders(spaceId);
  const isCollapsed = useSelector(selectIsFolderCardCollapsed);
  const selectedFolderId = useLibraryParams(({folderId}) => folderId);
  const {isLandscapePhone} = useLayout();
  const marginBottom = useBottomInset() + spacing.gutter;
  const scrollViewRef = useRef<ScrollView>(null);
  // Keeps one row above the selected one in view. Newly expanded rows are laid out a frame later.
  const revealRow = useCallback((rowIndex: number) => {
    requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(rowIndex - 1, 0) * sizes.touchTarget,
      }),
    );
  }, []);

  if (folders.length === 0 && !canActOnSpace(role, 'createFolder')) {
    return null;
  }
  return (
    <Card
      style={[
        styles.card,
        isLandscapePhone
          ? [styles.sideCard, {marginBottom}]
          : !isInList && styles.topCard,
      ]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}>
          Folders
        </Text>
        {folders.some(folder => folder.id === selectedFolderId) && (
          <Button
            variant="text"
            label="All notes"
            onPress={() => navigate('Library', {spaceId})}
          />
        )}
        <NewFolderButton />
        {folders.length > 0 && !isLandscapePhone && (
          <IconButton
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            label={isCollapsed ? 'Show folders' : 'Hide folders'}
            aria-expanded={!isCollapsed}
            onPress={() => dispatch(toggleFolderCard())}
          />
        )}
      </View>
      {folders.length > 0 &&
        (isLandscapePhone || !isCollapsed) &&
        (isInList ? (
          <FolderTree folders={folders} />
        ) : (
          <ScrollView ref={scrollViewRef} style={styles.tree}>
            <FolderTree folders={folders} onRevealRow={revealRow} />
          </ScrollView>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 6, paddingHorizontal: spacing.sm},
  topCard: {maxHeight: '36%'},
  sideCard: {width: '40%'},
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1, paddingStart: spacing.gutter},
  tree: {flexGrow: 0, marginBottom: spacing.xs},
});

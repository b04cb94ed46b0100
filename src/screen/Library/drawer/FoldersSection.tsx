import {StyleSheet, View} from 'react-native';
import {useSpaceFolders} from '../../../components/notes/useSpaceFolders';
import {SectionLabel} from '../../../components/SectionLabel';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useLayout} from '../../../hooks/useLayout';
import {FolderTree} from '../folders/FolderTree';
import {NewFolderButton} from '../folders/NewFolderButton';
import {SectionHint} from './SectionHint';

export function FoldersSection() {
  const {isDesktop} = useLayout();
  const folders = useSpaceFolders(useCurrentSpace().spaceId);
  return (
    isDesktop && (
      <>
        <View style={styles.titleRow}>
          <SectionLabel>Folders</SectionLabel>
          <NewFolderButton />
        </View>
        {folders.length > 0 ? (
          <FolderTree folders={folders} />
        ) : (
          <SectionHint>No folders yet</SectionHint>
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

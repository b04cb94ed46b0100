import type {NoteFormat} from '@inkleaf/model/blocks';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Chip} from '../../../components/Chip';
import {Breadcrumbs} from '../../../components/notes/Breadcrumbs';
import type {NoteLocation} from '../../../components/notes/noteLocation';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSpaceRole} from '../../../hooks/useSpaceRole';
import {sizes, spacing} from '../../../utils/metrics';
import {showLocation} from '../../Library/libraryRoute';
import {useNote, useNoteView} from '../NoteContext';
import {NOTE_PADDING} from '../NoteFrame';
import {useIsPreviewShown} from '../preview/useIsPreviewShown';
import {NoteTags} from './NoteTags';
import {TitleInput} from './TitleInput';

const FORMAT_OPTIONS = [
  {value: 'rich', label: 'Rich'},
  {value: 'markdown', label: 'Markdown'},
] as const;

// These rarely differ between one note and the next.
const MemoizedBreadcrumbs = memo(Breadcrumbs);
const FormatControl = memo(SegmentedControl<NoteFormat>);

/** The note's location, format, title and tags. */
export function NoteHeading() {
  const {note, session, editor, route, isReadOnly} = useNote();
  const navigation = useAppNavigation();
  const format = useNoteView('format');
  const isMember = useSpaceRole(note.spaceId) !== undefined;
  const isPreviewShown = useIsPreviewShown();

  const {spaceId, folderId} = note;
  const location = useMemo(() => ({spaceId, folderId}), [spaceId, folderId]);

  const openLocation = useLatestCallback(async (target: NoteLocation) => {
    await editor.flush();
    showLocation(navigation, target);
  });
  const setFormat = useLatestCallback(async (nextFormat: NoteFormat) => {
    await editor.flush();
    if (nextFormat !== session.getView().format) {
      session.submitOps([{type: 'setFormat', format: nextFormat}]);
    }
  });

  return (
    <View style={styles.heading}>
      <View style={[styles.row, styles.locationRow]}>
        {isMember ? (
          <MemoizedBreadcrumbs location={location} onSelect={openLocation} />
        ) : (
          <Text variant="caption" color="textSecondary">
            Shared with me
          </Text>
        )}
        <View>
          {isReadOnly ? (
            <Chip tone="neutral" icon="pencil-off-outline" label="Read-only" />
          ) : (
            <FormatControl
              label="Format"
              options={FORMAT_OPTIONS}
              value={format}
              onChange={setFormat}
            />
          )}
        </View>
      </View>
      <TitleInput key={editor.id} />
      <View style={styles.row}>
        <NoteTags key={editor.id} />
        {format === 'markdown' && (
          <View>
            <Chip
              tone={isPreviewShown ? 'primary' : 'neutral'}
              icon={isPreviewShown ? 'close' : 'eye-outline'}
              label="Preview"
              actionLabel={isPreviewShown ? 'Close preview' : 'Preview'}
              onPress={() =>
                route.setParams({preview: isPreviewShown ? 'off' : 'on'})
              }
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingStart: NOTE_PADDING, paddingEnd: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  locationRow: {minHeight: sizes.touchTarget},
});

import {useIsFocused} from '@react-navigation/native';
import {lazy, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {DeferredSuspense} from '../../components/DeferredSuspense';
import {EmptyState} from '../../components/EmptyState';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import type {ScreenProps} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLayout} from '../../hooks/useLayout';
import {sizes, spacing} from '../../utils/metrics';
import type {NoteParams, NoteRoute} from '../Note/noteRoute';
import {NoteThemeProvider} from '../Note/NoteThemeProvider';
import type {NotePaneHandle} from '../Note/useOptimisticRoute';
import {FolderCard} from './folders/FolderCard';
import {NoteListCard} from './list/NoteListCard';
import {useIsSplit} from './useIsSplit';
import {useLibraryScope} from './useLibraryScope';

const NotePane = lazy(() => import('../Note/NotePane'));

/** Below this window width, a note's side panel takes the room of the list. */
const FOUR_PANE_WIDTH = 1600;

const CLOSED_NOTE_PARAMS = {
  noteId: undefined,
  blockId: undefined,
  query: undefined,
  panel: undefined,
  itemId: undefined,
};

export function LibraryScreen(screenProps: ScreenProps<'Library'>) {
  const {
    navigation,
    route: {params},
  } = screenProps;
  const scope = useLibraryScope(screenProps);
  const {navigate} = useAppNavigation();
  const {isDesktop, isLandscapePhone, isShort} = useLayout();
  const isSplit = useIsSplit();
  const {width} = useWindowDimensions();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const noteId = params?.noteId;

  const closeNote = useCallback(
    () => navigation.setParams(CLOSED_NOTE_PARAMS),
    [navigation],
  );
  // Reads the params when called: a new identity would render every row again.
  const getPaneParams = useCallback(
    (noteParams: NoteParams) => ({
      ...navigation.getState().routes[0]?.params,
      ...CLOSED_NOTE_PARAMS,
      ...noteParams,
    }),
    [navigation],
  );
  const showNotePane = useCallback(
    (noteParams: NoteParams) => navigate('Library', getPaneParams(noteParams)),
    [getPaneParams, navigate],
  );
  const openNote = useCallback(
    (nextNoteId: string) =>
      isSplit
        ? showNotePane({noteId: nextNoteId})
        : navigate('Note', {noteId: nextNoteId}),
    [isSplit, navigate, showNotePane],
  );
  const paneRef = useRef<NotePaneHandle>(null);
  const handleRowPress = useCallback(
    (nextNoteId: string) =>
      paneRef.current
        ? paneRef.current.switchNote(getPaneParams({noteId: nextNoteId}))
        : openNote(nextNoteId),
    [getPaneParams, openNote],
  );
  const noteRoute = useMemo(
    (): NoteRoute | undefined =>
      noteId
        ? {
            params: {...params, noteId},
            isStandalone: false,
            setParams: navigation.setParams,
            openNote: showNotePane,
            closeNote,
          }
        : undefined,
    [closeNote, navigation, noteId, params, showNotePane],
  );

  // The open note moves to its own screen when the window becomes too narrow for two panes.
  useEffect(() => {
    if (noteId && !isSplit && isFocused) {
      closeNote();
      openNote(noteId);
    }
  }, [closeNote, isFocused, isSplit, noteId, openNote]);

  const isListHidden =
    isDesktop && Boolean(noteId && params?.panel) && width < FOUR_PANE_WIDTH;
  const hasFolders =
    !isDesktop && (scope.type === 'space' || scope.type === 'folder');
  const areFoldersInList = hasFolders && !isLandscapePhone && isShort;
  return (
    <ScreenLayout
      isScrollable={false}
      contentStyle={[
        styles.panes,
        {paddingBottom: isSplit ? bottomInset + spacing.gutter : 0},
      ]}>
      <View
        style={[
          styles.listPane,
          isSplit ? styles.sideListPane : styles.fill,
          isLandscapePhone && styles.panes,
          isListHidden && styles.hidden,
        ]}>
        {hasFolders && !areFoldersInList && <FolderCard />}
        <NoteListCard
          scope={scope}
          folders={areFoldersInList ? <FolderCard isInList /> : undefined}
          openNoteId={noteId}
          onPressRow={handleRowPress}
          onOpenNote={openNote}
          onCloseNote={closeNote}
        />
      </View>
      {isSplit &&
        (noteRoute ? (
          <DeferredSuspense fallback={<Card style={styles.fill} />}>
            <NoteThemeProvider noteId={noteRoute.params.noteId}>
              <NotePane ref={paneRef} route={noteRoute} />
            </NoteThemeProvider>
          </DeferredSuspense>
        ) : (
          <Card style={styles.fill}>
            <EmptyState message="Open a note to read or write it here." />
          </Card>
        ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: {flexDirection: 'row'},
  fill: {flex: 1},
  listPane: {gap: spacing.gutter},
  sideListPane: {width: '40%', maxWidth: sizes.listPane},
  hidden: {display: 'none'},
});

import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {DeferredSuspense} from '../../../components/DeferredSuspense';
import {ToastObstacle} from '../../../components/overlay/ToastObstacle';
import {createThemedStyles} from '../../../core/theme';
import {usePlatform} from '../../../hooks/usePlatform';
import {useLetterShortcut} from '../../Library/useLetterShortcut';
import {useNote} from '../NoteContext';
import {
  LazyMarkdownPreview,
  usePreviewPreload,
} from '../preview/LazyMarkdownPreview';
import {SharedEditorView} from './SharedEditorView';
import {useEditorSettings} from './useEditorSettings';
import {useNoteNavigation} from './useNoteNavigation';
import {useRemovalToast} from './useRemovalToast';

interface NoteBodyProps {
  isSourceShown: boolean;
  isPreviewShown: boolean;
}

export function NoteBody({isSourceShown, isPreviewShown}: NoteBodyProps) {
  const styles = useStyles();
  const {EditorView} = usePlatform();
  const {editor} = useNote();
  const [sharedView] = useState(() => new SharedEditorView(editor));
  const {attachView, dispatchEvent} = sharedView;
  useEffect(() => sharedView.setConnection(editor), [sharedView, editor]);
  useEditorSettings();
  useNoteNavigation();
  useRemovalToast();
  usePreviewPreload();
  useLetterShortcut('e', () => editor.runCommand({name: 'focus'}));
  return (
    <View style={styles.columns}>
      <ToastObstacle edge="bottom" />
      {/* A hidden editor stays mounted, to keep its selection and undo history. */}
      <View style={isSourceShown ? styles.column : styles.hidden}>
        <EditorView ref={attachView} onEvent={dispatchEvent} />
      </View>
      {isPreviewShown && (
        <View style={[styles.column, isSourceShown && styles.sidePreview]}>
          <DeferredSuspense>
            <LazyMarkdownPreview key={editor.id} />
          </DeferredSuspense>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  hidden: {display: 'none'},
  sidePreview: {borderStartWidth: 1, borderColor: colors.track},
}));

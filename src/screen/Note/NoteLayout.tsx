import {useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../utils/metrics';
import {NoteBody} from './editor/NoteBody';
import {ExtensionSlot} from './ExtensionSlot';
import {NoteBanners} from './header/NoteBanners';
import {NoteHeaderActions} from './header/NoteHeaderActions';
import {NoteHeading} from './header/NoteHeading';
import {SyncStatusLabel} from './header/SyncStatusLabel';
import {useNote} from './NoteContext';
import {NoteFrame} from './NoteFrame';
import {useIsPreviewShown} from './preview/useIsPreviewShown';
import {CodeLanguagePicker} from './toolbar/CodeLanguagePicker';
import {FindBar} from './toolbar/FindBar';
import {FormatBar} from './toolbar/FormatBar';
import {MainToolbar} from './toolbar/MainToolbar';
import {TableBar} from './toolbar/TableBar';

/** From this card width, the header has room for the toolbar and the preview fits beside the source. */
const WIDE_CARD_WIDTH = 600;
/** From this card width, the main toolbar has room for more tools. */
const FULL_TOOLBAR_CARD_WIDTH = 700;
/** Below this card height, as under an open keyboard, the heading yields its room to the body. */
const SHORT_CARD_HEIGHT = 460;

export function NoteLayout() {
  const {editor, isReadOnly} = useNote();
  const {isDesktop} = useLayout();
  const [isWide, setIsWide] = useState(isDesktop);
  const [isToolbarWide, setIsToolbarWide] = useState(isDesktop);
  const [isShort, setIsShort] = useState(false);
  const [isFormatBarOpen, setIsFormatBarOpen] = useState(false);
  const isBodyMaximized = useSyncExternalStore(
    editor.subscribe,
    () => isShort && editor.isFocused,
  );

  const isPreviewShown = useIsPreviewShown();
  const isSourceShown = isWide
    ? !(isPreviewShown && isReadOnly)
    : !isPreviewShown;
  const isEditing = isSourceShown && !isReadOnly;
  const isToolbarInHeader = isDesktop && isWide;
  const toolbar = isEditing && (
    <MainToolbar
      isWide={isToolbarWide}
      isFormatBarOpen={isFormatBarOpen}
      onToggleFormatBar={() => setIsFormatBarOpen(!isFormatBarOpen)}
    />
  );
  const formatBar = isEditing && isFormatBarOpen && (
    <FormatBar isWide={isToolbarWide} />
  );

  return (
    <NoteFrame
      toolbar={isToolbarInHeader && toolbar}
      status={<SyncStatusLabel />}
      actions={<NoteHeaderActions />}
      onBeforeClose={() => editor.flush()}
      onLayout={({nativeEvent: {layout}}) => {
        setIsWide(layout.width >= WIDE_CARD_WIDTH);
        setIsToolbarWide(layout.width >= FULL_TOOLBAR_CARD_WIDTH);
        setIsShort(layout.height < SHORT_CARD_HEIGHT);
      }}>
      {isToolbarInHeader && formatBar && (
        <View style={styles.topBars}>{formatBar}</View>
      )}
      <View style={isBodyMaximized && isEditing && styles.hidden}>
        <NoteHeading />
      </View>
      <NoteBanners />
      <FindBar key={editor.id} />
      <NoteBody isSourceShown={isSourceShown} isPreviewShown={isPreviewShown} />
      <ExtensionSlot name="Footer" />
      <View style={styles.bottomBars}>
        {isEditing && <TableBar />}
        {isEditing && <CodeLanguagePicker />}
        {!isToolbarInHeader && formatBar}
        {!isToolbarInHeader && toolbar}
      </View>
    </NoteFrame>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  topBars: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  bottomBars: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
});

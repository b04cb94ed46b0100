import type {NoteSummary} from '@inkleaf/model/entities';
import {isRightToLeft} from '@inkleaf/model/isRightToLeft';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {Text} from '../../components/Text';
import {sizes} from '../../utils/metrics';
import {NoteMenuButton} from './header/NoteMenuButton';
import {NOTE_PADDING, NoteFrame} from './NoteFrame';

interface NotePlaceholderProps extends PropsWithChildren {
  note: NoteSummary | undefined;
}

/** The frame of a note whose body is loading, locked or missing. */
export function NotePlaceholder({note, children}: NotePlaceholderProps) {
  return (
    <NoteFrame actions={note && <NoteMenuButton note={note} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {note && (
          <Text
            role="heading"
            variant="display"
            numberOfLines={3}
            align={isRightToLeft(note.title) ? 'right' : 'left'}
            style={styles.title}>
            {getNoteTitle(note)}
          </Text>
        )}
        {children}
      </ScrollView>
    </NoteFrame>
  );
}

const styles = StyleSheet.create({
  // The title keeps its position when the editor replaces the placeholder.
  content: {
    flexGrow: 1,
    paddingTop: sizes.touchTarget,
    paddingHorizontal: NOTE_PADDING,
    paddingBottom: NOTE_PADDING,
  },
  title: {maxWidth: sizes.content},
});

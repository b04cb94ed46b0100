import type {CaretBounds} from '@inkleaf/editor/protocol';
import type {SearchResult} from '@inkleaf/model/search/protocol';
import {useMemo, useState} from 'react';
import {Platform, View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useEntities} from '../../hooks/useEntities';
import {useLayout} from '../../hooks/useLayout';
import {radii, shadows, sizes, spacing} from '../../utils/metrics';
import {useEditorEvent, useNote} from '../Note/NoteContext';
import {SearchResultRow} from '../Search/SearchResultRow';
import {searchTitles} from '../Search/searchTitles';
import {useActiveIndex} from '../Search/useActiveIndex';
import {CaretPopup} from './CaretPopup';

function Suggestions({query}: {query: string}) {
  const styles = useStyles();
  const {note, editor} = useNote();
  const notes = useEntities('notes');
  // On a phone, the suggestions share the room above the keyboard with the text.
  const limit = useLayout().isDesktop ? 5 : 3;
  const results = useMemo(
    () =>
      searchTitles(
        notes.filter(({id}) => id !== note.id),
        query,
        limit,
      ),
    [limit, note.id, notes, query],
  );
  const {activeIndex, moveActiveIndex} = useActiveIndex(results.length, query);

  function insertLink({noteId, title}: SearchResult) {
    editor.runCommand({name: 'completeNoteLink', noteId, title: title.trim()});
  }

  useEditorEvent('noteLinkKey', ({key}) => {
    if (key !== 'Enter') {
      moveActiveIndex(key === 'ArrowDown' ? 1 : -1);
    } else if (results[activeIndex]) {
      insertLink(results[activeIndex]);
    } else {
      editor.runCommand({name: 'dismissNoteLink'});
    }
  });

  return (
    <View role="group" aria-label="Link to a note" style={styles.panel}>
      <Text
        aria-live="polite"
        variant="captionLabel"
        color="textSecondary"
        style={styles.caption}>
        {results.length > 0 ? 'Link to a note' : 'No note has this title'}
      </Text>
      {results.map((result, index) => (
        <SearchResultRow
          key={result.noteId}
          isCompact
          result={result}
          isActive={index === activeIndex}
          onPress={() => insertLink(result)}
        />
      ))}
    </View>
  );
}

/** Suggests notes while the cursor is after `[[`. */
export function NoteLinkPicker() {
  const {isReadOnly} = useNote();
  const {isDesktop} = useLayout();
  const [request, setRequest] = useState<{query: string; caret: CaretBounds}>();
  useEditorEvent('noteLinkQuery', event =>
    setRequest(event.query === null ? undefined : event),
  );
  if (!request || isReadOnly) {
    return null;
  }
  const suggestions = <Suggestions query={request.query} />;
  // Elsewhere they stay above the toolbar and the on-screen keyboard.
  return isDesktop && Platform.OS === 'web' ? (
    <CaretPopup caret={request.caret}>{suggestions}</CaretPopup>
  ) : (
    suggestions
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    maxWidth: sizes.form,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.header,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  caption: {paddingHorizontal: spacing.gutter, paddingVertical: 2},
}));

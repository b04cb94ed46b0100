import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {TagDialog} from '../../../components/notes/TagDialog';
import {createAddTagOps} from '../../../components/notes/tags';
import {spacing} from '../../../utils/metrics';
import {useNote, useNoteView} from '../NoteContext';

export function NoteTags() {
  const {note, session, isReadOnly} = useNote();
  const tags = useNoteView('tags');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.row}>
      {tags.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.tags}>
          {tags.map(tag =>
            isReadOnly ? (
              <Chip key={tag} label={tag} />
            ) : (
              <Chip
                key={tag}
                label={tag}
                trailingIcon="close"
                actionLabel={`Remove tag ${tag}`}
                onPress={() => session.submitOps([{type: 'removeTag', tag}])}
              />
            ),
          )}
        </ScrollView>
      )}
      {/* Outside the scroll view, so that many tags cannot hide it. */}
      {!isReadOnly && (
        <View>
          <Chip
            tone="neutral"
            icon="plus"
            label="Tag"
            actionLabel="Add tag"
            onPress={() => setIsDialogOpen(true)}
          />
        </View>
      )}
      {isDialogOpen && (
        <TagDialog
          spaceId={note.spaceId}
          excludedTags={tags}
          onSubmit={addedTags =>
            session.submitOps(createAddTagOps(tags, addedTags))
          }
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', gap: 6, paddingVertical: spacing.xs / 2},
  scrollView: {flexGrow: 0},
  tags: {alignItems: 'center', gap: 6},
});

import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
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
    <>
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
        {!isReadOnly && (
          <Chip
            tone="neutral"
            icon="plus"
            label="Tag"
            actionLabel="Add tag"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ScrollView>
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
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  tags: {alignItems: 'center', gap: 6, paddingVertical: spacing.xs / 2},
});

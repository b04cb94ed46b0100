import type {
  ConflictEntry,
  SavedConflictCopy,
} from '@inkleaf/model/historyProtocol';
import {useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Chip} from '../../components/Chip';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {formatDateTime} from '../../utils/dateFormats';
import {radii, spacing} from '../../utils/metrics';
import {formatCount} from '../../utils/textFormats';
import {useNote} from '../Note/NoteContext';
import {useSessionValue} from '../Note/useSessionValue';
import {ConflictComparison} from './ConflictComparison';
import {
  getCurrentText,
  insertCopy,
  isCopyInNote,
  restoreCopy,
  type LocatedCopy,
} from './conflictResolution';
import type {NoteHistory} from './historyQueries';
import {useRestore} from './useRestore';

interface ConflictCardProps {
  entry: ConflictEntry;
  history: NoteHistory;
}

function CopySection({
  copy,
  history,
}: {
  copy: LocatedCopy & SavedConflictCopy;
  history: NoteHistory;
}) {
  const styles = useStyles();
  const {session, isReadOnly} = useNote();
  const restoreNote = useRestore();
  const view = useSessionValue(session, 'view', () => session.getView());
  const author = history.getAuthor(copy.authorId);
  const currentText = getCurrentText(view, copy);
  const isResolved = isCopyInNote(view, copy);
  return (
    <>
      <View style={styles.header}>
        <Avatar user={author} />
        <View style={styles.lines}>
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(copy.createdAt)}
          </Text>
        </View>
        {isResolved && <Chip icon="check" label="In the note" />}
      </View>
      {isResolved ? (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {copy.text}
        </Text>
      ) : (
        <ConflictComparison copyText={copy.text} currentText={currentText} />
      )}
      {!isResolved && !isReadOnly && (
        <ButtonRow>
          {currentText !== undefined && (
            <Button
              variant="tinted"
              label="Keep both"
              onPress={() =>
                restoreNote('Both texts are in the note', content =>
                  insertCopy(content, copy),
                )
              }
            />
          )}
          <Button
            label="Restore"
            onPress={() =>
              restoreNote('Conflict copy restored', content =>
                restoreCopy(content, copy),
              )
            }
          />
        </ButtonRow>
      )}
    </>
  );
}

/** One burst of conflict copies. Only the newest copy shows at first. */
export function ConflictCard({
  entry: {copies, blockId, blockType},
  history,
}: ConflictCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View role="group" aria-label="Conflict copy" style={styles.card}>
      {(isExpanded ? copies : [copies[0]]).map((copy, index) => (
        <CopySection
          key={index}
          copy={{...copy, blockId, blockType}}
          history={history}
        />
      ))}
      {!isExpanded && copies.length > 1 && (
        <Button
          variant="text"
          label={`Show ${formatCount(copies.length - 1, 'earlier copy', 'earlier copies')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  lines: {flex: 1},
}));

import {convertBlocksToMarkdown} from '@inkleaf/model/conversion/blocksToMarkdown';
import {OpError} from '@inkleaf/model/merge/validation';
import {truncateText} from '@inkleaf/model/names';
import type {RecoveredEdit} from '@inkleaf/sync/types';
import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {showErrorToast, showToast} from '../../../components/overlay/toast';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../core/theme';
import {formatDateTime} from '../../../utils/dateFormats';
import {UserFacingError} from '../../../utils/errorMessages';
import {radii, spacing} from '../../../utils/metrics';
import {useActionContext} from '../actions/useActionContext';
import {RECOVERY_REASON_MESSAGES} from './recoveryReasons';

interface RecoveredEditCardProps {
  edit: RecoveredEdit;
}

/** Laying out megabytes of text would freeze the screen. */
const MAX_SHOWN_TEXT_LENGTH = 20_000;

export function RecoveredEditCard({edit}: RecoveredEditCardProps) {
  const styles = useStyles();
  const {client, platform, navigation} = useActionContext();
  const text = useMemo(
    () => convertBlocksToMarkdown(edit.blocks).trimEnd(),
    [edit.blocks],
  );
  const shownText = truncateText(text, MAX_SHOWN_TEXT_LENGTH);

  const saving = useMutation({
    async mutationFn() {
      const {title, format, blocks} = edit;
      const note = await client.createNote({
        spaceId: client.getUser().personalSpaceId,
        title,
        format,
        blocks,
      });
      await client.discardRecoveredEdit(edit.id);
      navigation.navigate('Note', {noteId: note.id});
    },
    onError: error =>
      showErrorToast(
        error instanceof OpError && error.code === 'limit_exceeded'
          ? new UserFacingError(
              'This text is too large for one note. Copy it, then paste it in parts.',
            )
          : error,
      ),
  });

  async function copyText() {
    await platform.clipboard.copyText(text);
    showToast({type: 'success', message: 'Text copied'});
  }

  async function discardEdit() {
    const isConfirmed = await confirmAction({
      title: 'Discard this text?',
      message: 'It isn’t saved anywhere else.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.discardRecoveredEdit(edit.id);
    }
  }

  return (
    <Card
      title={getNoteTitle(edit)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Discard"
          color="destructive"
          onPress={() => discardEdit().catch(showErrorToast)}
        />
      }>
      <Text variant="caption" color="textSecondary">
        {formatDateTime(edit.createdAt)} ·{' '}
        {RECOVERY_REASON_MESSAGES[edit.reason]}
      </Text>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.textBox}>
        <Text selectable style={styles.text}>
          {shownText}
        </Text>
      </ScrollView>
      {shownText !== text && (
        <Text variant="caption" color="textSecondary">
          This is only the start. Copy takes it all.
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Copy"
          onPress={() => copyText().catch(showErrorToast)}
        />
        <Button
          label="Save as new note"
          isPending={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  textBox: {
    maxHeight: 200,
    marginVertical: spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  text: {padding: spacing.md},
}));

import {convertBlocksToMarkdown} from '@inkleaf/model/conversion/blocksToMarkdown';
import {OpError} from '@inkleaf/model/merge/validation';
import type {RecoveredEdit} from '@inkleaf/sync/types';
import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {Button} from '../../../components/Button';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {showErrorToast} from '../../../components/overlay/toast';
import {formatDateTime} from '../../../utils/dateFormats';
import {UserFacingError} from '../../../utils/errorMessages';
import {useActionContext} from '../actions/useActionContext';
import {RECOVERY_REASON_MESSAGES} from './recoveryReasons';
import {saveRecoveredEdit} from './saveRecoveredEdit';
import {UnsentTextCard} from './UnsentTextCard';

interface RecoveredEditCardProps {
  edit: RecoveredEdit;
}

export function RecoveredEditCard({edit}: RecoveredEditCardProps) {
  const context = useActionContext();
  const text = useMemo(
    () => convertBlocksToMarkdown(edit.blocks).trimEnd(),
    [edit.blocks],
  );

  const saving = useMutation({
    async mutationFn() {
      const noteId = await saveRecoveredEdit(context, edit);
      context.navigation.navigate('Note', {noteId});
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

  return (
    <UnsentTextCard
      title={getNoteTitle(edit)}
      caption={`${formatDateTime(edit.createdAt)} · ${RECOVERY_REASON_MESSAGES[edit.reason]}`}
      text={text}
      onDiscard={() => context.client.discardRecoveredEdit(edit.id)}>
      <Button
        label="Save as new note"
        isPending={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </UnsentTextCard>
  );
}

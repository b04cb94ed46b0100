import type {Space} from '@inkleaf/model/entities';
import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {FormCard} from '../../components/FormCard';
import {confirmAction} from '../../components/overlay/confirmAction';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {deleteGroup} from '../../services/groups.api';
import {revokeGrant} from '../../services/sharing.api';
import {useAccessMutation} from '../Share/useAccessMutation';

interface LeaveGroupCardProps {
  group: Space;
  canDelete: boolean;
  isOnlyOwner: boolean;
}

export function LeaveGroupCard({
  group: {id, name},
  canDelete,
  isOnlyOwner,
}: LeaveGroupCardProps) {
  const {goBack} = useAppNavigation();
  const userId = useUser().id;
  const leaveMutation = useAccessMutation(revokeGrant);
  const deletion = useAccessMutation(deleteGroup);

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: 'Leave this group?',
      message: `The notes of “${name}” are removed from your devices. To come back you need a new invitation.`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveMutation.mutateAsync({target: {type: 'space', id}, userId});
      goBack();
      showToast({message: `You left ${name}`});
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this group?',
      message: `Everyone loses access to the notes and files of “${name}” at once. An owner can recover it for ${TRASH_RETENTION_DAYS} days; after that it is gone for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync(id);
      goBack();
      showToast({
        message: 'Group deleted. You can recover it in Settings › Groups.',
      });
    }
  }

  return (
    <FormCard
      title={canDelete ? 'Leave or delete' : 'Leave'}
      description={
        isOnlyOwner
          ? 'A group always has an owner. To leave, make someone else an owner first.'
          : 'The notes that you wrote stay in the group when you leave.'
      }>
      <ButtonRow>
        <Button
          variant={canDelete ? 'secondary' : 'destructive'}
          label="Leave group"
          disabled={isOnlyOwner}
          isPending={leaveMutation.isPending}
          onPress={() => confirmLeaving().catch(showErrorToast)}
        />
        {canDelete && (
          <Button
            variant="destructive"
            label="Delete group"
            isPending={deletion.isPending}
            onPress={() => confirmDeletion().catch(showErrorToast)}
          />
        )}
      </ButtonRow>
    </FormCard>
  );
}

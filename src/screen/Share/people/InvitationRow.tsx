import type {Invitation, InvitationTarget} from '@inkleaf/model/teamProtocol';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {showToast} from '../../../components/overlay/toast';
import {
  sendInvitation,
  withdrawInvitation,
} from '../../../services/sharing.api';
import {formatShortDate} from '../../../utils/dateFormats';
import {useAccessMutation} from '../useAccessMutation';
import {IconCircle} from './IconCircle';
import {ROLE_DETAILS} from './roles';

interface InvitationRowProps {
  invitation: Invitation;
  target: InvitationTarget;
}

export function InvitationRow({
  invitation: {id, email, role, createdAt},
  target,
}: InvitationRowProps) {
  const resending = useAccessMutation(sendInvitation);
  const withdrawal = useAccessMutation(withdrawInvitation);
  const actions: MenuAction[] = [
    {
      label: 'Send again',
      icon: 'email-fast-outline',
      async onPress() {
        await resending.mutateAsync({target, email, role});
        showToast({type: 'success', message: 'Invitation sent again'});
      },
    },
    {
      label: 'Withdraw',
      icon: 'email-remove-outline',
      isDestructive: true,
      onPress: () => withdrawal.mutateAsync(id),
    },
  ];
  return (
    <ListRow
      title={email}
      subtitle={`${ROLE_DETAILS[role].label} · Pending since ${formatShortDate(createdAt)}`}
      leading={<IconCircle icon="email-outline" />}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={`Pending invitation to ${email}`}
          size={20}
          disabled={resending.isPending || withdrawal.isPending}
          onPress={event => openActionMenu({title: email, actions}, event)}
        />
      }
    />
  );
}

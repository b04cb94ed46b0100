import type {Role} from '@inkleaf/model/entities';
import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {View, type GestureResponderEvent} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {createThemedStyles} from '../../../core/theme';
import {useUser} from '../../../hooks/useUser';
import {changeRole, revokeGrant} from '../../../services/sharing.api';
import {radii} from '../../../utils/metrics';
import {isolateDirection} from '../../../utils/textFormats';
import {useAccessMutation} from '../useAccessMutation';
import {getGrantableRoles, ROLE_DETAILS} from './roles';
import type {Person} from './usePeople';

interface PersonRowProps {
  person: Person;
  target: InvitationTarget;
  canManage: boolean;
}

function RoleMenuChip({person, target}: Omit<PersonRowProps, 'canManage'>) {
  const {id: userId, displayName} = person;
  const isSelf = useUser().id === userId;
  const roleChange = useAccessMutation(changeRole);
  const removal = useAccessMutation(revokeGrant);

  async function selectRole(role: Role) {
    const isConfirmed =
      !isSelf ||
      (await confirmAction({
        title: 'Stop being an owner?',
        message: 'Only another owner can make you an owner again.',
        confirmLabel: 'Change my role',
      }));
    if (isConfirmed) {
      await roleChange.mutateAsync({target, userId, role});
    }
  }

  async function removePerson() {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message:
        target.type === 'space'
          ? 'They lose access to the group’s notes at once. What they wrote stays.'
          : 'Their invitation to this note ends at once. What they wrote stays.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.mutateAsync({target, userId});
    }
  }

  function openMenu(event: GestureResponderEvent) {
    const actions = getGrantableRoles(target).map((role): MenuAction => ({
      ...ROLE_DETAILS[role],
      isSelected: role === person.role,
      onPress: () => role !== person.role && selectRole(role),
    }));
    if (!isSelf) {
      actions.push({
        label: 'Remove',
        icon: 'account-remove-outline',
        isDestructive: true,
        hasDividerAbove: true,
        onPress: removePerson,
      });
    }
    openActionMenu({title: displayName, actions}, event);
  }

  const {label} = ROLE_DETAILS[person.role];
  return (
    <Chip
      label={roleChange.isPending || removal.isPending ? 'Saving…' : label}
      actionLabel={`Role of ${displayName}: ${label}`}
      trailingIcon="chevron-down"
      onPress={openMenu}
    />
  );
}

export function PersonRow({person, target, canManage}: PersonRowProps) {
  const styles = useStyles();
  const isSelf = useUser().id === person.id;
  return (
    <ListRow
      title={
        isSelf
          ? `${isolateDirection(person.displayName)} (you)`
          : person.displayName
      }
      subtitle={person.email}
      leading={
        <View aria-hidden>
          <Avatar user={person} size={36} />
          {person.role === 'owner' && (
            <View style={styles.ownerBadge}>
              <Icon name="star" size={16} color="star" />
            </View>
          )}
        </View>
      }
      trailing={
        canManage ? (
          <RoleMenuChip person={person} target={target} />
        ) : (
          <Chip tone="neutral" label={ROLE_DETAILS[person.role].label} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  ownerBadge: {
    position: 'absolute',
    end: -5,
    bottom: -4,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));

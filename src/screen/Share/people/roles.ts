import type {Role} from '@inkleaf/model/entities';
import {
  ROLES,
  SHARE_ROLES,
  type InvitationTarget,
} from '@inkleaf/model/teamProtocol';
import type {IconName} from '../../../components/Icon';

export const ROLE_DETAILS: Record<
  Role,
  {label: string; description: string; icon: IconName}
> = {
  owner: {
    label: 'Owner',
    description: 'Owners edit notes and manage the group.',
    icon: 'star-outline',
  },
  editor: {
    label: 'Editor',
    description: 'Editors can read, edit and comment.',
    icon: 'pencil-outline',
  },
  reader: {
    label: 'Reader',
    description: 'Readers can read and comment.',
    icon: 'eye-outline',
  },
};

export function getGrantableRoles({type}: InvitationTarget): readonly Role[] {
  return type === 'space' ? ROLES : SHARE_ROLES;
}

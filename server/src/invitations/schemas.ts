import {ROLES} from '@inkleaf/model/teamProtocol';
import Type from 'typebox';
import {UuidSchema} from '../core/schemas';

export const RoleSchema = Type.Enum(ROLES);

export const UserParamsSchema = Type.Object({
  id: UuidSchema,
  userId: UuidSchema,
});

export const InvitationSchema = Type.Object({
  id: UuidSchema,
  email: Type.String(),
  role: RoleSchema,
  invitedBy: UuidSchema,
  createdAt: Type.String(),
});

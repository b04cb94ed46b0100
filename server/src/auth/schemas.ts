import {MAX_DEVICE_NAME_LENGTH} from '@inkleaf/model/accountProtocol';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@inkleaf/model/limits';
import Type from 'typebox';
import {NullableStringSchema} from '../core/schemas';

export const EmailSchema = Type.String({
  description: 'Case and surrounding spaces are ignored',
});
export const CodeSchema = Type.String({
  maxLength: 32,
  description: 'Six digits; separators are ignored',
});
export const PasswordSchema = Type.String({maxLength: MAX_PASSWORD_LENGTH});
export const NewPasswordSchema = Type.String({
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: MAX_PASSWORD_LENGTH,
});
export const DisplayNameSchema = Type.String({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
});
export const DeviceNameSchema = Type.String({
  maxLength: MAX_DEVICE_NAME_LENGTH,
});

export const UserSchema = Type.Object({
  id: Type.String(),
  email: Type.String(),
  emailConfirmed: Type.Boolean(),
  displayName: Type.String(),
  plan: Type.Enum(['free', 'premium']),
  storageUsedBytes: Type.Integer(),
  encPublicKey: NullableStringSchema,
  encPrivateKeyWrapped: NullableStringSchema,
  certificateSuspended: Type.Boolean(),
  inboxAddress: Type.String(),
  personalSpaceId: Type.String(),
});

export const AuthResponseSchema = Type.Object({
  token: Type.String(),
  user: UserSchema,
});

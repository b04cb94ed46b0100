export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_DEVICE_NAME_LENGTH = 100;

interface NewSessionRequest {
  email: string;
  /** Shown under signed-in devices. Defaults to the browser and system of the User-Agent. */
  deviceName?: string;
}

/** `POST /auth/signin` returns `AuthResponse`. */
export interface SignInRequest extends NewSessionRequest {
  password: string;
}

/** `POST /auth/signup` returns `AuthResponse` and mails a code that confirms the address. */
export interface SignUpRequest extends SignInRequest {
  displayName?: string;
}

/** `POST /auth/code/request` answers the same whether or not the address has an account. */
export interface RequestCodeRequest {
  email: string;
}

/**
 * `POST /auth/code/verify` confirms the address and returns `AuthResponse`. An address without an
 * account gets one. With the account's own bearer token, the response repeats that token.
 *
 * An unconfirmed account may have been registered by someone else. Without its token or its
 * `password`, the call revokes every credential and grant that the account had.
 */
export interface VerifyCodeRequest extends NewSessionRequest {
  code: string;
  password?: string;
  /** Answers 401 `password_required` instead of revoking, and leaves the code valid. */
  askForPassword?: boolean;
  /** Resets a forgotten password and signs out every other device. */
  newPassword?: string;
}

/** `GET /account` returns `User` with these fields. */
export interface AccountDetails {
  /** False for an account that has only signed in by code. */
  hasPassword: boolean;
}

/** `PATCH /account` returns `User`. */
export interface UpdateProfileRequest {
  displayName: string;
}

/** `DELETE /account`. `password` is required if the account has one. */
export interface PasswordConfirmation {
  password?: string;
}

/** `POST /account/email/request` mails a code to the new address. */
export interface RequestEmailChangeRequest extends PasswordConfirmation {
  email: string;
}

/** `POST /account/email/verify` returns `User`. */
export interface VerifyEmailChangeRequest {
  email: string;
  code: string;
}

/** `POST /account/password` signs out every other device. */
export interface ChangePasswordRequest extends PasswordConfirmation {
  newPassword: string;
}

/** A signed-in device. `DELETE /account/sessions/:id` signs it out. */
export interface DeviceSession {
  id: string;
  deviceName: string;
  createdAt: string;
  lastUsedAt: string;
  /** True for the session that made the request. */
  isCurrent: boolean;
}

/** `GET /account/sessions`, most recently used first. */
export interface SessionsResponse {
  sessions: DeviceSession[];
}

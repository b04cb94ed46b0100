import type {Membership, Profile} from '@inkleaf/model/entities';
import {UNKNOWN_USER_COLOR, USER_COLORS} from './colors';

export type UserColorGetter = (userId: string) => string;

/**
 * Assigns `USER_COLORS` in `joinedAt` order, so that a colour repeats only once all are in use and
 * a new member changes no other member's colour. Profiles without a membership follow.
 */
export function assignUserColors(
  memberships: readonly Membership[],
  profiles: readonly Profile[],
  personalSpaceId: string,
): UserColorGetter {
  const memberIds = memberships
    // Other members lack this membership, and should compute the same order.
    .filter(({spaceId}) => spaceId !== personalSpaceId)
    .map(({joinedAt, userId}) => [joinedAt, userId] as const)
    .sort()
    .map(([, userId]) => userId);
  const userIds = new Set([
    ...memberIds,
    ...profiles.map(({id}) => id).sort(),
    ...memberships.map(({userId}) => userId),
  ]);
  const colorsByUserId = new Map(
    [...userIds].map((id, index) => [
      id,
      USER_COLORS[index % USER_COLORS.length],
    ]),
  );
  return userId => colorsByUserId.get(userId) ?? UNKNOWN_USER_COLOR;
}

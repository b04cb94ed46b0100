import {expect, it} from 'vitest';
import {UNKNOWN_USER_COLOR, USER_COLORS} from './colors';
import {assignUserColors} from './userColors';

const memberships = ['mei', 'ana', 'omar', 'ana'].map((userId, index) => ({
  userId,
  joinedAt: `2027-01-0${index + 1}T00:00:00.000Z`,
}));

it('gives members and invitees distinct colours', () => {
  const getUserColor = assignUserColors(
    memberships,
    [{id: 'guest'}],
    'personal',
  );
  expect(['mei', 'ana', 'omar', 'guest', 'removed'].map(getUserColor)).toEqual([
    ...USER_COLORS.slice(0, 4),
    UNKNOWN_USER_COLOR,
  ]);
});

it('keeps the colours of members when another joins', () => {
  const newMembership = {userId: 'abe', joinedAt: '2027-02-01T00:00:00.000Z'};
  const getUserColor = assignUserColors(
    [newMembership, ...memberships],
    [],
    'personal',
  );
  expect(['mei', 'ana', 'omar', 'abe'].map(getUserColor)).toEqual(
    USER_COLORS.slice(0, 4),
  );
});

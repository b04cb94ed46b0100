import type {ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {isAnyOf} from '../utils/sqlConditions';
import {MEMBERSHIP_COLUMNS} from './memberships';
import {NOTE_SHARE_COLUMNS} from './noteShares';
import {assertNotSoleOwner, revokeUserGrants} from './revokeUserGrants';
import {createSpace} from './spaces';
import {noteSharesMigration, spacesMigration} from './tables';

export const spacesFeature: ServerFeature = {
  migrations: {
    '011_spaces': spacesMigration,
    '014_note_shares': noteSharesMigration,
  },
  registerFeature(_server, context) {
    context.hooks.addHandler(
      'userCreated',
      async (transaction, {userId, personalSpaceId}) => {
        await createSpace(context, transaction, {
          id: personalSpaceId,
          type: 'personal',
          name: 'Personal',
          ownerId: userId,
        });
      },
    );
    context.hooks.addHandler('credentialsRevoked', (transaction, {userId}) =>
      revokeUserGrants(context, transaction, userId),
    );
    context.hooks.addHandler('userDeleting', async (transaction, {userId}) => {
      await assertNotSoleOwner(transaction, userId);
      await revokeUserGrants(context, transaction, userId);
    });

    registerFeedCollection(
      context,
      'memberships',
      'space',
      (transaction, isInPage) =>
        transaction
          .selectFrom('memberships')
          .select(MEMBERSHIP_COLUMNS)
          .where(isInPage)
          .execute(),
    );
    // An invitee does not learn who else was invited.
    registerFeedCollection(
      context,
      'noteShares',
      'note',
      (transaction, isInPage, {userId, spaces}) =>
        transaction
          .selectFrom('noteShares')
          .select(NOTE_SHARE_COLUMNS)
          .where(isInPage)
          .where(builder =>
            builder('userId', '=', userId).or(isAnyOf('spaceId', spaces.ids)),
          )
          .execute(),
    );
  },
};

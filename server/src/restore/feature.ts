import Type from 'typebox';
import type {ServerFeature} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {
  EmptyResponseSchema,
  IdParamsSchema,
  NullableIdSchema,
  UuidSchema,
} from '../core/schemas';
import {replayFolderProperties, replayNoteProperties} from './replayProperties';
import {restoreMigration} from './tables';

const ChangedAtSchema = Type.String({
  format: 'date-time',
  description: 'The propertiesChangedAt of the copy. An older copy is ignored.',
});

const ReplayNoteSchema = Type.Object({
  spaceId: UuidSchema,
  folderId: NullableIdSchema,
  pinned: Type.Boolean(),
  isTemplate: Type.Boolean(),
  isTrashed: Type.Boolean(),
  changedAt: ChangedAtSchema,
});

const ReplayFolderSchema = Type.Object({
  parentId: NullableIdSchema,
  name: Type.String(),
  sort: Type.Integer({format: 'int32'}),
  changedAt: ChangedAtSchema,
});

/** Lets devices repeat the moves, renames and trashing that a restored backup lacks. */
export const restoreFeature: ServerFeature = {
  migrations: {'017_restore': restoreMigration},
  registerFeature(server, context) {
    const {db} = context;

    server.put(
      '/notes/:id/properties',
      {
        schema: {
          summary: 'Replay the location and state of a note after a restore',
          params: IdParamsSchema,
          body: ReplayNoteSchema,
          response: {200: EmptyResponseSchema},
        },
      },
      ({session: {userId}, params: {id}, body}) =>
        commitChange(db, transaction =>
          replayNoteProperties(context, transaction, {userId, id}, body),
        ),
    );

    server.put(
      '/folders/:id/properties',
      {
        schema: {
          summary: 'Replay the name and location of a folder after a restore',
          params: IdParamsSchema,
          body: ReplayFolderSchema,
          response: {200: EmptyResponseSchema},
        },
      },
      ({session: {userId}, params: {id}, body}) =>
        commitChange(db, transaction =>
          replayFolderProperties(transaction, {userId, id}, body),
        ),
    );
  },
};

import {MAX_IDS_PER_READ_REQUEST} from '@inkleaf/model/notificationProtocol';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {
  EmptyResponseSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {isAnyOf} from '../utils/sqlConditions';
import {listUnreadNotifications} from './notifications';
import {getSettings, updateSettings} from './settings';

const SettingsSchema = Type.Object({
  update: Type.Boolean(),
  mention: Type.Boolean(),
  comment: Type.Boolean(),
  share: Type.Boolean(),
  conflict: Type.Boolean(),
  assignment: Type.Boolean(),
  reminder: Type.Boolean(),
  mentionMail: Type.Boolean(),
  timeZone: Type.String({maxLength: 64}),
});

const UnreadListSchema = Type.Object({
  notifications: Type.Array(
    Type.Object({
      id: UuidSchema,
      kind: Type.String(),
      actorName: NullableStringSchema,
      noteTitle: Type.String(),
      createdAt: Type.String(),
    }),
  ),
});

export function registerNotificationRoutes(
  server: HttpServer,
  {db}: ServerContext,
): void {
  server.get(
    '/notifications/unread',
    {
      schema: {
        summary: 'List the newest unread notifications',
        response: {200: UnreadListSchema},
      },
    },
    async ({session}) => ({
      notifications: await listUnreadNotifications(db, session.userId),
    }),
  );

  server.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark notifications as read',
        body: Type.Object({
          ids: Type.Array(UuidSchema, {maxItems: MAX_IDS_PER_READ_REQUEST}),
        }),
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session, body}) => {
      await db
        .updateTable('notifications')
        .set({read: true})
        .where('userId', '=', session.userId)
        .where('read', '=', false)
        .where(isAnyOf('id', body.ids))
        .execute();
      return {};
    },
  );

  server.get(
    '/notifications/settings',
    {
      schema: {
        summary: 'Read the notification settings',
        response: {200: SettingsSchema},
      },
    },
    ({session}) => getSettings(db, session.userId),
  );

  server.patch(
    '/notifications/settings',
    {
      schema: {
        summary: 'Change notification settings',
        body: Type.Partial(SettingsSchema, {additionalProperties: false}),
        response: {200: SettingsSchema},
      },
    },
    ({session, body}) => updateSettings(db, session.userId, body),
  );
}

import type {PlanResponse} from '@inkleaf/model/planProtocol';
import Type from 'typebox';
import {AttachmentSchema} from '../attachments/schemas';
import {HOUR_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {createNullableSchema, NullableStringSchema} from '../core/schemas';
import {listLargestFiles} from './largestFiles';
import {getPlan, recordPurchase} from './subscriptions';

const EntitlementSchema = Type.Object({
  store: Type.String({maxLength: 32, description: '`apple` or `google`'}),
  receipt: Type.String({
    maxLength: 32_768,
    description: 'A signed transaction or a purchase token',
  }),
});

const PlanSchema = Type.Unsafe<PlanResponse>(
  Type.Object({
    plan: Type.Enum(['free', 'premium']),
    storageUsedBytes: Type.Integer(),
    subscription: createNullableSchema(
      Type.Object({store: Type.String(), expiresAt: NullableStringSchema}),
    ),
    stores: Type.Array(Type.String()),
  }),
);

const StoredFileSchema = Type.Object({
  attachment: AttachmentSchema,
  isEarlierVersion: Type.Boolean(),
  canDelete: Type.Boolean(),
});

export function registerPlanRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/plan',
    {
      schema: {
        summary: 'Read the plan and storage usage',
        response: {200: PlanSchema},
      },
    },
    ({session}) => getPlan(context, session.userId),
  );

  server.post(
    '/plan/verify',
    {
      schema: {
        summary: 'Verify a purchase and record the plan',
        body: EntitlementSchema,
        response: {200: PlanSchema},
      },
    },
    async ({session, body}) => {
      // Each call counts against the server's quota at the store.
      await context.rateLimiter.countAttempt([
        {
          key: `verifyPlan:${session.userId}`,
          maxAttempts: 60,
          windowMs: HOUR_MS,
        },
      ]);
      await recordPurchase(context, session.userId, body);
      return getPlan(context, session.userId);
    },
  );

  server.get(
    '/plan/files',
    {
      schema: {
        summary: 'List the largest files in the storage of the user',
        response: {200: Type.Object({files: Type.Array(StoredFileSchema)})},
      },
    },
    async ({session}) => ({
      files: await listLargestFiles(context.db, session.userId),
    }),
  );
}

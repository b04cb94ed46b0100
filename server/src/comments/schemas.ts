import {MAX_COMMENT_LENGTH} from '@inkleaf/model/limits';
import Type, {type Static} from 'typebox';
import {
  createNullableSchema,
  NullableIdSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {BlockIdSchema} from '../notes/schemas';

/** Four UTF-8 bytes a character, in Base64, in an envelope. */
const MAX_CIPHER_LENGTH = 8 * MAX_COMMENT_LENGTH;
const MAX_MENTION_COUNT = 5_000;

export const ContentRequestSchema = Type.Object({
  text: Type.Optional(Type.String({maxLength: MAX_COMMENT_LENGTH})),
  cipher: Type.Optional(
    createNullableSchema(
      Type.String({minLength: 1, maxLength: MAX_CIPHER_LENGTH}),
    ),
  ),
  mentions: Type.Optional(
    Type.Array(UuidSchema, {
      maxItems: MAX_MENTION_COUNT,
      description:
        'Added to the @names in text. Users without access are dropped.',
    }),
  ),
});
export type ContentRequest = Static<typeof ContentRequestSchema>;

export const CreateCommentRequestSchema = Type.Object({
  ...ContentRequestSchema.properties,
  id: Type.Optional(UuidSchema),
  parentId: Type.Optional(NullableIdSchema),
  blockId: Type.Optional(createNullableSchema(BlockIdSchema)),
});
export type CreateCommentRequest = Static<typeof CreateCommentRequestSchema>;

export const CommentSchema = Type.Object({
  id: UuidSchema,
  noteId: UuidSchema,
  parentId: NullableStringSchema,
  blockId: NullableStringSchema,
  authorId: UuidSchema,
  text: Type.String(),
  cipher: NullableStringSchema,
  mentions: Type.Array(UuidSchema),
  resolved: Type.Boolean(),
  createdAt: Type.String(),
  editedAt: NullableStringSchema,
});

import path from 'node:path/posix';
import {
  MAX_COMMENT_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
} from '@inkleaf/model/limits';
import Type, {type Static} from 'typebox';
import {MAX_CIPHER_LENGTH} from '../attachments/schemas';
import {
  createNullableSchema,
  NullableIdSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {
  BlockIdSchema,
  BlocksSchema,
  DateSchema,
  FormatSchema,
} from '../notes/schemas';

export const RECORD_DIRECTORY = '.inkleaf';
export const ASSET_DIRECTORY_SUFFIX = '.assets';

const CommentRecordSchema = Type.Object({
  id: UuidSchema,
  parentId: NullableIdSchema,
  blockId: createNullableSchema(BlockIdSchema),
  authorId: UuidSchema,
  authorName: Type.String({maxLength: MAX_DISPLAY_NAME_LENGTH}),
  // An imported comment starts with its author's name.
  text: Type.String({maxLength: 2 * MAX_COMMENT_LENGTH}),
  cipher: createNullableSchema(
    Type.String({maxLength: 10 * MAX_COMMENT_LENGTH}),
  ),
  resolved: Type.Boolean(),
  createdAt: Type.String({format: 'date-time'}),
});

/** The exact content of an exported note, with what its Markdown cannot express. */
export const NoteRecordSchema = Type.Object({
  recordVersion: Type.Literal(1),
  markdownSha256: Type.String(),
  id: UuidSchema,
  title: Type.String(),
  tags: Type.Array(Type.String()),
  format: FormatSchema,
  createdAt: Type.String(),
  updatedAt: Type.String(),
  source: Type.Enum(['manual', 'web', 'email', 'account']),
  sourceUrl: NullableStringSchema,
  journalDate: createNullableSchema(DateSchema),
  pinned: Type.Boolean(),
  isTemplate: Type.Boolean(),
  cipher: NullableStringSchema,
  blocks: BlocksSchema,
  /** The attachments and linked notes in the export. `url` is relative to the note. */
  links: Type.Array(
    Type.Object({
      id: UuidSchema,
      url: Type.String(),
      fileName: Type.Optional(Type.String()),
      cipher: Type.Optional(Type.String({maxLength: MAX_CIPHER_LENGTH})),
    }),
  ),
  comments: Type.Array(CommentRecordSchema),
});

export type NoteRecord = Static<typeof NoteRecordSchema>;

export function getRecordPath(notePath: string): string {
  const {dir, base} = path.parse(notePath);
  return path.join(dir, RECORD_DIRECTORY, `${base}.json`);
}

export function getAssetDirectory(notePath: string): string {
  return notePath.replace(/\.md$/, ASSET_DIRECTORY_SUFFIX);
}

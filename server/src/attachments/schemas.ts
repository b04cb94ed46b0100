import type {Attachment} from '@inkleaf/model/entities';
import Type from 'typebox';
import {
  NullableIntegerSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {VersionSchema} from '../notes/schemas';

export const MAX_CIPHER_LENGTH = 8192;

export const AttachmentSchema = Type.Unsafe<Attachment>(
  Type.Object({
    id: UuidSchema,
    noteId: UuidSchema,
    kind: Type.Enum([
      'image',
      'audio',
      'video',
      'pdf',
      'doc',
      'xls',
      'ppt',
      'other',
    ]),
    fileName: Type.String(),
    mime: Type.String(),
    sizeBytes: Type.Integer(),
    storageKey: Type.String(),
    version: Type.Integer(),
    previewKeys: Type.Array(Type.String()),
    previewStatus: NullableStringSchema,
    pageCount: NullableIntegerSchema,
    width: NullableIntegerSchema,
    height: NullableIntegerSchema,
    cipher: NullableStringSchema,
    uploadedBy: UuidSchema,
    updatedAt: Type.String(),
    removedAt: NullableStringSchema,
  }),
);

export const UploadFieldsSchema = Type.Object({
  noteId: Type.Optional(UuidSchema),
  id: Type.Optional(UuidSchema),
  cipher: Type.Optional(Type.String({maxLength: MAX_CIPHER_LENGTH})),
});

export const VersionQuerySchema = Type.Object({
  version: Type.Optional(VersionSchema),
});

export const ContentQuerySchema = Type.Object({
  ...VersionQuerySchema.properties,
  size: Type.Optional(
    Type.Enum(['small', 'large'], {description: 'A resized copy of an image'}),
  ),
});

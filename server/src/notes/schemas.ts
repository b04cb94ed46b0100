import {
  BLOCK_TYPES,
  TEXT_BLOCK_TYPES,
  type BlockFields,
} from '@inkleaf/model/blocks';
import type {Note} from '@inkleaf/model/entities';
import {
  MAX_DISPLACED_WRITE_COUNT,
  MAX_OPS_PER_REQUEST,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@inkleaf/model/limits';
import type {SubmitOpsResponse} from '@inkleaf/model/protocol';
import Type from 'typebox';
import {
  createNullableSchema,
  NullableIdSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';

const MAX_INTEGER = 2 ** 31 - 1;

export const VersionSchema = Type.Integer({minimum: 0, maximum: MAX_INTEGER});
/** A replay names its client as `scopeClientId` does, and that client can be the server. */
export const ClientIdSchema = Type.String({
  pattern: '^(?!__proto__$)([\\w.:@+-]{1,128}|\\w{8}:[\\w.:@+()-]{1,128})$',
});
export const BlockIdSchema = Type.String({pattern: '^[ -~]{1,256}$'});
export const DateSchema = Type.String({format: 'date', pattern: '^(?!0000)'});
export const FormatSchema = Type.Enum(['rich', 'markdown']);

const SequenceSchema = Type.Integer({
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
});
const IndexSchema = Type.Integer({minimum: 0});
const FieldsSchema = Type.Unsafe<BlockFields>(
  Type.Object({}, {additionalProperties: true}),
);
const AnchorSchema = createNullableSchema(BlockIdSchema);
const BlockSchema = Type.Object({
  id: BlockIdSchema,
  type: Type.Enum(BLOCK_TYPES),
  fields: FieldsSchema,
});
export const BlocksSchema = Type.Array(BlockSchema);

const BlockOpSchema = Type.Union([
  Type.Object({
    type: Type.Literal('updateBlock'),
    blockId: BlockIdSchema,
    fields: FieldsSchema,
    blockType: Type.Optional(Type.Enum(TEXT_BLOCK_TYPES)),
  }),
  Type.Object({
    type: Type.Literal('insertBlock'),
    afterBlockId: AnchorSchema,
    block: BlockSchema,
  }),
  Type.Object({
    type: Type.Literal('moveBlock'),
    blockId: BlockIdSchema,
    afterBlockId: AnchorSchema,
  }),
  Type.Object({type: Type.Literal('deleteBlock'), blockId: BlockIdSchema}),
]);

const OpSchema = Type.Union([
  Type.Object({
    type: Type.Literal('spliceText'),
    blockId: BlockIdSchema,
    baseHash: Type.Integer(),
    spanIndex: Type.Optional(IndexSchema),
    start: IndexSchema,
    end: IndexSchema,
    text: Type.String(),
  }),
  BlockOpSchema,
  Type.Object({type: Type.Literal('group'), ops: Type.Array(BlockOpSchema)}),
  Type.Object({type: Type.Literal('setTitle'), title: Type.String()}),
  Type.Object({type: Type.Enum(['addTag', 'removeTag']), tag: Type.String()}),
  Type.Object({type: Type.Literal('setFormat'), format: FormatSchema}),
  Type.Object({type: Type.Literal('startVersion')}),
]);

export const SubmittedOpsSchema = Type.Array(
  Type.Object({
    id: Type.String({minLength: 1, maxLength: 128}),
    baseVersion: VersionSchema,
    op: OpSchema,
    sequence: Type.Optional(SequenceSchema),
    baseFormat: Type.Optional(FormatSchema),
    observedSequences: Type.Optional(
      Type.Record(Type.String(), SequenceSchema),
    ),
    displacedWrites: Type.Optional(
      Type.Array(
        Type.Object({clientId: ClientIdSchema, sequence: SequenceSchema}),
        {maxItems: MAX_DISPLACED_WRITE_COUNT},
      ),
    ),
    isReplay: Type.Optional(Type.Boolean()),
  }),
  {maxItems: MAX_OPS_PER_REQUEST},
);

/** Identifies an editor and the committed state that it has. */
export const REPLICA_PROPERTIES = {
  clientId: ClientIdSchema,
  epoch: Type.Optional(Type.String()),
  knownVersion: Type.Optional(VersionSchema),
};

export const SubmitOpsRequestSchema = Type.Object({
  ...REPLICA_PROPERTIES,
  ops: SubmittedOpsSchema,
});

export const CreateNoteRequestSchema = Type.Object({
  id: Type.Optional(UuidSchema),
  spaceId: UuidSchema,
  folderId: Type.Optional(NullableIdSchema),
  title: Type.Optional(Type.String({maxLength: MAX_TITLE_LENGTH})),
  format: Type.Optional(FormatSchema),
  body: Type.Optional(
    Type.String({
      description:
        'Markdown source; for a rich note, blocks as JSON or plain text',
    }),
  ),
  blocks: Type.Optional(BlocksSchema),
  cipher: Type.Optional(
    Type.String({
      description:
        'The content of an encrypted note, in place of body and blocks',
    }),
  ),
  tags: Type.Optional(
    Type.Array(Type.String({maxLength: MAX_TAG_LENGTH}), {
      maxItems: MAX_TAG_COUNT,
    }),
  ),
  journalDate: Type.Optional(createNullableSchema(DateSchema)),
});

export const UpdateNoteRequestSchema = Type.Partial(
  Type.Object({
    spaceId: UuidSchema,
    folderId: NullableIdSchema,
    pinned: Type.Boolean(),
    isTemplate: Type.Boolean(),
  }),
);

// A response property without a type is serialized by JSON.stringify, which is fastest for large values.
const StateResponseSchema = Type.Unknown({
  description:
    'NoteState: the blocks with the write stamps that the merge needs',
});
export const BlocksResponseSchema = Type.Unknown({
  description: 'Array of {id, type, fields}',
});

const SYNCED_NOTE_PROPERTIES = {
  id: UuidSchema,
  spaceId: UuidSchema,
  folderId: NullableStringSchema,
  title: Type.String(),
  format: FormatSchema,
  encrypted: Type.Boolean(),
  cipher: NullableStringSchema,
  tags: Type.Array(Type.String()),
  version: Type.Integer(),
  createdAt: Type.String(),
  createdBy: UuidSchema,
  updatedAt: Type.String(),
  updatedBy: UuidSchema,
  deletedAt: NullableStringSchema,
  publicLink: NullableStringSchema,
  source: Type.Enum(['manual', 'web', 'email', 'account']),
  sourceUrl: NullableStringSchema,
  pinned: Type.Boolean(),
  isTemplate: Type.Boolean(),
  journalDate: NullableStringSchema,
  propertiesChangedAt: NullableStringSchema,
  state: StateResponseSchema,
};

export const NoteSchema = Type.Unsafe<Note>(
  Type.Object({
    ...SYNCED_NOTE_PROPERTIES,
    blocks: BlocksResponseSchema,
    body: Type.String(),
    bodyText: Type.String(),
  }),
);

export const SubmitOpsResponseSchema = Type.Unsafe<SubmitOpsResponse>(
  Type.Object({
    version: Type.Integer(),
    conflictCount: Type.Integer(),
    deletedAt: NullableStringSchema,
    ops: Type.Optional(
      Type.Unknown({description: 'The committed ops after knownVersion'}),
    ),
    state: Type.Optional(StateResponseSchema),
  }),
);

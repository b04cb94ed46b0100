import Type from 'typebox';
import {ContentRequestSchema} from '../comments/schemas';
import {
  createNullableSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {
  BlockIdSchema,
  BlocksSchema,
  FormatSchema,
  VersionSchema,
} from '../notes/schemas';

const MAX_KEY_LENGTH = 4096;
const BASE64_PATTERN = '^[A-Za-z0-9+/]+={0,2}$';

const EnvelopeSchema = Type.String({minLength: 1});
const KeySchema = Type.String({
  pattern: BASE64_PATTERN,
  maxLength: MAX_KEY_LENGTH,
});
const HashSchema = Type.String({pattern: '^[0-9a-f]{64}$'});

export const RecipientSchema = Type.Object({
  userId: UuidSchema,
  fingerprint: HashSchema,
  wrappedKey: KeySchema,
  proof: KeySchema,
});

export const NoteCipherSchema = Type.Object({
  version: Type.Literal(1),
  keyId: Type.String({pattern: '^[0-9a-f]{32}$'}),
  recipients: Type.Array(RecipientSchema, {minItems: 1}),
  previousKeys: EnvelopeSchema,
  body: EnvelopeSchema,
});

export const WrappedPrivateKeySchema = Type.Object({
  version: Type.Literal(1),
  salt: KeySchema,
  privateKey: KeySchema,
  serialNumber: Type.Integer({minimum: 1}),
});

export const SetCertificateRequestSchema = Type.Object({
  encPublicKey: KeySchema,
  encPrivateKeyWrapped: Type.String({maxLength: MAX_KEY_LENGTH}),
  previousPrivateKeyWrapped: NullableStringSchema,
});

export const SaveCipherRequestSchema = Type.Object({
  baseHash: HashSchema,
  cipher: Type.String(),
  conflictCopies: Type.Array(
    Type.Object({
      blockId: createNullableSchema(BlockIdSchema),
      authorId: UuidSchema,
      cipher: EnvelopeSchema,
    }),
  ),
  startsVersion: Type.Boolean(),
});

const {text, cipher} = Type.Required(ContentRequestSchema).properties;

const CONVERTED_PARTS_PROPERTIES = {
  comments: Type.Array(
    Type.Object({id: UuidSchema, editedAt: NullableStringSchema, text, cipher}),
  ),
  attachments: Type.Array(
    Type.Object({
      id: UuidSchema,
      version: VersionSchema,
      storageKey: Type.String(),
    }),
  ),
};

export const EncryptNoteRequestSchema = Type.Object({
  ...CONVERTED_PARTS_PROPERTIES,
  baseVersion: VersionSchema,
  cipher: Type.String(),
});

export const DecryptNoteRequestSchema = Type.Object({
  ...CONVERTED_PARTS_PROPERTIES,
  baseHash: HashSchema,
  format: FormatSchema,
  blocks: BlocksSchema,
  sourceUrl: NullableStringSchema,
});

export const ReadersResponseSchema = Type.Object({
  readers: Type.Array(
    Type.Object({
      id: UuidSchema,
      email: Type.String(),
      displayName: Type.String(),
      encPublicKey: NullableStringSchema,
    }),
  ),
});

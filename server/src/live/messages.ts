import Type, {type TSchema} from 'typebox';
import {normalizeInput} from '../core/http/normalizeInput';
import {createNullableSchema, UuidSchema} from '../core/schemas';
import {
  BlockIdSchema,
  ClientIdSchema,
  REPLICA_PROPERTIES,
  SubmittedOpsSchema,
} from '../notes/schemas';
import {createMessageValidator} from '../sockets/registerSocketRoute';

// A selection is relayed as it is, so its size must be bounded.
const EXACT_OBJECT = {additionalProperties: false};

const PositionSchema = Type.Object(
  {
    blockId: BlockIdSchema,
    fieldName: Type.Optional(Type.String({pattern: '^[\\w:.-]{1,200}$'})),
    offset: Type.Integer({minimum: 0}),
  },
  EXACT_OBJECT,
);

function createNormalizingValidator<Schema extends TSchema>(schema: Schema) {
  const validateMessage = createMessageValidator(schema);
  return (message: unknown) =>
    validateMessage(normalizeInput(schema, message, null));
}

export const validateParams = createNormalizingValidator(
  Type.Object({noteId: UuidSchema}),
);

export const validateJoin = createNormalizingValidator(
  Type.Object(REPLICA_PROPERTIES),
);

export const validateLiveMessage = createMessageValidator(
  Type.Union([
    Type.Object({
      type: Type.Literal('ops'),
      requestId: Type.String({maxLength: 128}),
    }),
    Type.Object({
      type: Type.Literal('selection'),
      selection: createNullableSchema(
        Type.Object(
          {anchor: PositionSchema, head: PositionSchema},
          EXACT_OBJECT,
        ),
      ),
    }),
  ]),
);

/** Separate from `validateLiveMessage`, so that invalid ops fail their request and not the socket. */
export const validateOps = createMessageValidator(
  Type.Object({clientId: ClientIdSchema, ops: SubmittedOpsSchema}),
);

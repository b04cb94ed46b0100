import Type, {type TSchema} from 'typebox';

export const UUID_PATTERN = '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';

/** `normalizeInput` converts upper case, so that an id has one spelling in caches and on the bus. */
export const UuidSchema = Type.String({pattern: UUID_PATTERN});

export const IdParamsSchema = Type.Object({id: UuidSchema});

export const EmptyResponseSchema = Type.Object({});

export const ErrorBodySchema = Type.Object({
  code: Type.String(),
  message: Type.String(),
});

export function createNullableSchema<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

export const NullableIdSchema = createNullableSchema(UuidSchema);
export const NullableStringSchema = createNullableSchema(Type.String());
export const NullableIntegerSchema = createNullableSchema(Type.Integer());

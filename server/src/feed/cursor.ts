import {attempt} from 'es-toolkit';
import Type, {type Static} from 'typebox';
import {Compile} from 'typebox/compile';
import {HttpError} from '../core/errors';
import {UuidSchema} from '../core/schemas';

/** A snapshot in which no transaction is visible, so that every row counts as changed. */
export const EMPTY_SNAPSHOT = '1:1:';

const SnapshotSchema = Type.String({pattern: '^\\d+:\\d+:[\\d,]*$'});

const PagePositionSchema = Type.Object({
  /** The snapshot of the first page, which becomes `since` after the last. */
  firstSnapshot: SnapshotSchema,
  /** The least recently updated note of the first page. */
  firstPageEnd: Type.Object({
    id: UuidSchema,
    updatedAt: Type.String({format: 'date-time'}),
  }),
  /** Later pages descend by note id. */
  beforeId: Type.Optional(UuidSchema),
});

const CursorSchema = Type.Object({
  epoch: Type.String(),
  since: SnapshotSchema,
  position: Type.Optional(PagePositionSchema),
});
const cursorValidator = Compile(CursorSchema);

export type PagePosition = Static<typeof PagePositionSchema>;
export type Cursor = Static<typeof CursorSchema>;

/** True when the device has rows, but may not have seen the transaction `xid`. */
export function precedesTransaction(
  {since}: Cursor,
  xid: string | null,
): boolean {
  const xmin = since.slice(0, since.indexOf(':'));
  return (
    xid !== null && since !== EMPTY_SNAPSHOT && BigInt(xmin) <= BigInt(xid)
  );
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined for a first sync, which has no `text` or `0`. Throws 400 for any other non-cursor. */
export function decodeCursor(text = '0'): Cursor | undefined {
  if (text === '0') {
    return undefined;
  }
  const [, cursor] = attempt((): unknown =>
    JSON.parse(Buffer.from(text, 'base64url').toString()),
  );
  if (!cursorValidator.Check(cursor)) {
    throw new HttpError(
      400,
      'invalid_request',
      'querystring/since must be the version of an earlier response',
    );
  }
  return cursor;
}

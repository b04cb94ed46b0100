import type {Plan} from './entities';

export const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_SPACE_NAME_LENGTH = 100;
export const MAX_FOLDER_NAME_LENGTH = 100;
export const MAX_FOLDER_DEPTH = 10;
export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_LENGTH = 100;
export const MAX_TAG_COUNT = 100;
export const MAX_COMMENT_LENGTH = 10_000;
export const MAX_INDENT = 12;
export const TRASH_RETENTION_DAYS = 30;

/** Block and note sizes are the UTF-16 length of the blocks' fields as JSON. */
export const MAX_BLOCK_SIZE = 2_000_000;
export const MAX_NOTE_SIZE = 10_000_000;
export const MAX_BLOCK_COUNT = 100_000;
export const MAX_TABLE_CELL_COUNT = 200_000;
export const MAX_OPS_PER_REQUEST = 5_000;
export const MAX_DISPLACED_WRITE_COUNT = 100;
/** An op costs time in proportion to its block, so each counts with that block's size. */
export const MAX_REWRITTEN_SIZE_PER_REQUEST = 3 * MAX_NOTE_SIZE;
export const MAX_REQUEST_BYTES = 48 * MEGABYTE;

export const PLAN_LIMITS: Record<
  Plan,
  {storageBytes: number; fileBytes: number}
> = {
  free: {storageBytes: GIGABYTE, fileBytes: 50 * MEGABYTE},
  premium: {storageBytes: 20 * GIGABYTE, fileBytes: 200 * MEGABYTE},
};

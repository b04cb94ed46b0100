export const MAX_NODE_COUNT = 500;
export const MAX_EDGE_COUNT = 1000;
/** In code points. */
export const MAX_LABEL_LENGTH = 500;
export const MAX_COORDINATE = 1_000_000;
/** Concurrent additions can exceed a count limit, so up to this multiple of it is read. */
export const READ_LIMIT_FACTOR = 2;

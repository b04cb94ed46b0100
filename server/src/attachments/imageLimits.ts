/** Admits the photos of 108-megapixel phone cameras. */
export const MAX_IMAGE_PIXELS = 120_000_000;
export const IMAGE_TIMEOUT_SECONDS = 60;

/** Admits the photos of 108-megapixel phone cameras. */
export const MAX_IMAGE_PIXELS = 120_000_000;
export const IMAGE_TIMEOUT_SECONDS = 60;

export function isHeicMime(mime: string): boolean {
  return /^image\/hei[cf]/.test(mime);
}

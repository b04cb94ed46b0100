import {readFile} from 'node:fs/promises';
import sharp, {type Sharp} from 'sharp';
import {IMAGE_TIMEOUT_SECONDS, isHeicMime, MAX_IMAGE_PIXELS} from './images';

const MAX_WEBP_DIMENSION = 16_383;

/** sharp's prebuilt binary has no HEVC decoder. libheif returns the pixels upright. */
async function openHeicImage(filePath: string): Promise<Sharp> {
  const {default: decodeHeic} = await import('heic-decode');
  const {data, width, height} = await decodeHeic({
    buffer: await readFile(filePath),
  });
  return sharp(data, {raw: {width, height, channels: 4}});
}

async function openImage(filePath: string): Promise<Sharp> {
  const {width, height, delay} = await sharp(filePath).metadata();
  const frameCount = delay?.length ?? 1;
  return sharp(filePath, {
    autoOrient: true,
    failOn: 'none',
    animated: frameCount > 1 && width * height * frameCount <= MAX_IMAGE_PIXELS,
  });
}

/** Returns an upright WebP copy without metadata, at most `width` pixels wide. */
export default async function resizeImage({
  filePath,
  mime,
  width,
}: {
  filePath: string;
  mime: string;
  width: number;
}): Promise<Uint8Array> {
  const image = await (isHeicMime(mime)
    ? openHeicImage(filePath)
    : openImage(filePath));
  return image
    .resize(width, MAX_WEBP_DIMENSION, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp({quality: 82, effort: 2})
    .timeout({seconds: IMAGE_TIMEOUT_SECONDS})
    .toBuffer();
}

import {toText} from '@inkleaf/crypto/encoding';
import type {Block} from '@inkleaf/model/blocks';
import {createAttachmentLink} from '@inkleaf/model/links';
import {getAttachmentIds} from '@inkleaf/model/projections';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {showToast} from '../../components/overlay/toast';
import {formatCount} from '../../utils/textFormats';
import type {ActionContext} from '../Library/extensions';
import type {ImageUrls} from './noteDocument';

async function loadDataUrl(
  {attachmentService, platform}: ActionContext,
  image: DeviceAttachment,
): Promise<string> {
  const bytes = await platform.fileSystem.readBytes(
    await attachmentService.content.loadImage(image, 'large'),
  );
  // The result is either the server's WebP copy or the original.
  const mime =
    toText(bytes.subarray(8, 12), 'utf8') === 'WEBP'
      ? 'image/webp'
      : image.mime;
  return `data:${mime};base64,${toText(bytes, 'base64')}`;
}

/** Loads the images of a note, and tells the user of any that are unavailable. */
export async function loadImageUrls(
  context: ActionContext,
  blocks: readonly Block[],
): Promise<ImageUrls> {
  const attachments = context.attachmentService.getAttachments();
  const images = getAttachmentIds(blocks)
    .flatMap(id => attachments.get(id) ?? [])
    .filter(({kind}) => kind === 'image');
  const imageUrls = new Map<string, string>();
  const results = await Promise.allSettled(
    images.map(async image =>
      imageUrls.set(
        createAttachmentLink(image.id),
        await loadDataUrl(context, image),
      ),
    ),
  );
  const missingCount = results.filter(
    ({status}) => status === 'rejected',
  ).length;
  if (missingCount > 0) {
    showToast({
      type: 'error',
      message: `The copy lacks ${formatCount(missingCount, 'picture')} that couldn’t be loaded.`,
    });
  }
  return imageUrls;
}

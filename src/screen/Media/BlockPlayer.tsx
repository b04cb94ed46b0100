import {getStringField, type Block} from '@inkleaf/model/blocks';
import {useAttachment} from '../../hooks/useAttachments';
import {LinkPlayer} from '../LinkEmbed/LinkPlayer';
import {AttachmentPlayer} from './AttachmentPlayer';
import {isLinkBlock} from './playableBlocks';
import {PlayerMessage} from './PlayerMessage';

/** Loads and plays an audio, video or link block as soon as it mounts. */
export function BlockPlayer({block}: {block: Block}) {
  const attachment = useAttachment(getStringField(block, 'attachmentId') ?? '');
  if (isLinkBlock(block)) {
    return <LinkPlayer block={block} />;
  }
  return attachment ? (
    <AttachmentPlayer attachment={attachment} />
  ) : (
    <PlayerMessage message="This file isn’t uploaded yet, or was deleted." />
  );
}

import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import {isDocumentKind} from '@inkleaf/model/attachmentProtocol';
import {getStringField, type Block} from '@inkleaf/model/blocks';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useQuery} from '@tanstack/react-query';
import {memo, useMemo} from 'react';
import {useAttachment} from '../../../hooks/useAttachments';
import {usePlatform} from '../../../hooks/usePlatform';
import {useBlockAnnotations, useNoteBlocks} from '../../Note/NoteContext';
import {FILE_BADGES} from '../attachmentLabels';
import {useContentQuery} from '../useContentQuery';
import {getEmbedPresentation} from './getEmbedPresentation';
import {useAttachmentEvents} from './useAttachmentEvents';

const MISSING_EMBED: EmbedPresentation = {
  badge: FILE_BADGES.other,
  subtitle: 'Not uploaded yet, or deleted',
};

function Embed({blockId, embed}: {blockId: string; embed: EmbedPresentation}) {
  useBlockAnnotations(useMemo(() => ({[blockId]: {embed}}), [blockId, embed]));
  return null;
}

function StoredEmbed({
  blockId,
  attachment,
}: {
  blockId: string;
  attachment: DeviceAttachment;
}) {
  const {getEditorImageUrl} = usePlatform();
  const {kind, previewStatus} = attachment;
  const {data: imageUrl} = useContentQuery(
    attachment,
    'embed',
    async content => {
      if (kind === 'image') {
        return getEditorImageUrl(await content.loadImage(attachment, 'large'));
      }
      return isDocumentKind(kind) && previewStatus === 'ready'
        ? getEditorImageUrl(await content.loadPage(attachment, 1))
        : null;
    },
  );
  return (
    <Embed
      blockId={blockId}
      embed={getEmbedPresentation(attachment, imageUrl ?? undefined)}
    />
  );
}

function LinkedImageEmbed({blockId, url}: {blockId: string; url: string}) {
  const {getEditorImageUrl} = usePlatform();
  const {data: imageUrl} = useQuery({
    queryKey: ['linkedImage', url],
    queryFn: () => getEditorImageUrl(url),
    enabled: url.startsWith('https://'),
    staleTime: Infinity,
  });
  return (
    <Embed blockId={blockId} embed={{imageUrl, badge: FILE_BADGES.image}} />
  );
}

const BlockEmbed = memo(function BlockEmbed({block}: {block: Block}) {
  const attachment = useAttachment(getStringField(block, 'attachmentId') ?? '');
  const url = getStringField(block, 'url');
  if (attachment) {
    return <StoredEmbed blockId={block.id} attachment={attachment} />;
  }
  return url ? (
    <LinkedImageEmbed blockId={block.id} url={url} />
  ) : (
    <Embed blockId={block.id} embed={MISSING_EMBED} />
  );
});

function isFileBlock({type, fields}: Block): boolean {
  return type === 'image' || Boolean(fields.attachmentId);
}

/** Tells the editor how to draw each image and file block. */
export function AttachmentEmbeds() {
  useAttachmentEvents();
  return useNoteBlocks(isFileBlock).map(block => (
    <BlockEmbed key={block.id} block={block} />
  ));
}

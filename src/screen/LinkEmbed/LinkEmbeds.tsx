import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import type {Block} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {getEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {memo, useMemo} from 'react';
import {isLinkBlock} from '../Media/playableBlocks';
import {PROTOTYPE_POSTER, VIDEO_POSTER} from '../Media/posters';
import {
  useBlockAnnotations,
  useEditorEvent,
  useNote,
  useNoteBlocks,
} from '../Note/NoteContext';
import {editLink} from './linkPrompts';

function createPresentation(
  block: Block,
  isReadOnly: boolean,
): EmbedPresentation {
  const link = getEmbedLink(block);
  const editActions = isReadOnly
    ? []
    : [{action: 'editLink', label: 'Edit link'}];
  if (!link) {
    return {warning: 'This link isn’t valid.', actions: editActions};
  }
  return {
    ...(block.type === 'video_link' ? VIDEO_POSTER : PROTOTYPE_POSTER),
    title: `${getEmbedLabel(block)} on ${link.siteName}`,
    subtitle: link.url,
    actions: [{action: 'openLink', label: 'Open link'}, ...editActions],
  };
}

const LinkEmbed = memo(function LinkEmbed({block}: {block: Block}) {
  const openNote = useNote();
  const {editor, isReadOnly} = openNote;
  useBlockAnnotations(
    useMemo(
      () => ({[block.id]: {embed: createPresentation(block, isReadOnly)}}),
      [block, isReadOnly],
    ),
  );
  useEditorEvent('blockAction', ({blockId, action}) => {
    if (blockId !== block.id) {
      return;
    }
    const url = getEmbedLink(block)?.url;
    if (action === 'editLink') {
      editLink(openNote, block);
    } else if (action === 'openLink' && url) {
      editor.dispatchEvent({type: 'openLink', url});
    }
  });
  return null;
});

/** Tells the editor how to draw each video and prototype link, and handles their buttons. */
export function LinkEmbeds() {
  return useNoteBlocks(isLinkBlock).map(block => (
    <LinkEmbed key={block.id} block={block} />
  ));
}

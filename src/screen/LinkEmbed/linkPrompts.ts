import {createBlock, getStringField, type Block} from '@inkleaf/model/blocks';
import {parseEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {string} from 'yup';
import {promptText} from '../../components/overlay/promptText';
import type {OpenNote} from '../Note/NoteContext';

const urlSchema = string()
  .transform((text: string) => parseEmbedLink(text)?.url ?? text.trim())
  .required('Paste a link')
  .test(
    'url',
    'This isn’t a valid link. Paste one that starts with http:// or https://',
    url => !url || parseEmbedLink(url) !== undefined,
  );

const VIDEO_TEXTS = {
  title: 'Video link',
  message:
    'From YouTube, Vimeo, Bilibili, Tencent Video, Youku, Loom or any other site.',
};

const PROTOTYPE_TEXTS = {
  title: 'Prototype link',
  message:
    'From Figma or any other design tool. Share it there with the people who read this note.',
};

function promptUrl(
  block: Block,
  confirmLabel: string,
  onSubmit: (url: string) => void,
): void {
  promptText({
    ...(block.type === 'video_link' ? VIDEO_TEXTS : PROTOTYPE_TEXTS),
    label: 'Link',
    confirmLabel,
    initialValue: getStringField(block, 'url'),
    schema: urlSchema,
    inputProps: {
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      placeholder: 'https://',
    },
    onSubmit,
  });
}

export function insertLink(
  {editor}: OpenNote,
  type: 'video_link' | 'prototype_link',
): void {
  const block = createBlock(type);
  promptUrl(block, 'Insert', url =>
    editor.runCommand({
      name: 'insertBlocks',
      blocks: [{...block, fields: {url}}],
    }),
  );
}

export function editLink({session}: OpenNote, block: Block): void {
  promptUrl(block, 'Save link', url =>
    session.submitOps([
      {type: 'updateBlock', blockId: block.id, fields: {url}},
    ]),
  );
}

import type {DiagramBlock} from '@inkleaf/diagram/fields';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {normalizeName, truncateText} from '@inkleaf/model/names';
import {usePlatform} from '../../hooks/usePlatform';
import {useNote} from '../Note/NoteContext';
import {useDiagramPalette} from './useDiagramPalette';

// Hermes and browsers have it, but React Native's types omit it.
declare const TextEncoder: new () => {
  encode(text: string): Uint8Array<ArrayBuffer>;
};

const MAX_NAME_LENGTH = 50;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;

export function useSaveSvg(): (block: DiagramBlock) => Promise<void> {
  const {session} = useNote();
  const {fileSystem, saveFile} = usePlatform();
  const palette = useDiagramPalette();
  return async block => {
    const {svg} = renderDiagramSvg(block, palette, {
      margin: 24,
      isOpaque: true,
    });
    const title = truncateText(
      session.getView().title,
      MAX_NAME_LENGTH,
    ).replace(RESERVED_CHARACTERS, ' ');
    const file = await fileSystem.createTemporaryFile(
      new TextEncoder().encode(svg),
      {
        fileName: normalizeName(
          `${title} ${getEmbedLabel(block).toLowerCase()}.svg`,
        ),
        mime: 'image/svg+xml',
      },
    );
    try {
      await saveFile(file);
    } finally {
      await fileSystem.releaseFile(file.uri);
    }
  };
}

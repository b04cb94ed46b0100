import type {DiagramBlock} from '@inkleaf/diagram/fields';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {createFileStem} from '@inkleaf/model/fileNames';
import {usePlatform} from '../../hooks/usePlatform';
import {saveTextFile} from '../../utils/saveTextFile';
import {useNote} from '../Note/NoteContext';
import {useDiagramPalette} from './useDiagramPalette';

export function useSaveSvg(): (block: DiagramBlock) => Promise<void> {
  const {session} = useNote();
  const platform = usePlatform();
  const palette = useDiagramPalette();
  return async block => {
    const {svg} = renderDiagramSvg(block, palette, {
      margin: 24,
      isOpaque: true,
    });
    const stem = createFileStem(
      `${session.getView().title} ${getEmbedLabel(block).toLowerCase()}`,
    );
    await saveTextFile(platform, svg, {
      fileName: `${stem}.svg`,
      mime: 'image/svg+xml',
    });
  };
}

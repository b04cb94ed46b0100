import {
  isDiagramBlock,
  isEmptyDiagram,
  type DiagramBlock,
} from '@inkleaf/diagram/fields';
import type {DiagramPalette} from '@inkleaf/diagram/palette';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import {memo, useMemo, useState} from 'react';
import {createSvgDataUrl} from '../../utils/createSvgDataUrl';
import {useBlockAnnotations, useNoteBlocks} from '../Note/NoteContext';
import {useDiagramPalette} from './useDiagramPalette';
import {useDiagramRoute} from './useDiagramRoute';

function createPresentation(
  block: DiagramBlock,
  palette: DiagramPalette,
): EmbedPresentation {
  if (isEmptyDiagram(block)) {
    return {subtitle: 'Empty'};
  }
  const {svg, width, height} = renderDiagramSvg(block, palette);
  return {
    imageUrl: createSvgDataUrl(svg),
    imageWidth: width,
    imageHeight: height,
  };
}

const DiagramEmbed = memo(function DiagramEmbed({
  block,
}: {
  block: DiagramBlock;
}) {
  const palette = useDiagramPalette();
  useBlockAnnotations(
    useMemo(
      () => ({[block.id]: {embed: createPresentation(block, palette)}}),
      [block, palette],
    ),
  );
  return null;
});

/** Supplies the note editor with the picture of each diagram. */
export default function DiagramEmbeds() {
  const blocks = useNoteBlocks(isDiagramBlock);
  const {diagramId} = useDiagramRoute();
  // An open diagram covers the note, so the pictures are not redrawn on each of its edits.
  const [drawnBlocks, setDrawnBlocks] = useState(blocks);
  if (!diagramId && drawnBlocks !== blocks) {
    setDrawnBlocks(blocks);
  }
  return drawnBlocks.map(block => (
    <DiagramEmbed key={block.id} block={block} />
  ));
}

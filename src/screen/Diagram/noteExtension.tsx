import {
  findDiagramBlock,
  isDiagramBlock,
  type DiagramBlock,
} from '@inkleaf/diagram/fields';
import {createBlock} from '@inkleaf/model/blocks';
import {lazy, Suspense} from 'react';
import type {NoteExtension} from '../Note/extensions';
import {useEditorEvent, useNote, type OpenNote} from '../Note/NoteContext';
import {useSessionValue} from '../Note/useSessionValue';
import {useDiagramRoute} from './useDiagramRoute';

const DiagramEmbeds = lazy(() => import('./DiagramEmbeds'));
const DiagramScreen = lazy(() => import('./DiagramScreen'));
const PreviewDiagram = lazy(() => import('./PreviewDiagram'));

function DiagramHost() {
  const {session} = useNote();
  const {diagramId, openDiagram} = useDiagramRoute();
  const hasDiagram = useSessionValue(session, 'view', () =>
    session.getView().blocks.some(isDiagramBlock),
  );
  useEditorEvent('blockAction', ({blockId, action}) => {
    if (
      action === 'open' &&
      findDiagramBlock(session.getView().blocks, blockId)
    ) {
      openDiagram(blockId);
    }
  });
  return (
    <>
      <Suspense>{hasDiagram && <DiagramEmbeds />}</Suspense>
      <Suspense>
        {diagramId ? (
          <DiagramScreen key={diagramId} blockId={diagramId} />
        ) : null}
      </Suspense>
    </>
  );
}

async function insertDiagram(
  {editor, session}: OpenNote,
  type: DiagramBlock['type'],
) {
  const block = createBlock(type);
  // An editor that is still loading queues the command.
  await new Promise<void>(resolve => {
    const unsubscribe = session.subscribe('view', () => {
      if (findDiagramBlock(session.getView().blocks, block.id)) {
        unsubscribe();
        resolve();
      }
    });
    editor.runCommand({name: 'insertBlocks', blocks: [block]});
  });
  await editor.flush();
  editor.dispatchEvent({
    type: 'blockAction',
    blockId: block.id,
    action: 'open',
  });
}

export default {
  order: 20,
  Background: DiagramHost,
  previewEmbeds: {flowchart: PreviewDiagram, mindmap: PreviewDiagram},
  componentTiles: [
    {
      label: 'Flowchart',
      icon: 'sitemap-outline',
      insertComponent: openNote => insertDiagram(openNote, 'flowchart'),
    },
    {
      label: 'Mind map',
      icon: 'hub-outline',
      insertComponent: openNote => insertDiagram(openNote, 'mindmap'),
    },
  ],
} satisfies NoteExtension;

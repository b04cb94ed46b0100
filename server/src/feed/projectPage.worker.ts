import {getBlocks} from '@inkleaf/model/merge/noteState';
import {
  getBody,
  getBodyText,
  getComponents,
  getTodos,
} from '@inkleaf/model/projections';
import type {SyncResponse} from '@inkleaf/model/protocol';

/** Adds `body`, `bodyText`, `todos` and `components`, which a replica can also derive from each note's `state`. */
export function addPageProjections(page: SyncResponse) {
  // The projections of one block list share one parse of its Markdown.
  const entries = page.notes.map(note => ({
    note,
    blocks: getBlocks(note.state),
  }));
  return {
    ...page,
    notes: entries.map(({note, blocks}) => ({
      ...note,
      body: note.encrypted ? '' : getBody(note.format, blocks),
      bodyText: getBodyText(blocks),
    })),
    todos: entries.flatMap(({note, blocks}) => getTodos(note.id, blocks)),
    components: entries.flatMap(({note, blocks}) =>
      getComponents(note.id, blocks),
    ),
  };
}

/** Takes and returns JSON, so that the main thread neither clones nor serializes the result. */
export default function projectPage(pageJson: string): string {
  return JSON.stringify(addPageProjections(JSON.parse(pageJson)));
}

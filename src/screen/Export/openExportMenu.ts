import type {NoteSummary} from '@inkleaf/model/entities';
import {createFileStem} from '@inkleaf/model/fileNames';
import type {NoteView} from '@inkleaf/sync/types';
import {confirmAction} from '../../components/overlay/confirmAction';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import {saveTextFile} from '../../utils/saveTextFile';
import type {ActionContext} from '../Library/extensions';
import {downloadExport} from './downloadExport';
import {loadImageUrls} from './loadImageUrls';
import {renderHtmlDocument, renderMarkdownDocument} from './noteDocument';

function confirmPlainCopy(): Promise<boolean> {
  return confirmAction({
    title: 'Make a readable copy?',
    message:
      'The copy is not encrypted. Anyone who gets it can read this note.',
    confirmLabel: 'Make copy',
  });
}

export function openExportMenu(
  context: ActionContext,
  note: NoteSummary,
  view: NoteView,
): void {
  const {platform} = context;
  const stem = createFileStem(view.title);

  async function exportDocument(
    renderDocument: typeof renderHtmlDocument,
    writeDocument: (text: string) => Promise<void>,
  ) {
    if (!note.encrypted || (await confirmPlainCopy())) {
      await writeDocument(
        renderDocument(view, await loadImageUrls(context, view.blocks)),
      );
    }
  }

  openActionMenu({
    title: 'Export or print',
    actions: [
      {
        label: 'Save as Markdown',
        icon: 'language-markdown-outline',
        onPress: () =>
          exportDocument(renderMarkdownDocument, text =>
            saveTextFile(platform, text, {
              fileName: `${stem}.md`,
              mime: 'text/markdown',
            }),
          ),
      },
      {
        label: 'Save as HTML',
        icon: 'file-code-outline',
        onPress: () =>
          exportDocument(renderHtmlDocument, html =>
            saveTextFile(platform, html, {
              fileName: `${stem}.html`,
              mime: 'text/html',
            }),
          ),
      },
      {
        label: 'Print or save as PDF',
        icon: 'printer-outline',
        onPress: () =>
          exportDocument(renderHtmlDocument, html =>
            platform.printHtml(html, stem),
          ),
      },
      {
        label: note.encrypted ? 'Encrypted zip' : 'Zip with attachments',
        icon: 'folder-zip-outline',
        onPress: () => downloadExport(context, {scope: 'note', id: note.id}),
      },
    ],
  });
}

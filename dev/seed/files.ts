import {createBlock} from '@inkleaf/model/blocks';
import type {Attachment, Note} from '@inkleaf/model/entities';
import {createShortId} from '@inkleaf/model/ids';
import type {SubmitOpsRequest, SyncResponse} from '@inkleaf/model/protocol';
import {getPlainText} from '@inkleaf/model/richText';
import type {SeedAccounts} from './accounts';
import {createBudgetDocument, drawGatePicture} from './generatedFiles';
import type {SeedApi} from './SeedApi';

interface SeedFile {
  file: File;
  noteTitle: string;
  /** The file's block follows the block that starts with this text. */
  precedingText: string;
  ageInDays: number;
}

async function attachFile(
  api: SeedApi,
  {file, noteTitle, precedingText}: SeedFile,
) {
  const {notes} = await api.sendRequest<SyncResponse>('GET', '/sync');
  const noteId = notes.find(({title}) => title === noteTitle)?.id;
  if (!noteId) {
    throw new Error(`no seeded note has the title ${noteTitle}`);
  }
  const form = new FormData();
  form.append('noteId', noteId);
  form.append('file', file);
  const {
    id: attachmentId,
    kind,
    fileName,
  } = await api.sendRequest<Attachment>('POST', '/attachments', form);

  const {blocks, version} = await api.sendRequest<Note>(
    'GET',
    `/notes/${noteId}`,
  );
  const afterBlockId =
    blocks.find(({fields}) =>
      getPlainText(fields.text).startsWith(precedingText),
    )?.id ?? null;
  const block =
    kind === 'image'
      ? createBlock('image', {attachmentId, alt: fileName})
      : createBlock('file', {attachmentId, fileName});
  const request: SubmitOpsRequest = {
    clientId: createShortId(),
    ops: [
      {
        id: createShortId(),
        baseVersion: version,
        op: {type: 'insertBlock', afterBlockId, block},
      },
    ],
  };
  await api.sendRequest('POST', `/notes/${noteId}/ops`, request);
}

export async function seedFiles({ana: {api}}: SeedAccounts): Promise<void> {
  const files: SeedFile[] = [
    {
      file: new File([await drawGatePicture()], 'Gate at sunrise.png'),
      noteTitle: 'Kyoto in April',
      precedingText: 'Four days',
      ageInDays: 3.9,
    },
    {
      file: new File([await createBudgetDocument()], 'Budget draft.docx'),
      noteTitle: 'Quarterly plan',
      precedingText: 'Pick a launch week',
      ageInDays: 0.005,
    },
  ];
  for (const seedFile of files) {
    await api.backdateRequests(seedFile.ageInDays, () =>
      attachFile(api, seedFile),
    );
  }
}

import {
  createUserWithNote,
  uploadTestFile,
} from '../../attachments/testing/fixtures';
import {useTestServer} from '../../testing/testServer';

/** A test server, and a function that uploads a document to it and runs its preview jobs. */
export function usePreviewServer() {
  const pageTextsById = new Map<string, readonly string[]>();
  const server = useTestServer({
    extendServer: ({context}) =>
      context.hooks.addHandler(
        'attachmentTextExtracted',
        async (_transaction, {attachmentId, pageTexts}) =>
          pageTextsById.set(attachmentId, pageTexts),
      ),
  });

  async function previewDocument(
    fileName: string,
    content: string | Uint8Array,
  ) {
    const {user, noteId} = await createUserWithNote(server);
    const attachment = await uploadTestFile(user, {noteId, fileName, content});
    await server.runJobs();
    const previews = (
      await user.request('GET', `/attachments/${attachment.id}/previews`)
    ).body;
    const readPage = async (pageIndex: number) =>
      (await user.request('GET', previews.pageUrls.at(pageIndex))).bytes;
    return {
      user,
      attachment,
      previews,
      readPage,
      pageTexts: pageTextsById.get(attachment.id),
    };
  }

  return {server, previewDocument, pageTextsById};
}

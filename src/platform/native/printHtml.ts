import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {convertPathToUri, createTemporaryPath} from './filePaths';

/** In points. iOS takes its margin from `padding`, and Android from the document's `@page` rule. */
const A4_PAGE = {width: 595, height: 842, padding: 48, bgColor: '#FFFFFF'};

/** Renders a PDF and opens the share sheet, which offers Print and Save to Files. */
export async function printHtml(
  html: string,
  documentName: string,
): Promise<void> {
  const {filePath} = await generatePDF({html, ...A4_PAGE});
  // The temporary directory is emptied at the next start, which matters for an encrypted note.
  const path = await createTemporaryPath(`${documentName}.pdf`);
  await BlobUtil.fs.mv(filePath, path);
  await Share.open({
    url: convertPathToUri(path),
    type: 'application/pdf',
    failOnCancel: false,
  });
}

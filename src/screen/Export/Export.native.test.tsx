import {saveDocuments} from '@react-native-documents/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {handleTransfer, mockFiles} from '../../testing/mocks/blobUtil';
import {renderApp} from '../../testing/renderApp';
import {renderNote} from '../Note/testing/renderNote';

it('downloads the zip of the account and saves it where the user chooses', async () => {
  handleTransfer.mockResolvedValue({content: 'zip'});
  await renderApp({
    deepLink: 'inkleaf://app/settings/export',
    routes: {
      'POST /exports': ({body}) => ({
        url: `/exports/${body.scope}`,
        fileName: 'Inkleaf.zip',
      }),
    },
  });
  fireEvent.press(
    await screen.findByRole('button', {name: 'Export everything'}),
  );
  await waitFor(() =>
    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({fileName: 'Inkleaf.zip'}),
    ),
  );
  expect(handleTransfer).toHaveBeenCalledWith({
    method: 'GET',
    url: 'https://notes.example.com/exports/account',
  });
});

it('prints a note to a PDF while offline', async () => {
  mockFiles.set('/cache/output.pdf', Buffer.from('%PDF'));
  jest.mocked(generatePDF).mockResolvedValue({filePath: '/cache/output.pdf'});
  const {setOnline} = await renderNote({
    note: {
      title: 'A <b> plan',
      blocks: [{id: 'a', type: 'paragraph', fields: {text: 'Gate 14'}}],
    },
  });
  await screen.findByRole('button', {name: 'More formatting'});
  await act(async () => setOnline(false));
  fireEvent.press(screen.getByRole('button', {name: 'Note actions'}));
  fireEvent.press(await screen.findByText('Export or print'));
  fireEvent.press(await screen.findByText('Print or save as PDF'));
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringMatching(/\/A%20b%20plan\.pdf$/),
      }),
    ),
  );
  expect(generatePDF.mock.calls[0][0].html).toMatch(
    /<h1>A &lt;b&gt; plan<\/h1>[^]*Gate 14/,
  );
});

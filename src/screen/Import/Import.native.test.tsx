import {fireEvent, screen} from '@testing-library/react-native';
import {handleTransfer} from '../../testing/mocks/blobUtil';
import {renderApp} from '../../testing/renderApp';

const FILE = {
  uri: 'file:///cache/Notes.enex',
  fileName: 'Notes.enex',
  mime: 'text/xml',
  sizeBytes: 10,
};

function renderImportScreen(routes) {
  return renderApp({
    deepLink: 'inkleaf://app/settings/import',
    platform: {pickers: {pickDocuments: async () => [FILE]}},
    routes,
  });
}

it('uploads a file, shows its progress, cancels it and names what failed', async () => {
  const imports = [];
  const noteImport = {
    id: 'first',
    fileName: FILE.fileName,
    createdAt: new Date().toISOString(),
    status: 'pending',
    totalCount: 2000,
    processedCount: 300,
    importedCount: 299,
    skippedCount: 0,
    failures: [{title: 'Scans', reason: 'This note is too large to import.'}],
    adaptations: [],
    errorMessage: null,
  };
  const {server} = await renderImportScreen({
    'GET /imports': () => ({imports: [...imports]}),
    'POST /imports/first/cancel': () =>
      (imports[0] = {...noteImport, status: 'cancelled'}),
  });
  handleTransfer.mockImplementation(() => {
    imports.push(noteImport);
    return {content: JSON.stringify(noteImport)};
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Choose files'}));
  await screen.findByText('300 of 2,000 notes');
  expect(handleTransfer.mock.calls[0][0].body[0]).toMatchObject({
    name: 'spaceId',
    data: server.user.personalSpaceId,
  });

  await screen.findByRole('button', {name: 'Choose files'});
  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  await screen.findByText('Cancelled · 299 notes imported');
  expect(
    screen.getByText('This note is too large to import.'),
  ).toBeOnTheScreen();
});

it('names a file that could not be uploaded', async () => {
  await renderImportScreen({'GET /imports': () => ({imports: []})});
  fireEvent.press(await screen.findByRole('button', {name: 'Choose files'}));
  expect(
    await screen.findByText(/“Notes.enex” wasn’t sent. Can’t reach the server/),
  ).toBeOnTheScreen();
});

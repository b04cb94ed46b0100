import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {features} from '../../features';
import {renderNote} from '../Note/testing/renderNote';

const NEWEST_VERSION = 2;

/** Has one version a page, so that a diff needs further pages. */
const historySource = {
  async readPage(beforeVersion) {
    const version = beforeVersion === null ? NEWEST_VERSION : beforeVersion - 1;
    return {
      versions: [
        {version, authorIds: ['mei'], endedAt: '2027-01-05T10:00:00Z'},
      ],
      conflictCopies: [],
      authors: [{id: 'mei', displayName: 'Mei'}],
      nextBefore: version || null,
    };
  },
  readVersion: async version => ({
    version,
    title: `Draft ${version}`,
    format: 'rich',
    blocks: [],
  }),
};

features.push({
  loadNoteExtension: async () => ({
    default: {order: 0, getHistorySource: () => historySource},
  }),
});

it('opens a linked version from a later page of an extension’s source, and restores it', async () => {
  const {server, noteId} = await renderNote({query: 'panel=history&itemId=1'});
  expect(
    await screen.findByLabelText('Draft (removed: 0) (added: 1)'),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Restore this version'));
  await waitFor(() =>
    expect(server.database.getEntity('notes', noteId).title).toBe('Draft 1'),
  );
});

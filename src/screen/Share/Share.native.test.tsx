import {ApiError} from '@inkleaf/sync/errors';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {showToast} from '../../components/overlay/toast';
import {emitEditorEvent} from '../../testing/editorBridge';
import {renderNote} from '../Note/testing/renderNote';

it('offers the three ways to share, and keeps a typed address when offline', async () => {
  const {setOnline} = await renderNote();
  const shareButton = await screen.findByLabelText('Share');
  act(() => showToast({message: 'Copied'}));
  fireEvent.press(shareButton);
  expect(await screen.findByText('Share to group')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', {name: 'Public read link'}),
  ).not.toBeChecked();

  // A toast that expires below the sheet must not draw the next one there.
  await waitFor(() => expect(screen.queryAllByText('Copied').length).toBe(0), {
    interval: 500,
  });
  await act(async () => setOnline(false));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'mei@example.com');
  fireEvent.press(screen.getByLabelText('Invite'));
  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mei@example.com');
});

it('shares no note whose edits the server has not accepted', async () => {
  const {server} = await renderNote({
    note: {
      blocks: [{id: 'secret', type: 'paragraph', fields: {text: 'Salary'}}],
    },
  });
  const requestPaths = [];
  server.interceptRequest = ({path}) => {
    requestPaths.push(path);
    if (path.endsWith('/ops')) {
      throw new ApiError(503, {code: 'unavailable', message: 'Unavailable'});
    }
  };
  fireEvent.press(await screen.findByLabelText('Share'));
  const linkSwitch = await screen.findByRole('switch', {
    name: 'Public read link',
  });
  await emitEditorEvent({type: 'ready'});
  await emitEditorEvent({
    type: 'change',
    ops: [{type: 'deleteBlock', blockId: 'secret'}],
  });
  fireEvent.press(linkSwitch);
  expect(await screen.findByText(/edits aren’t saved yet/)).toBeOnTheScreen();
  expect(requestPaths.join()).not.toContain('public-link');
});

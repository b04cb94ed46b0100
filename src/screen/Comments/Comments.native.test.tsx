import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchApp} from '../../testing/renderApp';
import {renderNote} from '../Note/testing/renderNote';
import {countDrafts} from './draftStore';

it('keeps a draft across a restart, sends it offline and opens its link', async () => {
  const device = await renderNote({query: 'panel=comments'});
  const getDraftCount = () =>
    countDrafts(device.platform, device.server.user.id);
  fireEvent.changeText(
    await screen.findByLabelText('Write a comment'),
    'See https://example.com/a',
  );
  await waitFor(async () => expect(await getDraftCount()).toBe(1));

  await act(async () => screen.unmount());
  device.setOnline(false);
  await launchApp(
    device,
    `inkleaf://app/notes/${device.noteId}?panel=comments`,
  );
  await screen.findByDisplayValue('See https://example.com/a');
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));

  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  fireEvent.press(await screen.findByText('https://example.com/a'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
  await waitFor(async () => expect(await getDraftCount()).toBe(0));
});

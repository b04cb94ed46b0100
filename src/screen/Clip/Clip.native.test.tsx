import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';

const URL = 'https://site.test/tea';

async function renderShare(text: string) {
  let share = {id: 'share', title: '', text, files: []};
  const shareInbox = {
    getLatestShare: async () => share,
    removeShare: jest.fn(async () => {
      share = null;
    }),
  };
  const postClip = jest.fn(() => ({}));
  await renderApp({platform: {shareInbox}, routes: {'POST /clips': postClip}});
  await screen.findByDisplayValue(text);
  return {shareInbox, postClip};
}

it('clips the link in text from the share target', async () => {
  const {shareInbox, postClip} = await renderShare(`Worth reading ${URL}`);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await waitFor(() => expect(postClip).toHaveBeenCalledTimes(1));
  expect(postClip.mock.calls[0][0].body.url).toBe(URL);
  expect(await screen.findByDisplayValue('site.test')).toBeOnTheScreen();
  expect(shareInbox.removeShare).toHaveBeenCalledWith('share');
});

it('saves only the text when "Save the page" is off', async () => {
  const {postClip} = await renderShare(`Call\n${URL}`);
  fireEvent.press(screen.getByRole('switch', {name: 'Save the page'}));
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  expect(await screen.findByDisplayValue('Call')).toBeOnTheScreen();
  expect(postClip).not.toHaveBeenCalled();
});

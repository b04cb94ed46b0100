import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {renderApp} from '../testing/renderApp';

/** Returns a function that presses Android's Back button and tells whether the app handled it. */
function mockBackButton() {
  const handlers = new Set<any>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  return () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
}

it('steps back through a screen, a tab and a Library view before it leaves the app', async () => {
  const pressBack = mockBackButton();
  await renderApp();
  fireEvent.press(await screen.findByRole('button', {name: 'Open menu'}));
  // The drawer unhides itself through animated props, which Jest does not apply.
  fireEvent.press(
    screen.getByLabelText('Trash', {includeHiddenElements: true}),
  );
  await screen.findByRole('heading', {name: 'Trash'});
  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Appearance'}));
  await screen.findByText('Light or dark');

  await pressBack();
  await screen.findByText('Account and settings');
  await pressBack();
  await screen.findByRole('heading', {name: 'Trash'});
  await pressBack();
  await screen.findByText('No notes yet');
  expect(await pressBack()).toBe(false);
});

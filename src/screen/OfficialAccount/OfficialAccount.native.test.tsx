import {screen} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';

it.each([
  [{accountName: null, isLinked: false}, 'Clip a web page'],
  [{accountName: 'Inkleaf', isLinked: false}, 'Get my code'],
  [{accountName: 'Inkleaf', isLinked: true}, 'Save to Personal'],
])('with the status %j offers "%s"', async (status, expectedButtonName) => {
  const location = {spaceId: 'personal', folderId: null};
  await renderApp({
    deepLink: 'inkleaf://app/settings/official-account',
    routes: {'GET /official-account': () => ({...status, location})},
  });
  expect(
    await screen.findByRole('button', {name: expectedButtonName}),
  ).toBeOnTheScreen();
});

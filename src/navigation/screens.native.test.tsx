import {createId} from '@inkleaf/model/ids';
import {screen, waitFor} from '@testing-library/react-native';
import {features} from '../features';
import {renderApp} from '../testing/renderApp';
import {getRegisteredTabs} from './tabs';

const paths = [
  ...getRegisteredTabs(features).flatMap(tab => tab.stack),
  ...features.flatMap(feature => feature.screens ?? []),
].map(({path}) => path);

// The in-memory server answers most REST calls with 404, so this also covers the error states.
it.each(paths)('renders %s for an empty account', async path => {
  await renderApp({
    deepLink: `inkleaf://app/${path.replace(/:\w+/, createId())}`,
  });
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading').length).toBe(0),
  );
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
});

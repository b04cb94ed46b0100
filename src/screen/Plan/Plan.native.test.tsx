import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import NativeBilling from '../../platform/native/specs/NativeBilling';
import {renderApp} from '../../testing/renderApp';

const store = Platform.OS === 'ios' ? 'apple' : 'google';
const SUBSCRIBE_LABEL = 'Subscribe for 3,99 € a month';

/** Returns the bodies that the app posts to `/plan/verify`. */
async function renderPlanScreen(stores = [store]) {
  const entitlements = [];
  jest
    .mocked(NativeBilling.getProducts)
    .mockResolvedValue([{id: 'premium_monthly', price: '3,99 €'}]);
  await renderApp({
    deepLink: 'inkleaf://app/settings/plan',
    routes: {
      'GET /plan': () => ({subscription: null, stores}),
      'GET /plan/files': () => ({files: []}),
      'POST /plan/verify': ({body}) => entitlements.push(body),
    },
  });
  return entitlements;
}

it("sends the store's receipt only once a purchase is complete", async () => {
  const entitlements = await renderPlanScreen();
  for (const [result, expectedMessage] of [
    [{}, 'Purchase cancelled.'],
    [{isPending: true}, 'Premium starts once your payment is approved.'],
    [{receipt: 'proof'}, 'You’re on Premium now.'],
  ]) {
    jest.mocked(NativeBilling.purchase).mockResolvedValueOnce(result);
    fireEvent.press(
      await screen.findByRole('button', {
        name: SUBSCRIBE_LABEL,
        disabled: false,
      }),
    );
    await screen.findByText(expectedMessage);
  }
  expect(NativeBilling.purchase).toHaveBeenLastCalledWith('premium_monthly');
  expect(entitlements).toEqual([{store, receipt: 'proof'}]);
});

it('reports a missed purchase at launch, and refreshes the store only on Restore', async () => {
  jest.mocked(NativeBilling.getReceipt).mockResolvedValueOnce('missed');
  const entitlements = await renderPlanScreen();
  await waitFor(() =>
    expect(entitlements).toEqual([{store, receipt: 'missed'}]),
  );
  expect(NativeBilling.getReceipt).toHaveBeenLastCalledWith(false);

  jest.mocked(NativeBilling.getReceipt).mockResolvedValueOnce('restored');
  fireEvent.press(await screen.findByText('Restore purchase'));
  await screen.findByText('You’re on Premium now.');
  expect(NativeBilling.getReceipt).toHaveBeenLastCalledWith(true);
  expect(entitlements[1]).toEqual({store, receipt: 'restored'});
});

it('offers no purchase that the server cannot verify', async () => {
  await renderPlanScreen([]);
  await screen.findByText(/ask the person who runs this Inkleaf server/);
  expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
});

import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {openKeychainStore} from './keychainStore';

describe('openKeychainStore', () => {
  it('stores and deletes each secret as its own keychain item', async () => {
    const store = openKeychainStore();
    await store.setSecret('session', 'token');
    await store.setSecret('certificate', 'key');

    await store.deleteSecret('session');

    expect(await store.getSecret('session')).toBeNull();
    expect(await getGenericPassword({service: 'app.inkleaf.session'})).toBe(
      false,
    );
    expect(await store.getSecret('certificate')).toBe('key');
  });

  it('ignores a secret left by a previous installation', async () => {
    await setGenericPassword('session', 'stale', {
      service: 'app.inkleaf.session',
    });

    expect(await openKeychainStore().getSecret('session')).toBeNull();
  });

  it('rejects when the keychain does not store the secret', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(
      openKeychainStore().setSecret('session', 'token'),
    ).rejects.toThrow('did not store secret "session"');
  });
});

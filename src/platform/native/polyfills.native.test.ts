jest.mock('react-native-quick-crypto', () => ({install: jest.fn()}));

it('installs crypto and a URL class that rejects invalid input', () => {
  globalThis.URL = require('react-native/Libraries/Blob/URL').URL;

  require('./polyfills');

  expect(require('react-native-quick-crypto').install).toHaveBeenCalledTimes(1);
  expect(() => new URL('not a url')).toThrow();
  expect(new URL('HTTPS://Example.com:443/a/../b').href).toBe(
    'https://example.com/b',
  );
});

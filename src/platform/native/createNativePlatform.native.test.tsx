import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {createNativePlatform} from './createNativePlatform';

const platform = createNativePlatform('https://notes.example.com');

describe('createNativePlatform', () => {
  it('monitors the server that the user chose instead of the default', () => {
    const transport = platform.server.createTransport(
      'https://team.example.com',
      () => 'token',
    );

    expect(transport.getToken()).toBe('token');
    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://team.example.com/health',
      }),
    );
  });

  it('writes and reads the system clipboard', async () => {
    jest.mocked(Clipboard.getString).mockResolvedValueOnce('pasted');

    await platform.clipboard.copyText('copied');

    expect(Clipboard.setString).toHaveBeenCalledWith('copied');
    expect(await platform.clipboard.readText()).toBe('pasted');
  });

  it('hides the splash screen', () => {
    platform.hideSplashScreen();

    expect(BootSplash.hide).toHaveBeenCalledTimes(1);
  });

  it('pads content above the keyboard, wherever it is on the screen', () => {
    const {RootProvider, KeyboardAvoidingView} = platform;

    render(
      <KeyboardAvoidingView>
        <Text>Toolbar</Text>
      </KeyboardAvoidingView>,
      {wrapper: RootProvider},
    );

    expect(screen.getByText('Toolbar')).toBeVisible();
    expect(
      screen.UNSAFE_getByProps({behavior: 'padding'}).props.automaticOffset,
    ).toBe(true);
  });
});

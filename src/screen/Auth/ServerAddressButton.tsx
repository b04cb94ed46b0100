import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {promptText} from '../../components/overlay/promptText';
import {setServerUrl} from '../../core/preferences.slice';
import {useServerUrl} from '../../hooks/useServerUrl';
import {serverUrlSchema} from '../../utils/validation';

export function ServerAddressButton() {
  const dispatch = useDispatch();
  const serverUrl = useServerUrl();

  function editServerUrl() {
    promptText({
      title: 'Server',
      message: 'Inkleaf keeps your account and notes on this server.',
      label: 'Server address',
      confirmLabel: 'Save',
      initialValue: serverUrl,
      schema: serverUrlSchema,
      inputProps: {
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      },
      onSubmit: url => dispatch(setServerUrl(url)),
    });
  }

  return (
    <Button
      variant="text"
      icon="server-outline"
      label={`Server: ${serverUrl.replace(/^https:\/\//, '')}`}
      onPress={editServerUrl}
    />
  );
}

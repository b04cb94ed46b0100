import {MAX_LABEL_LENGTH} from '@inkleaf/diagram/limits';
import {Platform, type TextInputProps} from 'react-native';
import {showToast} from '../../components/overlay/toast';
import {runKeyBinding, type KeyBindings} from '../../utils/keyBindings';

/** No binding runs during an IME composition. Shift+Enter starts a new line. */
export function getLabelInputProps(
  label: string,
  onChange: (label: string) => void,
  bindings: KeyBindings,
): TextInputProps {
  // Phones report Enter as a submission too; a browser's multiline field reports only the key.
  const keyBindings =
    Platform.OS === 'web' ? bindings : {...bindings, Enter: undefined};
  return {
    value: label,
    multiline: true,
    submitBehavior: 'submit',
    onSubmitEditing: bindings.Enter,
    onKeyPress: event => runKeyBinding(event, keyBindings),
    onChangeText(text) {
      if ([...text].length > MAX_LABEL_LENGTH) {
        showToast({
          message: `A label can have at most ${MAX_LABEL_LENGTH} characters.`,
        });
      } else {
        onChange(text.replace(/[\0\r]/g, ''));
      }
    },
  };
}

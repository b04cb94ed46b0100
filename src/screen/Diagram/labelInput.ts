import {MAX_LABEL_LENGTH} from '@inkleaf/diagram/limits';
import type {TextInputProps} from 'react-native';
import {showToast} from '../../components/overlay/toast';

/** Enter submits, unless it ends an IME composition, and Shift+Enter starts a new line. */
export function getLabelInputProps(
  label: string,
  onChange: (label: string) => void,
): TextInputProps {
  return {
    value: label,
    multiline: true,
    submitBehavior: 'submit',
    // react-native-web does not implement `submitBehavior`.
    blurOnSubmit: true,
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

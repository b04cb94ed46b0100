import {MAX_LABEL_LENGTH} from '@inkleaf/diagram/limits';
import {Platform, type TextInputProps} from 'react-native';
import {showToast} from '../../components/overlay/toast';
import {runKeyBinding, type KeyBindings} from '../../utils/keyBindings';

/** Shift+Enter also adds a line, but every line that it leaves is part of `label`. */
function hasPastedLines(label: string, text: string): boolean {
  const lines = text.trim().split('\n');
  return (
    lines.length > label.split('\n').length &&
    lines.some(line => !label.includes(line))
  );
}

/** No binding runs during an IME composition. Shift+Enter starts a new line. `onPasteLines` replaces `onChange` for a paste of several lines. */
export function getLabelInputProps(
  label: string,
  onChange: (label: string) => void,
  bindings: KeyBindings,
  onPasteLines?: (text: string) => void,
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
    onChangeText(inputText) {
      const text = inputText.replace(/[\0\r]/g, '');
      const isSplit = onPasteLines && hasPastedLines(label, text);
      const labels = isSplit ? text.split('\n') : [text];
      if (labels.some(nextLabel => [...nextLabel].length > MAX_LABEL_LENGTH)) {
        showToast({
          message: `A label can have at most ${MAX_LABEL_LENGTH} characters.`,
        });
      } else {
        (isSplit ? onPasteLines : onChange)(text);
      }
    },
  };
}

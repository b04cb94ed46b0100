import type {Mentionable} from '@inkleaf/model/mentions';
import {useState} from 'react';
import type {TextInputProps} from 'react-native';
import {useUser} from '../../hooks/useUser';
import {completeMention, suggestMentions} from './mentionQuery';

/** Follows the cursor of the input that is given `inputProps`, and suggests `people` after an `@`. */
export function useMentionPicker(
  text: string,
  people: readonly Mentionable[],
  onChangeText: (text: string) => void,
) {
  const ownUserId = useUser().id;
  const [cursorIndex, setCursorIndex] = useState(text.length);
  const [forcedSelection, setForcedSelection] = useState<
    TextInputProps['selection']
  >({start: text.length, end: text.length});
  const [activeOffset, setActiveOffset] = useState(0);
  const [isDismissed, setIsDismissed] = useState(false);
  const suggestions = isDismissed
    ? []
    : suggestMentions(
        text,
        cursorIndex,
        people.filter(person => person.id !== ownUserId),
      );
  const activePerson = suggestions.at(activeOffset % suggestions.length);

  function selectPerson(person: Mentionable) {
    const result = completeMention(text, cursorIndex, person, people);
    onChangeText(result.text);
    setCursorIndex(result.cursorIndex);
    setForcedSelection({start: result.cursorIndex, end: result.cursorIndex});
  }

  /** Returns true when the picker consumed `key`. */
  function handleKey(key: string): boolean {
    if (activePerson && (key === 'Enter' || key === 'Tab')) {
      selectPerson(activePerson);
      return true;
    }
    if (activePerson && (key === 'ArrowDown' || key === 'ArrowUp')) {
      setActiveOffset(activeOffset + (key === 'ArrowDown' ? 1 : -1));
      return true;
    }
    if (activePerson && key === 'Escape') {
      setIsDismissed(true);
      return true;
    }
    return false;
  }

  const inputProps: TextInputProps = {
    value: text,
    selection: forcedSelection,
    onChangeText(nextText) {
      setForcedSelection(undefined);
      setActiveOffset(0);
      setIsDismissed(false);
      onChangeText(nextText);
    },
    onSelectionChange({nativeEvent}) {
      setForcedSelection(undefined);
      setCursorIndex(nativeEvent.selection.end);
    },
  };
  return {suggestions, activePerson, selectPerson, handleKey, inputProps};
}

import {MAX_COMMENT_LENGTH} from '@inkleaf/model/limits';
import {findMentionedIds} from '@inkleaf/model/mentions';
import {useRef, useState, type RefObject} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {TextField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';
import {showErrorToast} from '../../components/overlay/toast';
import {useLayout} from '../../hooks/useLayout';
import {useNoteReaders} from '../../hooks/useNoteReaders';
import type {CommentBody} from '../../services/comments.api';
import {isCompositionKey, type KeyEvent} from '../../utils/keyBindings';
import {spacing} from '../../utils/metrics';
import {formatCount} from '../../utils/textFormats';
import {useNote} from '../Note/NoteContext';
import {useCommentCodec} from './commentCodec';
import {MentionSuggestions} from './MentionSuggestions';
import {useMentionPicker} from './useMentionPicker';

interface CommentInputProps {
  label: string;
  submitLabel: string;
  text: string;
  autoFocus: boolean;
  inputRef: RefObject<TextInput | null>;
  onChangeText(text: string): void;
  onSubmit(body: CommentBody): Promise<void>;
}

const MAX_INPUT_HEIGHT = 140;

export function CommentInput({
  label,
  submitLabel,
  text,
  autoFocus,
  inputRef,
  onChangeText,
  onSubmit,
}: CommentInputProps) {
  const codec = useCommentCodec();
  const readers = useNoteReaders(useNote().note);
  const picker = useMentionPicker(text, readers, onChangeText);
  const {isWide} = useLayout();
  const [contentHeight, setContentHeight] = useState(0);
  const isSubmittingRef = useRef(false);
  const isPickerKeyDownRef = useRef(false);
  const excessLength = text.length - MAX_COMMENT_LENGTH;
  const isValid = text.trim() !== '' && excessLength <= 0;

  async function submitText() {
    if (!isValid || isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await codec
      .encodeText(text.trim())
      .then(content =>
        onSubmit({...content, mentions: findMentionedIds(text, readers)}),
      )
      .catch(showErrorToast);
    isSubmittingRef.current = false;
  }

  function handleKeyPress(event: KeyEvent) {
    const {key, shiftKey} = event.nativeEvent;
    // Only browsers report `shiftKey`, and only there can a key's default action be prevented.
    if (shiftKey !== false || isCompositionKey(event)) {
      return;
    }
    if (picker.handleKey(key)) {
      isPickerKeyDownRef.current = true;
      event.preventDefault();
    } else if (key === 'Enter' && isWide) {
      event.preventDefault();
      void submitText();
    }
  }

  // react-native-web closes a modal on the `keyup` of Escape. React Native's types omit the handler.
  const domHandlers: object = {
    onKeyUp(event: {stopPropagation(): void}) {
      if (isPickerKeyDownRef.current) {
        isPickerKeyDownRef.current = false;
        event.stopPropagation();
      }
    },
  };

  return (
    <View style={styles.container}>
      {picker.activePerson && (
        <MentionSuggestions
          people={picker.suggestions}
          activePerson={picker.activePerson}
          onSelect={person => {
            picker.selectPerson(person);
            inputRef.current?.focus();
          }}
        />
      )}
      <TextField
        {...picker.inputProps}
        {...domHandlers}
        ref={inputRef}
        multiline
        isLabelHidden
        label={label}
        placeholder={
          readers.length > 1 ? `${label}\nType @ to mention someone` : label
        }
        autoFocus={autoFocus}
        error={
          excessLength > 0
            ? `This comment is ${formatCount(excessLength, 'character')} too long.`
            : undefined
        }
        onKeyPress={handleKeyPress}
        onContentSizeChange={({nativeEvent}) =>
          setContentHeight(nativeEvent.contentSize.height)
        }
        style={[
          styles.input,
          text !== '' && {minHeight: Math.min(contentHeight, MAX_INPUT_HEIGHT)},
        ]}
        trailing={
          <IconButton
            icon="arrow-up-circle"
            size={32}
            color="primary"
            label={submitLabel}
            disabled={!isValid}
            onPress={submitText}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, gap: spacing.sm},
  input: {maxHeight: MAX_INPUT_HEIGHT, paddingEnd: 0, borderRadius: 0},
});

import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {EditBase} from '@inkleaf/model/ops';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {showToast} from '../../../components/overlay/toast';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../core/theme';
import {typography} from '../../../utils/fonts';
import {sizes} from '../../../utils/metrics';
import {useNote, useNoteView} from '../NoteContext';

/** What the user has typed since focusing the field, and the view that the typing started from. */
interface TitleDraft {
  title: string;
  base: EditBase;
}

const MAX_LINE_COUNT = 3;

export function TitleInput() {
  const {session, editor, isReadOnly} = useNote();
  const {colors, colorScheme} = useTheme();
  const sessionTitle = useNoteView('title');
  // The draft hides remote changes until blur, so they cannot move the cursor or end a composition.
  const [draft, setDraft] = useState<TitleDraft>();
  const [isNewNote] = useState(
    () => sessionTitle === '' && session.getView().blocks.length === 0,
  );
  const title = draft?.title ?? sessionTitle;

  function setTitle(text: string) {
    const singleLine = text.replace(/\r\n|[\r\n\t\0]/g, ' ');
    const nextDraft = {
      title: truncateText(singleLine, MAX_TITLE_LENGTH),
      base: draft?.base ?? session.getView().base,
    };
    if (nextDraft.title !== singleLine) {
      showToast({
        message: `A title can have at most ${MAX_TITLE_LENGTH} characters.`,
      });
    }
    setDraft(nextDraft);
    session.submitOps(
      [{type: 'setTitle', title: nextDraft.title}],
      nextDraft.base,
    );
  }

  return (
    <View style={styles.container}>
      {/* A textarea does not grow with its text; this invisible copy gives it its height. */}
      <Text
        aria-hidden
        variant="display"
        numberOfLines={MAX_LINE_COUNT}
        style={styles.sizer}>{`${title}\u200b`}</Text>
      <TextInput
        multiline
        // react-native-web does not implement its successor, `submitBehavior`.
        blurOnSubmit
        aria-label="Title"
        placeholder={isReadOnly ? 'Untitled' : 'Title'}
        placeholderTextColor={colors.inputBorder}
        autoFocus={isNewNote && !isReadOnly}
        readOnly={isReadOnly}
        enterKeyHint="next"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        value={title}
        onChangeText={setTitle}
        onBlur={() => setDraft(undefined)}
        onSubmitEditing={() => editor.runCommand({name: 'focus'})}
        style={[StyleSheet.absoluteFill, styles.input, {color: colors.text}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left title starts where the body does.
  container: {maxWidth: sizes.content},
  sizer: {opacity: 0},
  // The caret shows focus, as it does in the body.
  input: {
    ...typography.display,
    padding: 0,
    paddingTop: 0,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

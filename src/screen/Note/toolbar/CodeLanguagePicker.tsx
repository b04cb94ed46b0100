import {CODE_LANGUAGES, findCodeLanguage} from '@inkleaf/editor/code/languages';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import {useNote, useToolbarState} from '../NoteContext';

const PLAIN_TEXT = {id: '', label: 'Plain text'};

/** Shown while the cursor is in a code block of a rich note. */
export function CodeLanguagePicker() {
  const {editor} = useNote();
  const {codeLanguage} = useToolbarState();
  if (codeLanguage === null) {
    return null;
  }
  const currentLanguage = codeLanguage
    ? findCodeLanguage(codeLanguage)
    : PLAIN_TEXT;
  const actions = [PLAIN_TEXT, ...CODE_LANGUAGES].map(language => ({
    label: language.label,
    isSelected: language === currentLanguage,
    onPress: () =>
      editor.runCommand({name: 'setCodeLanguage', language: language.id}),
  }));
  return (
    <View style={styles.row}>
      <Chip
        tone="neutral"
        icon="code-braces"
        trailingIcon="chevron-down"
        label={`Language: ${currentLanguage?.label ?? codeLanguage}`}
        onPress={event => openActionMenu({title: 'Language', actions}, event)}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});

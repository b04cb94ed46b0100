import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useShortcut} from '../../../hooks/useShortcut';
import {sizes, spacing} from '../../../utils/metrics';
import {useEditorEvent, useNote} from '../NoteContext';
import {useIsPreviewShown} from '../preview/useIsPreviewShown';

function ReplaceRow({hasMatches}: {hasMatches: boolean}) {
  const {editor} = useNote();
  const [replacement, setReplacement] = useState('');
  const replaceMatch = () =>
    editor.runCommand({name: 'replaceMatch', replacement});
  return (
    <View style={styles.row}>
      <TextField
        isLabelHidden
        label="Replace with"
        placeholder="Replace with"
        autoCapitalize="none"
        value={replacement}
        onChangeText={setReplacement}
        onSubmitEditing={replaceMatch}
        containerStyle={styles.field}
      />
      <Button
        variant="text"
        label="Replace"
        disabled={!hasMatches}
        onPress={replaceMatch}
      />
      <Button
        variant="text"
        label="Replace all"
        disabled={!hasMatches}
        onPress={() =>
          editor.runCommand({name: 'replaceAllMatches', replacement})
        }
      />
    </View>
  );
}

/** Opens from the note's menu, by shortcut, or with the route's `query`. */
export function FindBar() {
  const {editor, route, isReadOnly} = useNote();
  const isPreviewShown = useIsPreviewShown();
  const inputRef = useRef<TextInput>(null);
  // Typed text stays out of the route, since the route is in the URL.
  const [typedQuery, setTypedQuery] = useState<string>();
  const [{matchCount, matchIndex}, setResult] = useState({
    matchCount: 0,
    matchIndex: 0,
  });
  const query = typedQuery ?? route.params.query;
  const isOpenedByUser = typedQuery !== undefined;

  function openBar() {
    setTypedQuery(query ?? '');
    inputRef.current?.focus();
    if (isPreviewShown) {
      route.setParams({preview: 'off'});
    }
  }

  function closeBar() {
    setTypedQuery(undefined);
    route.setParams({query: undefined});
    editor.runCommand({name: 'find', query: ''});
  }

  function handleKeyPress({nativeEvent}: TextInputKeyPressEvent) {
    if (nativeEvent.key === 'Escape') {
      closeBar();
      editor.runCommand({name: 'focus'});
    }
  }

  useShortcut('Mod+f', openBar, useIsFocused());
  useEditorEvent('shortcut', ({name}) => name === 'find' && openBar());
  useEditorEvent('findResult', setResult);
  useEffect(() => {
    if (query !== undefined) {
      editor.runCommand({name: 'find', query});
    }
  }, [editor, query]);

  if (query === undefined) {
    return null;
  }
  const hasMatches = query !== '' && matchCount > 0;
  return (
    <View aria-label="Find in note" role="group" style={styles.bar}>
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          isLabelHidden
          label="Find"
          placeholder="Find"
          autoFocus={isOpenedByUser}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={setTypedQuery}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => editor.runCommand({name: 'findNext'})}
          containerStyle={styles.field}
          trailing={
            <Text
              aria-live="polite"
              variant="caption"
              color="textSecondary"
              style={styles.count}>
              {query &&
                (hasMatches ? `${matchIndex + 1} of ${matchCount}` : 'None')}
            </Text>
          }
        />
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={!hasMatches}
          onPress={() => editor.runCommand({name: 'findPrevious'})}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={!hasMatches}
          onPress={() => editor.runCommand({name: 'findNext'})}
        />
        <IconButton
          icon="close"
          label="Close find"
          size={22}
          onPress={closeBar}
        />
      </View>
      {isOpenedByUser && !isReadOnly && <ReplaceRow hasMatches={hasMatches} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: sizes.form,
    gap: 6,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  field: {flex: 1, marginEnd: spacing.xs},
  count: {paddingEnd: spacing.gutter},
});

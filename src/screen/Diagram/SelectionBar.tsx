import {useState, type PropsWithChildren, type Ref} from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import {TextField} from '../../components/form/TextField';
import {ToastObstacle} from '../../components/overlay/ToastObstacle';
import {Text} from '../../components/Text';
import {useLayout} from '../../hooks/useLayout';
import {sizes, spacing} from '../../utils/metrics';
import {getLabelInputProps} from './labelInput';

interface SelectionBarProps extends PropsWithChildren {
  /** The element whose label is edited. Without it, the bar shows `hint`. */
  element: {id: string; label: string} | undefined;
  hint: string;
  inputRef: Ref<TextInput>;
  onChangeLabel(elementId: string, label: string): void;
  onFinishEditing(): void;
}

/**
 * The label field and the actions of a canvas's selection. Its height is constant, so the canvas stays still.
 * On a phone the focused field takes the whole width.
 */
export function SelectionBar({
  element,
  hint,
  inputRef,
  onChangeLabel,
  onFinishEditing,
  children,
}: SelectionBarProps) {
  const height =
    sizes.touchTarget * Math.max(useWindowDimensions().fontScale * 0.75, 1);
  const {isWide} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  // A field that unmounts reports no blur.
  if (isFocused && !element) {
    setIsFocused(false);
  }
  return (
    <View style={[styles.bar, {minHeight: height + spacing.xs}]}>
      <ToastObstacle />
      {element ? (
        <TextField
          {...getLabelInputProps(
            element.label,
            label => onChangeLabel(element.id, label),
            {Enter: onFinishEditing, Escape: onFinishEditing},
          )}
          ref={inputRef}
          label="Label"
          isLabelHidden
          placeholder="Add a label"
          enterKeyHint="done"
          // react-native-web selects after a timeout, which would include the first typed character.
          selectTextOnFocus={Platform.OS !== 'web'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          containerStyle={styles.fill}
          style={[
            {height},
            isFocused
              ? styles.focusedInput
              : [styles.idleInput, {lineHeight: height}],
          ]}
        />
      ) : (
        <Text
          variant="small"
          color="textSecondary"
          numberOfLines={2}
          style={[styles.fill, styles.hint]}>
          {hint}
        </Text>
      )}
      {(isWide || !isFocused) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  idleInput: {paddingTop: 0, paddingBottom: 0},
  focusedInput: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  hint: {paddingHorizontal: spacing.sm},
});

import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../utils/metrics';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  /** Shows `label` beside the box; otherwise it is only the accessible name. */
  isLabelVisible?: boolean;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  isLabelVisible,
  isChecked,
  onChange,
  disabled,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}>
      <Icon
        name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      {isLabelVisible && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: sizes.touchTarget / 2,
  },
  label: {flexShrink: 1},
});

import {THEME_NAMES, type ThemeName} from '@inkleaf/model/entities';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {LeafMark} from '../../components/LeafMark';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, ThemeProvider, useTheme} from '../../core/theme';
import {radii, spacing} from '../../utils/metrics';

interface ThemePickerProps {
  value: ThemeName;
  onChange(theme: ThemeName): void;
}

const THEME_LABELS: Record<ThemeName, string> = {
  cyan: 'Cyan',
  purple: 'Purple',
  navy: 'Navy',
  brown: 'Brown',
};

/** Offers the theme that it is rendered in. */
function ThemeOption({value, onChange}: ThemePickerProps) {
  const styles = useStyles();
  const {themeName} = useTheme();
  const isSelected = themeName === value;
  return (
    <Touchable
      role="radio"
      label={THEME_LABELS[themeName]}
      aria-checked={isSelected}
      onPress={() => onChange(themeName)}
      style={[styles.option, isSelected && styles.selected]}>
      <LeafMark size={32} color="primary">
        {isSelected && <Icon name="check" size={18} color="onPrimary" />}
      </LeafMark>
      <Text variant={isSelected ? 'captionLabel' : 'caption'} numberOfLines={1}>
        {THEME_LABELS[themeName]}
      </Text>
    </Touchable>
  );
}

export function ThemePicker(props: ThemePickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_NAMES.map(themeName => (
        <ThemeProvider key={themeName} themeName={themeName}>
          <ThemeOption {...props} />
        </ThemeProvider>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  options: {flexDirection: 'row', gap: spacing.sm},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.gutter,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.inset,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.tint},
}));

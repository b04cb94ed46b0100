import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii} from '../utils/metrics';
import {Text} from './Text';

interface BadgeProps {
  /** Nothing is drawn for zero. */
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_COUNT = 99;

export function Badge({count, style}: BadgeProps) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionLabel"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

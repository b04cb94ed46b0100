import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {spacing} from '../utils/metrics';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** The divider between note rows, aligned with their text. */
export function RowSeparator() {
  const styles = useStyles();
  return <View style={[styles.divider, styles.inset]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.divider},
  inset: {marginHorizontal: spacing.sm + spacing.gutter},
}));

import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../core/theme';
import type {ColorName} from '../utils/colors';

interface LeafMarkProps extends ViewProps {
  size: number;
  color?: ColorName;
}

/** The app's mark: a square with three round corners. Children are centred on it. */
export function LeafMark({
  size,
  color = 'brandCyan',
  style,
  ...viewProps
}: LeafMarkProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {
          width: size,
          height: size,
          borderTopLeftRadius: size / 2,
          borderTopRightRadius: size / 2,
          borderBottomLeftRadius: size / 2,
          backgroundColor: colors[color],
        },
        styles.leaf,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  leaf: {alignItems: 'center', justifyContent: 'center'},
});

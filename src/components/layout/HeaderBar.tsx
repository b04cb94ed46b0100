import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../core/theme';
import {radii, sizes, spacing} from '../../utils/metrics';
import {IconColorContext} from '../IconButton';

/** The dark bar. Its children stand in a row, and icon buttons in it are white. */
export function HeaderBar({children}: PropsWithChildren) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View role="banner" style={styles.edge}>
      <View
        style={[
          styles.bar,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        <View style={styles.row}>
          <IconColorContext value="onHeader">{children}</IconColorContext>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  edge: {
    paddingBottom: sizes.headerEdge,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.headerEdge,
  },
  bar: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
}));

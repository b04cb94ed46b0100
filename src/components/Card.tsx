import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii, sizes, spacing} from '../utils/metrics';
import {Text} from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
}

export function Card({
  title,
  actions,
  style,
  children,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, title !== undefined && styles.titledCard, style]}
      {...viewProps}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // The title stands where a FormCard's does.
  titledCard: {paddingHorizontal: 20, paddingTop: spacing.gutter},
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1},
}));

import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii, spacing} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type PressHandler} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Stands outside the pressable area, so it may hold controls. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: PressHandler;
  onContextMenu?: PressHandler;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  isSelected,
  onPress,
  onContextMenu,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={24} color="primary" />}
      {leading}
      <View style={styles.lines}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          aria-current={isSelected}
          accessibilityState={{selected: isSelected}}
          onPress={onPress}
          onContextMenu={onContextMenu}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The negative margin aligns the text with the card's padding while the highlight extends past it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    borderRadius: radii.inset,
  },
  selected: {backgroundColor: colors.tint},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gutter,
    borderRadius: radii.inset,
  },
  lines: {flex: 1},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.sm,
  },
}));

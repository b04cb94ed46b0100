import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {useCopyText} from '../hooks/useCopyText';
import type {TextVariant} from '../utils/fonts';
import {radii, spacing} from '../utils/metrics';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface CopyableValueProps {
  /** What the value is, such as "Address". */
  name: string;
  value: string;
  /** Shown in place of `value`, which is still what the button copies. */
  displayText?: string;
  variant?: TextVariant;
}

export function CopyableValue({
  name,
  value,
  displayText = value,
  variant = 'label',
}: CopyableValueProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.container}>
      <Text selectable variant={variant} style={styles.value}>
        {displayText}
      </Text>
      <IconButton
        icon="content-copy"
        color="primary"
        size={22}
        label={`Copy ${name.toLowerCase()}`}
        onPress={() => copyText(value, `${name} copied`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.tint,
  },
  value: {flex: 1, minWidth: 0},
}));

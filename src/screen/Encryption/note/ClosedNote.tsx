import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../core/theme';
import {radii, spacing} from '../../../utils/metrics';

interface ClosedNoteProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why an encrypted note is closed. It stays at the top, so that a keyboard does not cover `children`. */
export function ClosedNote({icon, title, message, children}: ClosedNoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.heading}>
        <View style={styles.circle}>
          <Icon name={icon} size={30} color="primary" />
        </View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  column: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
  },
  heading: {alignItems: 'center', gap: spacing.sm},
  circle: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));

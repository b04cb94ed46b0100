import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../core/theme';
import {spacing} from '../../../utils/metrics';

export function PendingPreview({label}: {label: string}) {
  const {colors} = useTheme();
  return (
    <View role="status" style={styles.message}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function NoPreview({cause}: {cause: string}) {
  return (
    <View role="status" style={styles.message}>
      <Icon name="file-eye-outline" size={48} color="textSecondary" />
      <Text variant="title" align="center">
        {cause}
      </Text>
      <Text align="center">Choose “Open in…” to see it in another app.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
});

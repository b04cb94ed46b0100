import {StyleSheet, View} from 'react-native';
import {spacing} from '../utils/metrics';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

interface EmptyStateProps {
  message: string;
  action?: ButtonProps;
}

export function EmptyState({message, action}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 40,
  },
});

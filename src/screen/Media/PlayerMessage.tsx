import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Text} from '../../components/Text';
import {spacing} from '../../utils/metrics';

interface PlayerMessageProps {
  message: string;
  onRetry?(): void;
  action?: ReactNode;
}

/** Replaces a player that has nothing to play. */
export function PlayerMessage({message, onRetry, action}: PlayerMessageProps) {
  return (
    <View style={styles.message}>
      <Text role="alert" align="center">
        {message}
      </Text>
      {onRetry && (
        <ButtonRow>
          <Button
            variant="tinted"
            label="Try again"
            onPress={() => onRetry()}
          />
          {action}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});

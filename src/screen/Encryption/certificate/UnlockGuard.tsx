import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../utils/metrics';
import {useLockStatus} from '../useEncryption';
import {SetupForm} from './SetupForm';
import {UnlockForm} from './UnlockForm';

/** Shows `children` once the user has set or entered the certificate password. */
export function UnlockGuard({children}: PropsWithChildren) {
  switch (useLockStatus()) {
    case 'noCertificate':
      return (
        <View style={styles.form}>
          <Text color="textSecondary">
            First set a certificate password. It opens all your encrypted notes,
            on any device.
          </Text>
          <SetupForm />
        </View>
      );
    case 'locked':
      return (
        <View style={styles.form}>
          <Text color="textSecondary">First unlock your encrypted notes.</Text>
          <UnlockForm />
        </View>
      );
    case 'unlocked':
      return children;
  }
}

const styles = StyleSheet.create({form: {gap: spacing.md}});

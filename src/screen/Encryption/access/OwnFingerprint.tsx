import {getFingerprint} from '@inkleaf/crypto/certificate';
import {skipToken, useQuery} from '@tanstack/react-query';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../core/theme';
import {usePlatform} from '../../../hooks/usePlatform';
import {radii, spacing} from '../../../utils/metrics';
import {useOwnPublicKey} from '../useEncryption';
import {Fingerprint} from './Fingerprint';

export function OwnFingerprint() {
  const {crypto} = usePlatform();
  const publicKey = useOwnPublicKey();
  const {data: fingerprint = ''} = useQuery({
    queryKey: ['fingerprint', publicKey],
    queryFn: publicKey ? () => getFingerprint(crypto, publicKey) : skipToken,
  });
  return (
    <View style={useStyles().box}>
      <Text variant="captionLabel" color="textSecondary">
        Your key’s fingerprint
      </Text>
      <Fingerprint fingerprint={fingerprint} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
}));

import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useUser} from '../../../hooks/useUser';
import {spacing} from '../../../utils/metrics';
import {isolateDirection} from '../../../utils/textFormats';
import {Fingerprint} from './Fingerprint';
import {useAcceptKey, useGrantAccess} from './useAccessChange';
import type {AccessTarget} from './useReaderAccess';

const STATUS_LABELS: Record<ReaderAccess['status'], string> = {
  keyHolder: 'Has the key',
  grantable: 'Waiting for the key',
  changedKey: 'Their key has changed',
  noCertificate: 'No certificate password yet',
};

export function ReaderRow({
  reader,
  note,
}: {
  reader: ReaderAccess;
  note: AccessTarget;
}) {
  const {id, displayName, status, fingerprint} = reader;
  const isSelf = useUser().id === id;
  const grant = useGrantAccess(note.id);
  const acceptance = useAcceptKey();
  return (
    <View role="listitem" style={styles.row}>
      <View aria-hidden>
        <Avatar user={reader} size={36} />
      </View>
      <View style={styles.lines}>
        <Text variant="label" numberOfLines={2}>
          {isSelf ? `${isolateDirection(displayName)} (you)` : displayName}
        </Text>
        <Text
          variant="caption"
          color={status === 'changedKey' ? 'destructive' : 'textSecondary'}>
          {status === 'grantable' && !note.encrypted
            ? 'Will get the key'
            : STATUS_LABELS[status]}
        </Text>
        {fingerprint && <Fingerprint fingerprint={fingerprint} />}
      </View>
      {status === 'grantable' && note.encrypted && (
        <Chip
          label={grant.isPending ? 'Granting…' : 'Grant'}
          actionLabel={`Grant access to ${displayName}`}
          onPress={() => grant.mutate(reader)}
        />
      )}
      {status === 'changedKey' && (
        <Chip
          tone="warning"
          label="Verify"
          actionLabel={`Verify the key of ${displayName}`}
          onPress={() => acceptance.mutate(reader)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: {flex: 1},
});

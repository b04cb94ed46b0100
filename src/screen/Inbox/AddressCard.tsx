import type {Space} from '@inkleaf/model/entities';
import {canActOnSpace} from '@inkleaf/model/permissions';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {CopyableValue} from '../../components/CopyableValue';
import {confirmAction} from '../../components/overlay/confirmAction';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useEntities} from '../../hooks/useEntities';
import {useLayout} from '../../hooks/useLayout';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {regenerateInboxAddress} from '../../services/inbox.api';
import {spacing} from '../../utils/metrics';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../utils/spaces';

interface AddressCardProps {
  space: Space;
  onSelectSpace(spaceId: string): void;
}

const SENDER_RULES = {
  personal: 'It takes mail from confirmed Inkleaf addresses only.',
  group: 'It takes mail from this group’s owners and editors only.',
};

function SpaceChip({space, onSelectSpace}: AddressCardProps) {
  const spaces = sortSpaces(useEntities('spaces'));
  const openSpaceMenu = (event: GestureResponderEvent) =>
    openActionMenu(
      {
        title: 'Inbox of',
        actions: spaces.map(option => ({
          label: getSpaceLabel(option),
          icon: getSpaceIcon(option),
          isSelected: option.id === space.id,
          onPress: () => onSelectSpace(option.id),
        })),
      },
      event,
    );
  const label = getSpaceLabel(space);
  return (
    <View style={styles.chip}>
      {spaces.length > 1 ? (
        <Chip
          label={label}
          actionLabel={`Inbox of ${label}`}
          trailingIcon="chevron-down"
          onPress={openSpaceMenu}
        />
      ) : (
        <Chip label={label} />
      )}
    </View>
  );
}

function NewAddressButton({spaceId}: {spaceId: string}) {
  const transport = useTransport();
  const client = useSyncClient();
  const regeneration = useMutation({
    mutationFn: () =>
      regenerateInboxAddress(transport, spaceId).then(() => client.syncNow()),
    onSuccess: () => showToast({type: 'success', message: 'Address replaced'}),
    onError: showErrorToast,
  });

  async function confirmRegeneration() {
    const isConfirmed = await confirmAction({
      title: 'Replace this address?',
      message:
        'Mail to the current address will be refused. Update any contacts and forwarding rules that use it.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) {
      regeneration.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label="Get a new address"
      isPending={regeneration.isPending}
      onPress={confirmRegeneration}
      style={styles.button}
    />
  );
}

export function AddressCard({space, onSelectSpace}: AddressCardProps) {
  const isNarrow = useLayout().paneCount === 1;
  const role = useSpaceRole(space.id);
  return (
    <Card
      title="Inbox address"
      actions={<SpaceChip space={space} onSelectSpace={onSelectSpace} />}
      style={styles.card}>
      <CopyableValue
        name="Address"
        value={space.inboxAddress}
        displayText={
          isNarrow ? space.inboxAddress.replace('@', '\n@') : undefined
        }
      />
      <Text color="textSecondary">
        Forward an e-mail here and it becomes a note, with its attachments.{' '}
        {SENDER_RULES[space.type]}
      </Text>
      {canActOnSpace(role, 'manageInbox') && (
        <NewAddressButton spaceId={space.id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  chip: {maxWidth: '55%'},
  button: {alignSelf: 'flex-start'},
});

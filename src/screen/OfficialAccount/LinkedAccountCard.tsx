import {useMutation} from '@tanstack/react-query';
import {Button} from '../../components/Button';
import {FormCard} from '../../components/FormCard';
import {LocationField} from '../../components/notes/LocationField';
import type {NoteLocation} from '../../components/notes/noteLocation';
import {confirmAction} from '../../components/overlay/confirmAction';
import {showErrorToast} from '../../components/overlay/toast';
import {useTransport} from '../../hooks/useTransport';
import {
  setOfficialAccountLocation,
  unlinkOfficialAccount,
} from '../../services/officialAccount.api';

interface LinkedAccountCardProps {
  accountName: string;
  location: NoteLocation;
  onChanged(): Promise<unknown>;
}

export function LinkedAccountCard({
  accountName,
  location,
  onChanged,
}: LinkedAccountCardProps) {
  const transport = useTransport();
  const unlinking = useMutation({
    mutationFn: () => unlinkOfficialAccount(transport).then(onChanged),
    onError: showErrorToast,
  });

  async function confirmUnlink() {
    const isConfirmed = await confirmAction({
      title: 'Unlink WeChat?',
      message: `What you send to ${accountName} will no longer be saved. Your notes stay.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinking.mutate();
    }
  }

  return (
    <FormCard
      title="WeChat is linked"
      description={`Send an article, a link, a picture or text to ${accountName}, and it becomes a note.`}>
      <LocationField
        location={location}
        onChange={nextLocation =>
          setOfficialAccountLocation(transport, nextLocation).then(onChanged)
        }
      />
      <Button
        variant="secondary"
        icon="link-variant-off"
        label="Unlink"
        isPending={unlinking.isPending}
        onPress={confirmUnlink}
      />
    </FormCard>
  );
}

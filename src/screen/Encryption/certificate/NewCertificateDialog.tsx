import type {NoteSummary} from '@inkleaf/model/entities';
import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';
import {object} from 'yup';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {Dialog} from '../../../components/overlay/Dialog';
import {showToast} from '../../../components/overlay/toast';
import {QueryContent} from '../../../components/QueryContent';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../hooks/usePlatform';
import {useUser} from '../../../hooks/useUser';
import {isolateDirection} from '../../../utils/textFormats';
import {useEncryptionService, useSealedEdits} from '../useEncryption';
import {
  NEW_PASSWORD_SCHEMAS,
  NEW_PASSWORD_VALUES,
  NewPasswordFields,
} from './passwordForms';

const schema = object(NEW_PASSWORD_SCHEMAS);

function NoteTitles({
  label,
  entries,
}: {
  label: string;
  entries: {note: NoteSummary}[];
}) {
  return (
    entries.length > 0 && (
      <View>
        <Text variant="label">{label}</Text>
        <View role="list" aria-label={label}>
          {entries.map(({note}) => (
            <Text
              key={note.id}
              role="listitem"
              color="textSecondary"
              numberOfLines={2}>
              • {isolateDirection(getNoteTitle(note))}
            </Text>
          ))}
        </View>
      </View>
    )
  );
}

export function NewCertificateDialog({onClose}: {onClose(): void}) {
  const service = useEncryptionService();
  const {recordingStore} = usePlatform().media;
  const userId = useUser().id;
  const {data: recordingCount = 0} = useQuery({
    queryKey: ['recordingCount', userId],
    queryFn: () => recordingStore.countRecordings(userId),
    gcTime: 0,
  });
  const hasUnsavedWork = useSealedEdits().length + recordingCount > 0;
  const notesQuery = useQuery({
    queryKey: ['certificateNotes'],
    queryFn: () => service.listCertificateNotes(),
    gcTime: 0,
  });

  async function replaceCertificate({newPassword}: typeof NEW_PASSWORD_VALUES) {
    await service.setUpCertificate(newPassword, {replacesCertificate: true});
    onClose();
    showToast({type: 'success', message: 'Your new certificate is ready.'});
  }

  return (
    <Dialog title="Start a new certificate?" onClose={onClose}>
      <QueryContent query={notesQuery}>
        {entries => (
          <Form
            initialValues={NEW_PASSWORD_VALUES}
            schema={schema}
            onSubmit={replaceCertificate}>
            <Banner
              tone="warning"
              message={`A forgotten password cannot be recovered. ${
                entries.length > 0
                  ? 'A new certificate won’t open the notes below.'
                  : 'No note uses your present certificate.'
              }${hasUnsavedWork ? ' This device’s unsaved edits and recordings in encrypted notes will be lost.' : ''}`}
            />
            <NoteTitles
              label="Unreadable for good"
              entries={entries.filter(entry => !entry.hasOtherKeyHolder)}
            />
            <NoteTitles
              label="Closed until someone grants you access again"
              entries={entries.filter(entry => entry.hasOtherKeyHolder)}
            />
            <NewPasswordFields label="New password" />
            <ButtonRow>
              <Button variant="secondary" label="Cancel" onPress={onClose} />
              <SubmitButton variant="destructive" label="Start over" />
            </ButtonRow>
          </Form>
        )}
      </QueryContent>
    </Dialog>
  );
}

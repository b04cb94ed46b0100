import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ScreenLayout} from '../../../components/layout/ScreenLayout';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useRefusedSealedNoteCount} from '../../../hooks/useRefusedSealedEdits';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {formatCount} from '../../../utils/textFormats';
import {RecoveredEditCard} from './RecoveredEditCard';

export default function RecoveredEditsScreen() {
  const {navigate} = useAppNavigation();
  const edits = useSyncValue('recoveredEdits', client =>
    client.getRecoveredEdits(),
  );
  const sealedNoteCount = useRefusedSealedNoteCount();
  return (
    <ScreenLayout title="Recovered edits">
      <Card>
        {edits.length + sealedNoteCount > 0 ? (
          <Text color="textSecondary">
            This text couldn’t be saved where you wrote it. It stays on this
            device until you save or discard it.
          </Text>
        ) : (
          <EmptyState
            message="No recovered edits"
            action={{
              label: 'Go to Library',
              onPress: () => navigate('Library'),
            }}
          />
        )}
      </Card>
      {sealedNoteCount > 0 && (
        <Card title={formatCount(sealedNoteCount, 'encrypted note')}>
          <Text color="textSecondary">
            This text opens with your certificate password.
          </Text>
          <ButtonRow>
            <Button
              label="View"
              icon="lock-outline"
              onPress={() => navigate('Encryption')}
            />
          </ButtonRow>
        </Card>
      )}
      {edits.map(edit => (
        <RecoveredEditCard key={edit.id} edit={edit} />
      ))}
    </ScreenLayout>
  );
}

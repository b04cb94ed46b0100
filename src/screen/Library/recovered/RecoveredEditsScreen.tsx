import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ScreenLayout} from '../../../components/layout/ScreenLayout';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {RecoveredEditCard} from './RecoveredEditCard';

export default function RecoveredEditsScreen() {
  const {navigate} = useAppNavigation();
  const edits = useSyncValue('recoveredEdits', client =>
    client.getRecoveredEdits(),
  );
  return (
    <ScreenLayout title="Recovered edits">
      <Card>
        {edits.length > 0 ? (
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
      {edits.map(edit => (
        <RecoveredEditCard key={edit.id} edit={edit} />
      ))}
    </ScreenLayout>
  );
}

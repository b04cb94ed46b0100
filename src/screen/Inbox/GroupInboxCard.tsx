import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';

export function GroupInboxCard({spaceId}: {spaceId: string}) {
  const {navigate} = useAppNavigation();
  return (
    <Card>
      <ListRow
        icon="email-outline"
        title="Group inbox"
        subtitle="Forward e-mail to save it in this group"
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => navigate('Inbox', {spaceId})}
      />
    </Card>
  );
}

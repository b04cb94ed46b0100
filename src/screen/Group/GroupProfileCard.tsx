import type {Space} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {promptText} from '../../components/overlay/promptText';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {updateGroup} from '../../services/groups.api';
import {formatShortDate} from '../../utils/dateFormats';
import {spacing} from '../../utils/metrics';
import {OfflineBanner} from '../Share/OfflineBanner';
import {IconCircle} from '../Share/people/IconCircle';
import {useAccessMutation} from '../Share/useAccessMutation';
import {GroupMark} from './GroupMark';
import {groupNameSchema} from './groupNameSchema';

interface GroupProfileCardProps {
  group: Space;
  canManage: boolean;
}

export function GroupProfileCard({group, canManage}: GroupProfileCardProps) {
  const {id} = group;
  const {navigate} = useAppNavigation();
  const {mutateAsync} = useAccessMutation(updateGroup);

  function promptRename() {
    promptText({
      title: 'Rename group',
      label: 'Group name',
      confirmLabel: 'Rename',
      initialValue: group.name,
      schema: groupNameSchema,
      onSubmit: name => mutateAsync({id, name}),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <GroupMark theme={group.theme} size={52} />
        <View style={styles.lines}>
          <Text role="heading" variant="heading">
            {group.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            Created {formatShortDate(group.createdAt)}
          </Text>
        </View>
        {canManage && (
          <IconButton
            icon="pencil-outline"
            label="Rename group"
            size={22}
            onPress={promptRename}
          />
        )}
      </View>
      <OfflineBanner />
      <View>
        <ListRow
          title="Notes and folders"
          subtitle="Open this group’s Library"
          leading={<IconCircle icon="notebook-outline" />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigate('Library', {spaceId: id})}
        />
        <ListRow
          title="Group inbox"
          subtitle="Forward e-mail to save it as a note"
          leading={<IconCircle icon="email-outline" />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigate('Inbox', {spaceId: id})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: 20, paddingBottom: spacing.gutter},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
});

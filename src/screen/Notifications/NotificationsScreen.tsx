import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {showErrorToast} from '../../components/overlay/toast';
import {SyncedList, useListCardStyle} from '../../components/SyncedList';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {useMinuteCount} from '../../hooks/useMinuteCount';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useHasSynced} from '../../hooks/useSyncStatus';
import {markNotificationsRead} from '../../services/notifications.api';
import {sizes, spacing} from '../../utils/metrics';
import {NotificationRow} from './NotificationRow';
import {
  dismissAlertPrompt,
  selectIsAlertPromptDismissed,
} from './notifications.slice';
import {useDeviceAlerts} from './useDeviceAlerts';

function AlertPrompt() {
  const dispatch = useDispatch();
  const isDismissed = useSelector(selectIsAlertPromptDismissed);
  const {isEnabled, setEnabled} = useDeviceAlerts();
  return (
    isEnabled === false &&
    !isDismissed && (
      <Banner
        tone="neutral"
        icon="bell-ring-outline"
        message="Get alerts on this device"
        action={{label: 'Turn on', onPress: () => setEnabled(true)}}
        onDismiss={() => dispatch(dismissAlertPrompt())}
        style={styles.prompt}
      />
    )
  );
}

export default function NotificationsScreen() {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const cardStyle = useListCardStyle();
  const minuteCount = useMinuteCount();
  const hasSynced = useHasSynced();
  const notifications = useEntities('notifications');
  const sortedNotifications = useMemo(
    () =>
      [...notifications].sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [notifications],
  );
  return (
    <ScreenLayout
      isScrollable={false}
      maxWidth={sizes.content}
      isLoading={!hasSynced}>
      <Card style={[cardStyle, styles.card]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            Notifications
          </Text>
          {notifications.some(({read}) => !read) && (
            <Button
              variant="text"
              label="Mark all read"
              onPress={() =>
                markNotificationsRead(client, notifications).catch(
                  showErrorToast,
                )
              }
            />
          )}
        </View>
        {notifications.length > 0 && <AlertPrompt />}
        {notifications.length === 0 ? (
          <EmptyState
            message="Nothing new. Mentions, comments, shared notes and to-dos for you show here."
            action={{
              label: 'Choose alerts',
              variant: 'tinted',
              onPress: () => navigate('Alerts'),
            }}
          />
        ) : (
          <SyncedList
            data={sortedNotifications}
            extraData={minuteCount}
            keyExtractor={({id}) => id}
            renderItem={({item}) => <NotificationRow notification={item} />}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  prompt: {marginHorizontal: spacing.sm, marginBottom: spacing.sm},
});

import {Fragment} from 'react';
import {View} from 'react-native';
import {Divider} from '../../components/Divider';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {QueryContent} from '../../components/QueryContent';
import {DeviceRow} from './DeviceRow';
import {useDeviceSessions} from './useDeviceSessions';

export default function DevicesScreen() {
  const sessionsQuery = useDeviceSessions();
  return (
    <ScreenLayout title="Devices" onRefresh={sessionsQuery.refetch}>
      <FormCard
        title="Signed-in devices"
        description="Sign out any device that you’ve lost or don’t recognise.">
        <QueryContent query={sessionsQuery}>
          {({sessions}) => (
            <View>
              {sessions.map(session => (
                <Fragment key={session.id}>
                  <Divider />
                  <DeviceRow session={session} />
                </Fragment>
              ))}
            </View>
          )}
        </QueryContent>
      </FormCard>
    </ScreenLayout>
  );
}

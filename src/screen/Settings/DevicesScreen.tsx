import {DividedRows} from '../../components/DividedRows';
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
            <DividedRows>
              {sessions.map(session => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </DividedRows>
          )}
        </QueryContent>
      </FormCard>
    </ScreenLayout>
  );
}

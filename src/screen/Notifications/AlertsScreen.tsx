import type {NotificationSettings} from '@inkleaf/model/notificationProtocol';
import {Card} from '../../components/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {QueryContent} from '../../components/QueryContent';
import {SwitchRow} from '../../components/SwitchRow';
import {useDeviceAlerts} from './useDeviceAlerts';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from './useNotificationSettings';

interface SettingSwitchProps {
  name: Exclude<keyof NotificationSettings, 'timeZone'>;
  label: string;
  description: string;
  settings: NotificationSettings;
}

const KIND_SWITCHES: Omit<SettingSwitchProps, 'settings'>[] = [
  {
    name: 'mention',
    label: 'Mentions',
    description: 'Someone @mentions you in a comment',
  },
  {
    name: 'comment',
    label: 'Comments',
    description: 'New threads, and replies in yours',
  },
  {
    name: 'update',
    label: 'Edits',
    description: 'At most once in 10 minutes for each note',
  },
  {
    name: 'share',
    label: 'Shared notes',
    description: 'A note is shared with you or your group',
  },
  {
    name: 'assignment',
    label: 'Assignments',
    description: 'Someone gives you a to-do',
  },
  {
    name: 'reminder',
    label: 'Reminders',
    description: 'At 9:00 on the day your to-do is due',
  },
  {
    name: 'conflict',
    label: 'Conflict copies',
    description: 'You and someone else changed the same text',
  },
];

function SettingSwitch({name, settings, ...labels}: SettingSwitchProps) {
  const {mutate, isPending, variables} = useUpdateNotificationSettings();
  return (
    <SwitchRow
      {...labels}
      value={(isPending ? variables : settings)[name] === true}
      onChange={value => mutate({[name]: value})}
    />
  );
}

export default function AlertsScreen() {
  const settingsQuery = useNotificationSettings();
  const {isEnabled = false, setEnabled} = useDeviceAlerts();
  return (
    <ScreenLayout title="Alerts">
      <Card title="When you’re away">
        <SwitchRow
          label="Alerts on this device"
          description="System notifications while Inkleaf is in the background"
          value={isEnabled}
          onChange={setEnabled}
        />
        {settingsQuery.data && (
          <SettingSwitch
            name="mentionMail"
            label="E-mail unread mentions"
            description="When a mention is still unread after 10 minutes"
            settings={settingsQuery.data}
          />
        )}
      </Card>
      <Card title="Notify me about">
        <QueryContent query={settingsQuery}>
          {settings =>
            KIND_SWITCHES.map(item => (
              <SettingSwitch key={item.name} {...item} settings={settings} />
            ))
          }
        </QueryContent>
      </Card>
    </ScreenLayout>
  );
}

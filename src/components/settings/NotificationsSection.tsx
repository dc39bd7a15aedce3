import type { ReactNode } from 'react';
import { CLASS_ALERT_LEAD_MINUTES } from '../../constants/limits';
import { EVENING_SUMMARY_MINUTE } from '../../domain/alertPlan';
import { formatMinuteOfDay } from '../../domain/formatTime';
import { useProfile } from '../../hooks/useAccount';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useAppStore, useServices } from '../../hooks/useServices';
import { useUpdateSettings } from '../../hooks/useWrite';
import type { NotificationPreferences } from '../../types/profile';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

interface Toggle {
  preference: keyof NotificationPreferences;
  icon: IconName;
  title: string;
  subtitle?: string;
}

const TOGGLES: Toggle[] = [
  { preference: 'notifyRequestReceived', icon: 'person-add-outline', title: 'Friend requests' },
  { preference: 'notifyRequestAccepted', icon: 'people-outline', title: 'New friends' },
  {
    preference: 'notifyBeforeClass',
    icon: 'alarm-outline',
    title: 'Class alerts',
    subtitle: `${CLASS_ALERT_LEAD_MINUTES} minutes before each class`,
  },
  {
    preference: 'notifyEveningSummary',
    icon: 'moon-outline',
    title: 'Evening summary',
    subtitle: `Tomorrow's classes, at ${formatMinuteOfDay(EVENING_SUMMARY_MINUTE)}`,
  },
  { preference: 'notifyTimetableChanges', icon: 'swap-horizontal', title: 'Timetable changes' },
];

function PermissionNotice(): ReactNode {
  const { device, toast } = useServices();
  const permission = useAppStore((state) => state.alertPermission);
  const openSystemSettings = useOpenSystemSettings();
  const requestPermission = (): void =>
    void device.requestAlertPermission().catch(toast.showFailure);

  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="lunch"
      icon="notifications-off-outline"
      text="Notifications are off for Quadtime on this phone."
    >
      {permission === 'denied' ? (
        <Button variant="outlined" label="Open settings" onPress={openSystemSettings} />
      ) : (
        <Button variant="outlined" label="Allow notifications" onPress={requestPermission} />
      )}
    </Notice>
  );
}

export function NotificationsSection(): ReactNode {
  const profile = useProfile();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Notifications">
      <PermissionNotice />
      <ListCard>
        {TOGGLES.map(({ preference, ...content }) => (
          <SwitchRow
            key={preference}
            {...content}
            value={profile[preference]}
            onChange={(value) => updateSettings({ [preference]: value })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

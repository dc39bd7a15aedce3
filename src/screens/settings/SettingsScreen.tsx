import type { ReactNode } from 'react';
import { ListCard } from '../../components/common/Card';
import { RadioChips } from '../../components/common/Chip';
import { LinkRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { AccountSection } from '../../components/settings/AccountSection';
import { NotificationsSection } from '../../components/settings/NotificationsSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { TimetableSection } from '../../components/settings/TimetableSection';
import { OverridePicker } from '../../components/status/OverridePicker';
import { SharingControls } from '../../components/status/SharingControls';
import { useAppStore, useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { THEME_PREFERENCES } from '../../types/account';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { device, campus } = useServices();
  const themePreference = useAppStore((state) => state.device.themePreference);
  return (
    <Screen hasTabBar title="Settings" caption={campus.name}>
      <ScreenBody>
        <OfflineNotice text="You're offline. Changes are saved here and sent when you reconnect." />
        <ProfileSection />
        <Section title="Status">
          <OverridePicker />
          <SharingControls />
        </Section>
        <TimetableSection />
        <NotificationsSection />
        <Section title="Home screen">
          <ListCard>
            <LinkRow
              icon="apps-outline"
              title="Widgets"
              onPress={() => navigation.navigate('Widgets')}
            />
            <LinkRow
              icon="star-outline"
              title="Pinned friends"
              onPress={() => navigation.navigate('PinOrder')}
            />
          </ListCard>
        </Section>
        <Section title="Theme">
          <RadioChips
            label="Theme"
            options={THEME_PREFERENCES}
            value={themePreference}
            getLabel={(theme) => THEME_LABELS[theme]}
            onChange={device.setTheme}
          />
        </Section>
        <AccountSection />
      </ScreenBody>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { OverridePicker } from '../../components/status/OverridePicker';
import { SharingControls } from '../../components/status/SharingControls';

export function MyStatusScreen(): ReactNode {
  return (
    <Screen title="Your status">
      <ScreenBody>
        <OfflineNotice text="You're offline. Friends see a change once you reconnect." />
        <OverridePicker />
        <SharingControls />
      </ScreenBody>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { openScreen } from '../../hooks/rootNavigation';
import { useIsDisconnected, useProfile } from '../../hooks/useAccount';
import { useInstantText } from '../../hooks/useCampusTime';
import { useHasTimetable } from '../../hooks/useSchedule';
import { useSync } from '../../hooks/useSync';
import { usePalette } from '../../theme/paletteContext';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { LoadingPlaceholder, Placeholder } from '../common/Placeholder';
import { ScreenBody } from '../common/Screen';

function RecoveryButton(): ReactNode {
  const { syncNow, isSyncing, needsFeedLink } = useSync();
  return needsFeedLink ? (
    <Button variant="outlined" label="Add a new link" onPress={() => openScreen('FeedLink')} />
  ) : (
    <Button variant="outlined" label="Try again" busy={isSyncing} onPress={syncNow} />
  );
}

function MissingTimetable(): ReactNode {
  const { timetableVersion } = useProfile();
  const { isSyncing, failureText } = useSync();
  const isDisconnected = useIsDisconnected();

  if (!isDisconnected && (isSyncing || timetableVersion !== null)) {
    return <LoadingPlaceholder label="Getting your timetable…" />;
  }
  const onlineText = failureText ?? "The first sync didn't finish.";
  return (
    <Placeholder
      icon="cloud-offline-outline"
      tone="lunch"
      title="Your timetable isn't here yet"
      message={isDisconnected ? 'Connect to the internet to get it.' : onlineText}
    >
      <RecoveryButton />
    </Placeholder>
  );
}

function SyncNotice(): ReactNode {
  const { failureText } = useSync();
  const isDisconnected = useIsDisconnected();
  const savedText = `Showing saved timetable from ${useInstantText(useProfile().lastSyncAt)}`;

  if (isDisconnected || failureText === null) return <OfflineNotice text={savedText} />;
  return (
    <Notice tone="lunch" icon="warning-outline" text={`${failureText} ${savedText}.`}>
      <RecoveryButton />
    </Notice>
  );
}

/** The scrolling body of Today and Week. It shows `children` only once there is a timetable. */
export function TimetableBody({ children }: { children: ReactNode }): ReactNode {
  const { color } = usePalette().tones.brand;
  const hasTimetable = useHasTimetable();
  const { syncNow, isOwnSyncRunning } = useSync();
  return (
    <ScreenBody
      refreshControl={
        <RefreshControl
          refreshing={isOwnSyncRunning}
          onRefresh={syncNow}
          tintColor={color}
          colors={[color]}
        />
      }
    >
      {hasTimetable && <SyncNotice />}
      {hasTimetable ? children : <MissingTimetable />}
    </ScreenBody>
  );
}

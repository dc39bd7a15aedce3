import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { LoadingPlaceholder, Placeholder } from '../../components/common/Placeholder';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { QrScanner } from '../../components/friends/QrScanner';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { watchForeground } from '../../platform/deviceEvents';
import type { StackScreenProps } from '../../types/routes';

export function ScanScreen({ navigation }: StackScreenProps<'Scan'>): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const openSystemSettings = useOpenSystemSettings();
  // The student may return from the system settings with the permission granted.
  useEffect(() => watchForeground(() => void refreshPermission()), [refreshPermission]);

  return (
    <Screen title="Scan">
      <ScreenBody>
        <OfflineNotice text="Scanning needs a connection." />
        {permission === null && <LoadingPlaceholder label="Starting the camera…" />}
        {permission?.granted === true && <QrScanner />}
        {permission?.granted === false && (
          <Placeholder
            icon="camera-outline"
            title="Camera access is off"
            message="Quadtime needs the camera to read a friend's QR code. It never takes or stores a picture."
          >
            <Button label="Open settings" onPress={openSystemSettings} />
          </Placeholder>
        )}
        <Button
          variant="plain"
          label="Show my QR instead"
          onPress={() => navigation.replace('MyQr')}
        />
      </ScreenBody>
    </Screen>
  );
}

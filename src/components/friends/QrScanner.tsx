import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure } from '../../domain/failure';
import { parseLink } from '../../domain/links';
import { useScanFilter } from '../../hooks/useScanFilter';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PALETTES } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Placeholder } from '../common/Placeholder';
import { Typography } from '../common/Typography';

export function QrScanner(): ReactNode {
  const navigation = useStackNavigation();
  const { toast } = useServices();
  const isNewScan = useScanFilter();
  const [hasCameraError, setHasCameraError] = useState(false);

  function handleScan({ data }: BarcodeScanningResult): void {
    // The camera keeps running under the sheet, so a code still in view does not fire again.
    if (!isNewScan(data) || !navigation.isFocused()) return;
    const link = parseLink(data);
    if (link?.type === 'pair') navigation.navigate('Pair', { token: link.token });
    else toast.showFailure(new Failure('code_unrecognized'));
  }

  if (hasCameraError) {
    return (
      <Placeholder
        icon="videocam-off-outline"
        tone="danger"
        title="The camera didn't start"
        message="Another app may be using it."
      >
        <Button label="Try again" onPress={() => setHasCameraError(false)} />
      </Placeholder>
    );
  }
  return (
    <>
      <View aria-hidden style={styles.viewfinder}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasCameraError(true)}
        />
        <View style={styles.target} />
      </View>
      <Typography centered tone="neutral">
        Ask your friend to open My QR, then point the camera at their code.
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.card,
  },
  target: {
    width: '66%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: PALETTES.dark.text,
  },
});

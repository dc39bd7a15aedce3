import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { Confirmation } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Typography } from '../../components/common/Typography';
import { buildLink } from '../../domain/links';
import { useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { PALETTES } from '../../theme/palette';
import { RADIUS, SPACING } from '../../theme/tokens';

const QR_SIZE = 204;

export function MyQrScreen(): ReactNode {
  const { friends, toast } = useServices();
  const { displayName, qrToken } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const regenerate = useAction(async () => {
    await friends.regenerateQr();
    toast.showMessage('Your old code no longer works.');
  });

  return (
    <Screen title="My QR">
      <ScreenBody>
        <Card style={styles.card}>
          <View accessible role="img" aria-label="Your QR code" style={styles.code}>
            <QRCode value={buildLink({ type: 'pair', token: qrToken })} size={QR_SIZE} />
          </View>
          <Typography centered variant="title">
            {displayName}
          </Typography>
          <Caption centered>
            Anyone who scans this code becomes your friend and can see when you’re free. Show it
            only in person.
          </Caption>
        </Card>
        <OfflineNotice text="Your code works while you're offline. Regenerating needs a connection." />
        <Notice text={regenerate.errorText} />
        <Button
          variant="outlined"
          icon="refresh"
          label="Regenerate"
          busy={regenerate.isRunning}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenBody>
      {isConfirming && (
        <Confirmation
          title="Make a new code?"
          message="Your current code stops working. Your friends stay."
          confirmLabel="Make a new code"
          onConfirm={regenerate.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl },
  // A scanner needs dark modules and a light margin in both themes.
  code: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTES.light.card,
  },
});

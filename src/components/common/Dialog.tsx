import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Typography } from './Typography';

interface DialogProps {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** The main button. It stays in view when the content scrolls. */
  action?: ReactNode;
  children: ReactNode;
}

/** A modal card. It is visible for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  closeLabel = 'Close',
  action,
  children,
}: DialogProps): ReactNode {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Card style={styles.card} onAccessibilityEscape={onClose}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            {children}
          </ScrollView>
          {action}
          <Button variant="outlined" label={closeLabel} onPress={onClose} />
        </Card>
      </View>
    </Modal>
  );
}

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function Confirmation(props: ConfirmationProps): ReactNode {
  const { title, message, confirmLabel, onConfirm, onClose } = props;
  const handleConfirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      title={title}
      closeLabel="Cancel"
      onClose={onClose}
      action={<Button tone="danger" label={confirmLabel} onPress={handleConfirm} />}
    >
      <Typography tone="neutral">{message}</Typography>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 420, maxHeight: '85%' },
  content: { gap: SPACING.md },
});

import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useServices } from '../../hooks/useServices';
import { usePalette } from '../../theme/paletteContext';
import { PAGE_MARGIN, RADIUS, SPACING } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

const MESSAGE_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 8_000;
/** Clears the tab bar or a footer button. */
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useAppStore((state) => state.toast);
  const { dismiss } = useServices().toast;
  useAnnouncement(toast?.text ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, toast.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  const toastStyle = { backgroundColor: palette.text, marginBottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <Row style={[styles.toast, toastStyle]}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color={palette.page} />
          <Typography role="alert" variant="smallStrong" style={{ color: palette.page }}>
            {toast.text}
          </Typography>
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});

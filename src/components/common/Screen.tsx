import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeScreen } from '../../hooks/rootNavigation';
import { usePalette } from '../../theme/paletteContext';
import { PAGE_MARGIN, SPACING } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface FrameProps {
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Keeps its content clear of the status bar, the home indicator and the keyboard. */
export function ScreenFrame({ hasTabBar, children }: FrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding must not count twice.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View style={[styles.column, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps {
  title: string;
  caption?: string;
  actions?: ReactNode;
}

/** A frame with a header. Any screen without the tab bar has a back button. */
export function Screen({ title, caption, actions, hasTabBar, children }: ScreenProps): ReactNode {
  return (
    <ScreenFrame hasTabBar={hasTabBar}>
      <Row style={styles.header}>
        {!hasTabBar && <IconButton icon="chevron-back" label="Back" onPress={closeScreen} />}
        <Column fill>
          <Typography role="heading" variant={hasTabBar ? 'display' : 'title'} compact>
            {title}
          </Typography>
          {caption !== undefined && (
            <Typography variant="small" tone="neutral" compact>
              {caption}
            </Typography>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </ScreenFrame>
  );
}

export function ScreenBody(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      {...props}
    />
  );
}

/** Holds a screen's main action and that action's error, in view above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 640 },
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
  body: { gap: SPACING.md, padding: PAGE_MARGIN, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.outline };
  return <View {...props} style={[styles.card, colors, style]} />;
}

/** A card of full-width rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.list}>
      {Children.map(
        children,
        (row) => row && <View style={[styles.row, { borderColor: palette.outline }]}>{row}</View>,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
  list: { gap: 0, padding: 0, overflow: 'hidden' },
  // The negative margin moves the first row's divider outside the card, where it is clipped.
  row: { marginTop: -1, borderTopWidth: 1 },
});

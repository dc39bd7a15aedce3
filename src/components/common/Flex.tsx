import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spaceBetween?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, spaceBetween, style, ...props }: RowProps): ReactNode {
  const rowStyle = [styles.row, wrap && styles.wrap, spaceBetween && styles.spaceBetween, style];
  return <Column {...props} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});

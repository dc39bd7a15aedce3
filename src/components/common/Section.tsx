import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Caption } from './Caption';
import { Column } from './Flex';
import { Typography } from './Typography';

interface Props {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Typography role="heading" variant="overline" tone="neutral">
        {title}
      </Typography>
      {children}
      {footnote !== undefined && <Caption>{footnote}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
});

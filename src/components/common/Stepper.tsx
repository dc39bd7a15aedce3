import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step, formatValue, onChange }: Props): ReactNode {
  return (
    <Row wrap spaceBetween>
      <Typography variant="bodyStrong">{label}</Typography>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={`${label}: decrease`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Typography aria-live="polite" variant="bodyStrong" centered style={styles.value}>
          {formatValue(value)}
        </Typography>
        <IconButton
          icon="add"
          label={`${label}: increase`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 84 },
});

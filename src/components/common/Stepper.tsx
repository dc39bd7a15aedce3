import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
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
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  return (
    <Row wrap spaceBetween>
      <Typography variant="bodyStrong">{label}</Typography>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={`${label}: decrease`}
          disabled={value <= min}
          onPress={() => changeValue(Math.max(min, value - step))}
        />
        <Typography variant="bodyStrong" centered style={styles.value}>
          {formatValue(value)}
        </Typography>
        <IconButton
          icon="add"
          label={`${label}: increase`}
          disabled={value >= max}
          onPress={() => changeValue(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 84 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/paletteContext';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '../../theme/tokens';
import { ONBOARDING_STEPS, type OnboardingProgress } from '../../types/account';
import { Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../common/Screen';
import { Typography } from '../common/Typography';

interface Props {
  step: OnboardingProgress['step'];
  title: string;
  description: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  description,
  footer,
  onBack,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  return (
    <ScreenFrame>
      <Row style={styles.progress}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {ONBOARDING_STEPS.map((name, index) => {
          const backgroundColor = index <= stepIndex ? palette.tones.brand.color : palette.outline;
          return <View key={name} style={[styles.segment, { backgroundColor }]} />;
        })}
        <Typography compact variant="captionStrong" tone="neutral">
          Step {stepIndex + 1} of {ONBOARDING_STEPS.length}
        </Typography>
      </Row>
      <ScreenBody>
        <Typography role="heading" variant="display">
          {title}
        </Typography>
        <Typography tone="neutral">{description}</Typography>
        {children}
      </ScreenBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING.md,
  },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round },
});

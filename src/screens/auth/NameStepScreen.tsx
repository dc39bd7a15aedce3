import type { ReactNode } from 'react';
import { OnboardingStep } from '../../components/auth/OnboardingStep';
import { DisplayNameField } from '../../components/auth/ProfileFields';
import { Button } from '../../components/common/Button';
import { SharingSummary } from '../../components/status/SharingSummary';
import { displayNameSchema } from '../../domain/inputSchemas';
import { useForm } from '../../hooks/useForm';
import { useAppStore, useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../types/routes';

export function NameStepScreen({ navigation }: StackScreenProps<'NameStep'>): ReactNode {
  const { onboarding } = useServices();
  const savedName = useAppStore(({ account }) => account.onboarding?.displayName ?? '');
  const form = useForm({
    initialValues: { displayName: savedName },
    schemas: { displayName: displayNameSchema },
    onSubmit({ displayName }) {
      onboarding.saveProgress({ step: 'studentId', displayName });
      navigation.navigate('StudentIdStep');
    },
  });

  return (
    <OnboardingStep
      step="name"
      title="What should friends call you?"
      description="Only people you add can see when you're free, and you can hide it at any time."
      footer={<Button label="Next" {...form.submitProps} />}
    >
      <DisplayNameField {...form.getFieldProps('displayName')} />
      <SharingSummary />
    </OnboardingStep>
  );
}

import Joi from 'joi';
import type { ReactNode } from 'react';
import { OnboardingStep } from '../../components/auth/OnboardingStep';
import { FeedLinkField, StudentIdField } from '../../components/auth/ProfileFields';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { LinkRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { isRetryable } from '../../domain/failure';
import { createStudentIdSchema, feedLinkSchema } from '../../domain/inputSchemas';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useAppStore, useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../types/routes';

export function StudentIdStepScreen({ navigation }: StackScreenProps<'StudentIdStep'>): ReactNode {
  const { onboarding, account, campus } = useServices();
  const displayName = useAppStore((state) => state.account.onboarding?.displayName ?? '');
  const email = useAppStore(({ device }) => device.user?.email);
  const signOut = useAction(account.signOut);
  const needsFeedLink = campus.feedLinkInstructions !== null;
  const form = useForm({
    initialValues: { studentId: '', feedLink: '' },
    schemas: {
      studentId: createStudentIdSchema(campus),
      feedLink: needsFeedLink ? feedLinkSchema : Joi.any().strip(),
    },
    onSubmit: (values) => onboarding.verifyStudentId({ displayName, ...values }),
  });

  return (
    <OnboardingStep
      step="studentId"
      title="Link your student ID"
      description={`We check it with the ${campus.name} portal, then bring in your timetable.`}
      onBack={() => navigation.popTo('NameStep')}
      footer={
        <>
          <Notice text={form.errorText} />
          <Button label={isRetryable(form.errorReason) ? 'Retry' : 'Next'} {...form.submitProps} />
        </>
      }
    >
      <OfflineNotice text="Checking your ID needs a connection." />
      <StudentIdField {...form.getFieldProps('studentId')} />
      {needsFeedLink && <FeedLinkField {...form.getFieldProps('feedLink')} />}
      <ListCard>
        <LinkRow
          icon="swap-horizontal"
          title="Use another account"
          subtitle={`Signed in as ${email}`}
          onPress={signOut.run}
        />
        <LinkRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </OnboardingStep>
  );
}

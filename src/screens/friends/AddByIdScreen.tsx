import type { ReactNode } from 'react';
import { StudentIdField } from '../../components/auth/ProfileFields';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/common/Screen';
import { Typography } from '../../components/common/Typography';
import { createStudentIdSchema } from '../../domain/inputSchemas';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../types/routes';

export function AddByIdScreen({ navigation }: StackScreenProps<'AddById'>): ReactNode {
  const { friends, toast, campus } = useServices();
  const form = useForm({
    initialValues: { studentId: '' },
    schemas: { studentId: createStudentIdSchema(campus) },
    async onSubmit({ studentId }) {
      const { state } = await friends.sendRequest(studentId);
      toast.showMessage(
        state === 'accepted'
          ? "They had already asked you, so you're now friends."
          : 'Request sent.',
      );
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Friends' });
    },
  });

  return (
    <Screen title="Add by ID">
      <ScreenBody>
        <OfflineNotice text="Adding by ID needs a connection." />
        <Typography tone="neutral">
          They get a request with your name. Neither of you sees a status until they accept.
        </Typography>
        <StudentIdField {...form.getFieldProps('studentId')} />
      </ScreenBody>
      <ScreenFooter>
        <Notice text={form.errorText} />
        <Button label="Send request" {...form.submitProps} />
      </ScreenFooter>
    </Screen>
  );
}

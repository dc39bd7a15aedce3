import type { ReactNode } from 'react';
import { DisplayNameField } from '../../components/auth/ProfileFields';
import { EditorScreen } from '../../components/settings/EditorScreen';
import { displayNameSchema } from '../../domain/inputSchemas';
import { useProfile } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

export function EditNameScreen(): ReactNode {
  const { enqueueWrite } = useServices();
  const { displayName } = useProfile();
  const form = useForm({
    initialValues: { displayName },
    schemas: { displayName: displayNameSchema },
    onSubmit: (changes) => enqueueWrite({ type: 'updateSettings', changes }),
  });

  return (
    <EditorScreen
      title="Your name"
      form={form}
      offlineText="You're offline. Friends see a new name once you reconnect."
    >
      <DisplayNameField {...form.getFieldProps('displayName')} />
    </EditorScreen>
  );
}

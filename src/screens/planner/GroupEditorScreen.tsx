import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { Confirmation } from '../../components/common/Dialog';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen, ScreenFooter } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { FriendPicker } from '../../components/planner/FriendPicker';
import { groupNameSchema } from '../../domain/inputSchemas';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useGroups } from '../../hooks/useFriends';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../types/routes';

export function GroupEditorScreen({
  route,
  navigation,
}: StackScreenProps<'GroupEditor'>): ReactNode {
  const { enqueueWrite } = useServices();
  const [groupId] = useState(() => route.params.groupId ?? randomUUID());
  const [memberIds, setMemberIds] = useState(route.params.friendIds);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const savedName = useGroups().find(({ id }) => id === groupId)?.name;
  const isNew = route.params.groupId === undefined;

  const form = useForm({
    initialValues: { name: savedName ?? '' },
    schemas: { name: groupNameSchema },
    onSubmit: ({ name }) =>
      enqueueWrite({ type: 'saveGroup', group: { id: groupId, name, memberIds } }),
  });
  const deletion = useAction(() => enqueueWrite({ type: 'deleteGroup', groupId }));
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label="Delete group"
      onPress={() => setIsConfirmingDelete(true)}
    />
  );

  return (
    <Screen
      title={isNew ? 'New group' : 'Edit group'}
      caption="Only you can see it"
      actions={!isNew && deleteButton}
    >
      <FriendPicker selectedIds={memberIds} onChange={setMemberIds}>
        <TextField
          label="Group name"
          {...form.getFieldProps('name')}
          onSubmitEditing={() => Keyboard.dismiss()}
        />
      </FriendPicker>
      <ScreenFooter>
        <Notice text={form.errorText ?? deletion.errorText} />
        <Button
          label="Save group"
          {...form.submitProps}
          disabled={form.submitProps.disabled || memberIds.length === 0}
        />
      </ScreenFooter>
      <DiscardGuard
        isDirty={form.isDirty || memberIds !== route.params.friendIds}
        isSaved={form.hasSucceeded || deletion.hasSucceeded}
        onSaved={() => navigation.popTo('FindTime', { groupId, friendIds: [] })}
      />
      {isConfirmingDelete && (
        <Confirmation
          title={`Delete ${savedName ?? 'this group'}?`}
          message="Its members stay your friends."
          confirmLabel="Delete"
          onConfirm={deletion.run}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

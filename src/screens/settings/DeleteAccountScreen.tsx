import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const deletion = useAction(useServices().account.delete);
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen title="Delete account">
      <ScreenBody>
        <OfflineNotice text="Deleting your account needs a connection." />
        <ListCard>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="This can't be undone"
            subtitle="Your profile, timetable, friends, pins and groups are deleted, and you're signed out on every device."
          />
          <ListRow
            icon="school-outline"
            title="Your university account stays"
            subtitle="You can start again with the same student ID."
          />
        </ListCard>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          value={typedText}
          onChangeText={setTypedText}
        />
      </ScreenBody>
      <ScreenFooter>
        <Notice text={deletion.errorText} />
        <Button
          tone="danger"
          label="Delete my account"
          disabled={!isConfirmed}
          busy={deletion.isRunning}
          onPress={deletion.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

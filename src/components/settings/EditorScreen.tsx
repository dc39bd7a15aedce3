import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../common/Screen';

interface Props {
  title: string;
  form: Omit<Form<string>, 'getFieldProps'>;
  offlineText: string;
  children: ReactNode;
}

/** A screen that edits one setting, and closes when it is saved. */
export function EditorScreen({ title, form, offlineText, children }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen title={title}>
      <ScreenBody>
        <OfflineNotice text={offlineText} />
        {children}
      </ScreenBody>
      <ScreenFooter>
        <Notice text={form.errorText} />
        <Button label="Save" {...form.submitProps} />
      </ScreenFooter>
      <DiscardGuard
        isDirty={form.isDirty}
        isSaved={form.hasSucceeded}
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}

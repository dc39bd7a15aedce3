import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Confirmation } from './Dialog';

interface Props {
  isDirty: boolean;
  isSaved: boolean;
  /** Leaves the screen. It is called after the guard is lifted, so it is never blocked. */
  onSaved: () => void;
}

/** Asks before the student leaves a form with unsaved changes. */
export function DiscardGuard({ isDirty, isSaved, onSaved }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <Confirmation
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { isRetryable } from '../../domain/failure';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { CallableOutput } from '../../types/callables';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { Notice } from '../common/Notice';
import { LoadingPlaceholder } from '../common/Placeholder';
import { Typography } from '../common/Typography';

/** Looks up the owner of `token`, and pairs with them only after the student confirms. */
export function PairConfirmation({ token }: { token: string }): ReactNode {
  const navigation = useStackNavigation();
  const { friends, toast } = useServices();
  const [preview, setPreview] = useState<CallableOutput<'pairByToken'> | null>(null);

  const lookup = useAction(async () =>
    setPreview(await friends.pairByToken({ token, confirm: false })),
  );
  const pairing = useAction(async () => {
    const { state, name } = await friends.pairByToken({ token, confirm: true });
    toast.showMessage(state === 'accepted' ? `You and ${name} are now friends.` : 'Request sent.');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Friends' });
  });

  const startLookup = useEffectEvent(lookup.run);
  useEffect(() => startLookup(), []);

  if (lookup.errorReason) {
    return (
      <>
        <Notice text={lookup.errorText} />
        {isRetryable(lookup.errorReason) && <Button label="Try again" onPress={lookup.run} />}
      </>
    );
  }
  if (!preview) return <LoadingPlaceholder label="Checking the code…" />;

  const needsApproval = preview.state === 'pending';
  return (
    <>
      <Row gap="md">
        <Avatar name={preview.name} size={56} />
        <Typography role="heading" variant="title">
          {preview.name}
        </Typography>
      </Row>
      <Typography tone="neutral">
        {needsApproval
          ? "They'll get a friend request to accept."
          : "You'll see each other's status and free time, but never courses or rooms."}
      </Typography>
      <Notice text={pairing.errorText} />
      <Button
        icon="person-add"
        label={needsApproval ? 'Send request' : 'Add friend'}
        busy={pairing.isRunning}
        onPress={pairing.run}
      />
    </>
  );
}

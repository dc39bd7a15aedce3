import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRequests } from '../../hooks/useFriends';
import { useWrite } from '../../hooks/useWrite';
import { SPACING } from '../../theme/tokens';
import type { FriendRequest, RequestResponse } from '../../types/friends';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Section } from '../common/Section';
import { Typography } from '../common/Typography';
import { BlockConfirmation } from './BlockConfirmation';
import { PendingActionPill } from './PendingActionPill';

function RequestCard({ request }: { request: FriendRequest }): ReactNode {
  const { friendId, friendshipId, label, direction, pendingAction } = request;
  const target = { friendId, friendshipId };
  const enqueueWrite = useWrite();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const isIncoming = direction === 'incoming';
  const canAnswer = isIncoming && !pendingAction;
  const canCancel = !isIncoming && !pendingAction;

  function sendResponse(response: RequestResponse): void {
    enqueueWrite({ type: 'respondRequest', target, response });
  }

  return (
    <Card testID="request" style={styles.card}>
      <Row gap="md">
        {isIncoming ? <Avatar name={label} /> : <IconTile icon="paper-plane-outline" />}
        <Column fill>
          <Typography variant="bodyStrong">{label}</Typography>
          {pendingAction ? (
            <PendingActionPill action={pendingAction} />
          ) : (
            <Caption>{isIncoming ? 'Wants to be your friend' : 'Request sent'}</Caption>
          )}
        </Column>
        {canAnswer && (
          <IconButton
            plain
            icon="ban-outline"
            tone="neutral"
            label={`Block ${label}`}
            onPress={() => setIsConfirmingBlock(true)}
          />
        )}
        {canCancel && (
          <Button
            variant="plain"
            label="Cancel"
            accessibilityLabel={`Cancel request to ${label}`}
            onPress={() => sendResponse('cancel')}
          />
        )}
      </Row>
      {canAnswer && (
        <Row wrap>
          <Button
            grow
            label="Accept"
            accessibilityLabel={`Accept ${label}`}
            onPress={() => sendResponse('accept')}
          />
          <Button
            grow
            variant="outlined"
            label="Decline"
            accessibilityLabel={`Decline ${label}`}
            onPress={() => sendResponse('decline')}
          />
        </Row>
      )}
      {isConfirmingBlock && (
        <BlockConfirmation
          name={label}
          onConfirm={() => enqueueWrite({ type: 'blockStudent', target })}
          onClose={() => setIsConfirmingBlock(false)}
        />
      )}
    </Card>
  );
}

export function RequestList(): ReactNode {
  const requests = useRequests();
  if (requests.length === 0) return null;
  return (
    <Section title="Requests">
      <Collapsible>
        {requests.map((request) => (
          <RequestCard key={request.friendshipId} request={request} />
        ))}
      </Collapsible>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});

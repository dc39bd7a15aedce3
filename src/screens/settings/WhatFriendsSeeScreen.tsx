import type { ReactNode } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Flex';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen, ScreenBody } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Typography } from '../../components/common/Typography';
import { SharingSummary } from '../../components/status/SharingSummary';
import { StatusLine } from '../../components/status/StatusLine';
import { GapStrip } from '../../components/timetable/GapStrip';
import { getDayOutline } from '../../domain/freeTogether';
import { getStatus } from '../../domain/status';
import { describeStatus } from '../../domain/statusText';
import { useIsHiddenFromFriends, useProfile } from '../../hooks/useAccount';
import { useNow, useToday } from '../../hooks/useCampusTime';
import { useOwnAvailability } from '../../hooks/useFriends';
import { useServices } from '../../hooks/useServices';

export function WhatFriendsSeeScreen(): ReactNode {
  const { timezone } = useServices().campus;
  const { displayName } = useProfile();
  const availability = useOwnAvailability();
  const presence = useIsHiddenFromFriends() ? 'hidden' : availability;
  const now = useNow();
  const gaps = getDayOutline(presence, useToday())?.gaps ?? [];

  return (
    <Screen title="What friends see">
      <ScreenBody>
        <OfflineNotice text="You're offline. Friends don't see unsent changes yet." />
        <Section title="Right now">
          <Card>
            <Row gap="md">
              <Avatar name={displayName} />
              <Column gap="xs" fill>
                <Typography variant="bodyStrong">{displayName}</Typography>
                <StatusLine
                  status={describeStatus(getStatus(presence, now, timezone), now, timezone)}
                />
              </Column>
            </Row>
          </Card>
          {gaps.map((gap) => (
            <GapStrip key={gap.start} gap={gap} />
          ))}
        </Section>
        <Section
          title="While sharing is on"
          footnote="With sharing off, friends see only your name and “Hidden”."
        >
          <SharingSummary />
        </Section>
      </ScreenBody>
    </Screen>
  );
}

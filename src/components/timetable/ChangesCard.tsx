import type { ReactNode } from 'react';
import { describeChange } from '../../domain/timetableChanges';
import { useUnreadChanges } from '../../hooks/useSchedule';
import { useServices } from '../../hooks/useServices';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';

export function ChangesCard(): ReactNode {
  const { dismissChanges } = useServices().timetable;
  const changes = useUnreadChanges();
  if (changes.length === 0) return null;

  return (
    <Card>
      <Row spaceBetween>
        <Row gap="md" fill>
          <IconTile icon="swap-horizontal" tone="lunch" />
          <Typography role="heading" variant="bodyStrong">
            Your timetable changed
          </Typography>
        </Row>
        <IconButton plain icon="close" label="Dismiss changes" onPress={dismissChanges} />
      </Row>
      <Collapsible>
        {changes.map((change, index) => (
          <Column key={index} accessible>
            <Typography variant="smallStrong">{change.current.title}</Typography>
            <Caption>{describeChange(change)}</Caption>
          </Column>
        ))}
      </Collapsible>
    </Card>
  );
}

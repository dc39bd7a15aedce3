import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../hooks/rootNavigation';
import { useIsHiddenFromFriends } from '../../hooks/useAccount';
import { useOwnStatus } from '../../hooks/useStatus';
import { SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { getStatusLabel, StatusLine } from './StatusLine';

export function OwnStatusButton(): ReactNode {
  const status = useOwnStatus();
  const isHidden = useIsHiddenFromFriends();
  return (
    <Touchable
      aria-label={`Your status: ${getStatusLabel(status)}${isHidden ? ', not shared' : ''}`}
      onPress={() => openScreen('MyStatus')}
    >
      <Card style={styles.card}>
        <Row wrap fill>
          <Typography variant="smallStrong">You</Typography>
          <StatusLine status={status} />
          {isHidden && <Pill icon="eye-off" label="Not shared" />}
        </Row>
        <Icon name="chevron-forward" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});

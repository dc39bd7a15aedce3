import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/formatText';
import { formatInterval } from '../../domain/formatTime';
import { useGapCompanions } from '../../hooks/useFriends';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme/tokens';
import type { FreeGap } from '../../types/timetable';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { LinkRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const MAX_AVATARS = 3;

/** The friends who are also free during `gap`. A tap lists them with their overlaps. */
export function GapCompanions({ gap }: { gap: FreeGap }): ReactNode {
  const navigation = useStackNavigation();
  const companions = useGapCompanions(gap);
  const [isListOpen, setIsListOpen] = useState(false);

  function openFriend(friendId: string): void {
    setIsListOpen(false);
    navigation.navigate('FriendDetail', { friendId });
  }

  if (companions.length === 0) return null;
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsListOpen(true)}>
        <Row>
          <Row gap="xs">
            {companions.slice(0, MAX_AVATARS).map(({ id, name }) => (
              <Avatar key={id} name={name} size={30} />
            ))}
          </Row>
          <Typography variant="smallStrong" tone="free">
            {formatCount(companions.length, 'friend')} free
          </Typography>
          <Icon name="chevron-forward" size={16} tone="free" />
        </Row>
      </Touchable>
      {isListOpen && (
        <Dialog
          title={`Free with you, ${formatInterval(gap)}`}
          onClose={() => setIsListOpen(false)}
        >
          <ListCard>
            {companions.map(({ id, name, overlaps }) => (
              <LinkRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={overlaps.map(formatInterval).join(', ')}
                onPress={() => openFriend(id)}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the avatars, and overlaps the strip's padding.
  button: { marginVertical: -SPACING.sm },
});

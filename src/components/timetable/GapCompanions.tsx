import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../domain/formatText';
import { formatInterval } from '../../domain/formatTime';
import { openScreen } from '../../hooks/rootNavigation';
import { useGapCompanions } from '../../hooks/useFriends';
import { SPACING } from '../../theme/tokens';
import type { FreeGap } from '../../types/timetable';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { LinkRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const AVATAR_SIZE = 30;
const INITIAL_ROW_COUNT = 20;
/** Below this window width, a third avatar would wrap the strip onto a second line. */
const THREE_AVATAR_WIDTH = 375;

/** The friends who are also free during `gap`. A tap lists them with their overlaps. */
export function GapCompanions({ gap }: { gap: FreeGap }): ReactNode {
  const companions = useGapCompanions(gap);
  const avatarCount = useWindowDimensions().width < THREE_AVATAR_WIDTH ? 2 : 3;
  const [isListOpen, setIsListOpen] = useState(false);

  function openFriend(friendId: string): void {
    setIsListOpen(false);
    openScreen('FriendDetail', { friendId });
  }

  if (companions.length === 0) return null;
  return (
    <>
      <Touchable
        aria-label={`${formatCount(companions.length, 'friend')} free`}
        onPress={() => setIsListOpen(true)}
        style={styles.button}
      >
        {companions.slice(0, avatarCount).map(({ id, name }) => (
          <Avatar key={id} name={name} size={AVATAR_SIZE} />
        ))}
        <Typography variant="smallStrong" tone="free" style={styles.count}>
          {companions.length}
        </Typography>
        <Icon name="chevron-forward" size={16} tone="free" />
      </Touchable>
      {isListOpen && (
        <Dialog
          title={`Free with you, ${formatInterval(gap)}`}
          onClose={() => setIsListOpen(false)}
        >
          <Collapsible collapsedCount={INITIAL_ROW_COUNT} Container={ListCard}>
            {companions.map(({ id, name, overlaps }) => (
              <LinkRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={overlaps.map(formatInterval).join(', ')}
                onPress={() => openFriend(id)}
              />
            ))}
          </Collapsible>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  count: { marginLeft: SPACING.xs },
});

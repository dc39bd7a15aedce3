import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useAccount';
import { useInstantText } from '../../hooks/useCampusTime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/Card';
import { LinkRow, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function ProfileSection(): ReactNode {
  const navigation = useStackNavigation();
  const { displayName, email, studentId, lastSyncAt } = useProfile();
  const lastSyncText = useInstantText(lastSyncAt);
  return (
    <Section title="Profile">
      <ListCard>
        <LinkRow
          leading={<Avatar name={displayName} size={36} />}
          title={displayName}
          subtitle={email}
          onPress={() => navigation.navigate('EditName')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="free"
          title={studentId}
          subtitle="Verified student ID"
        />
        <ListRow
          icon="time-outline"
          title={lastSyncText ? `Last synced ${lastSyncText}` : 'Not synced yet'}
        />
      </ListCard>
    </Section>
  );
}

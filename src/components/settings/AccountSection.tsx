import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/formatText';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ListCard } from '../common/Card';
import { Confirmation } from '../common/Dialog';
import { LinkRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function AccountSection(): ReactNode {
  const navigation = useStackNavigation();
  const signOut = useAction(useServices().account.signOut);
  const unsentCount = useAppStore(({ account }) => account.queue.length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title="Account">
      <ListCard>
        <LinkRow
          icon="ban-outline"
          title="Blocked students"
          onPress={() => navigation.navigate('Blocked')}
        />
        <LinkRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon="log-out-outline"
          title={signOut.isRunning ? 'Signing out…' : 'Sign out'}
          onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut.run}
        />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isConfirming && (
        <Confirmation
          title="Sign out with unsent changes?"
          message={`You have ${formatCount(unsentCount, 'change')} waiting for a connection. Signing out discards anything unsent.`}
          confirmLabel="Sign out anyway"
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

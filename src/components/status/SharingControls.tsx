import type { ReactNode } from 'react';
import { useIsDisconnected, useIsHiddenFromFriends, useProfile } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useUpdateSettings } from '../../hooks/useWrite';
import { ListCard } from '../common/Card';
import { LinkRow, SwitchRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function SharingControls(): ReactNode {
  const navigation = useStackNavigation();
  const { sharingOn } = useProfile();
  const isOffPending = !useIsHiddenFromFriends() && !sharingOn;
  const isDisconnected = useIsDisconnected();
  const updateSettings = useUpdateSettings();
  const offText = isOffPending ? 'Visible until sent' : 'Friends see “Hidden”';
  return (
    <>
      {isOffPending && isDisconnected && (
        <Notice
          tone="lunch"
          icon="time-outline"
          text="Friends can still see your status until this change is sent."
        />
      )}
      <ListCard>
        <SwitchRow
          icon="radio-outline"
          title="Share my status"
          subtitle={sharingOn ? 'With friends only' : offText}
          value={sharingOn}
          onChange={(value) => updateSettings({ sharingOn: value })}
        />
        <LinkRow
          icon="eye-outline"
          title="What friends see"
          onPress={() => navigation.navigate('WhatFriendsSee')}
        />
      </ListCard>
    </>
  );
}

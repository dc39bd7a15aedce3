import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { LoadingPlaceholder, Placeholder } from '../../components/common/Placeholder';
import { ScreenBody, ScreenFrame } from '../../components/common/Screen';
import { useIsDisconnected } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function RestoringScreen(): ReactNode {
  const isDisconnected = useIsDisconnected();
  const signOut = useAction(useServices().account.signOut);
  return (
    <ScreenFrame>
      <ScreenBody>
        {isDisconnected ? (
          <Placeholder
            icon="cloud-offline-outline"
            title="Connect to continue"
            message="The copy of your profile on this phone couldn't be read. It comes back as soon as you're online."
          >
            <Button variant="outlined" label="Sign out" onPress={signOut.run} />
          </Placeholder>
        ) : (
          <LoadingPlaceholder label="Getting your profile…" />
        )}
      </ScreenBody>
    </ScreenFrame>
  );
}

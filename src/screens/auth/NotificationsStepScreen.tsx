import type { ReactNode } from 'react';
import { OnboardingStep } from '../../components/auth/OnboardingStep';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { LoadingPlaceholder } from '../../components/common/Placeholder';
import { CLASS_ALERT_LEAD_MINUTES } from '../../constants/limits';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function NotificationsStepScreen(): ReactNode {
  const finish = useAction(useServices().onboarding.finish);
  const buttons = (
    <>
      <Button label="Allow notifications" onPress={() => finish.run({ requestPermission: true })} />
      <Button
        variant="plain"
        label="Not now"
        onPress={() => finish.run({ requestPermission: false })}
      />
    </>
  );

  return (
    <OnboardingStep
      step="notifications"
      title="Stay in the loop"
      description="You can change each of these later in Settings."
      footer={finish.isRunning ? <LoadingPlaceholder label="Getting your timetable…" /> : buttons}
    >
      <Notice tone="free" icon="shield-checkmark" text="Verified. Your student ID is linked." />
      <ListCard>
        <ListRow
          icon="alarm-outline"
          title="Class alerts"
          subtitle={`The room, ${CLASS_ALERT_LEAD_MINUTES} minutes before you start.`}
        />
        <ListRow
          icon="swap-horizontal"
          title="Timetable changes"
          subtitle="When a class moves or is cancelled."
        />
        <ListRow
          icon="person-add-outline"
          title="Friend requests"
          subtitle="When you get one, or yours is accepted."
        />
      </ListCard>
    </OnboardingStep>
  );
}

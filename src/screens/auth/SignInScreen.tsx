import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/mark.png';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { Column } from '../../components/common/Flex';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/common/Screen';
import { Typography } from '../../components/common/Typography';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { StackScreenProps } from '../../types/routes';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const { account, campus } = useServices();
  const signIn = useAction(account.signIn);
  return (
    <ScreenFrame>
      <ScreenBody>
        <Column gap="sm" style={styles.hero}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Typography role="heading" variant="display">
            Quadtime
          </Typography>
          <Typography centered tone="neutral">
            Your day at {campus.name}, and who’s free to share it.
          </Typography>
        </Column>
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title="Your timetable, synced"
            subtitle="Straight from the portal. Works offline."
          />
          <ListRow
            icon="cafe-outline"
            tone="free"
            title="Every free gap"
            subtitle="See your breaks and who shares them."
          />
          <ListRow
            icon="people-outline"
            tone="lunch"
            title="Friends, live"
            subtitle="In Class, Free or at Lunch, on your home screen too."
          />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <Notice text={signIn.errorText} />
        <Button
          icon="logo-google"
          label={signIn.errorText ? 'Retry with Google' : 'Continue with Google'}
          busy={signIn.isRunning}
          onPress={signIn.run}
        />
        <Button variant="plain" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
  mark: { width: 72, height: 72, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});

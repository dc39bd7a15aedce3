import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAccountPhase } from '../hooks/useAccount';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useAppStore } from '../hooks/useServices';
import type { StackRoutes } from '../types/routes';
import { LAZY_SCREENS } from './lazyScreens';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './screenLayout';
import { usePendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<StackRoutes>();

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="SessionDetail" component={LAZY_SCREENS.SessionDetail} />
    <Stack.Screen name="FriendDetail" component={LAZY_SCREENS.FriendDetail} />
    <Stack.Screen name="MyQr" component={LAZY_SCREENS.MyQr} />
    <Stack.Screen name="Scan" component={LAZY_SCREENS.Scan} />
    <Stack.Screen
      name="Pair"
      component={LAZY_SCREENS.Pair}
      options={{ presentation: 'transparentModal', animation: 'fade' }}
    />
    <Stack.Screen name="AddById" component={LAZY_SCREENS.AddById} />
    <Stack.Screen name="PinOrder" component={LAZY_SCREENS.PinOrder} />
    <Stack.Screen name="FindTime" component={LAZY_SCREENS.FindTime} />
    <Stack.Screen name="ChooseFriends" component={LAZY_SCREENS.ChooseFriends} />
    <Stack.Screen name="GroupEditor" component={LAZY_SCREENS.GroupEditor} />
    <Stack.Screen name="MyStatus" component={LAZY_SCREENS.MyStatus} />
    <Stack.Screen name="EditName" component={LAZY_SCREENS.EditName} />
    <Stack.Screen name="LunchAndGaps" component={LAZY_SCREENS.LunchAndGaps} />
    <Stack.Screen name="WhatFriendsSee" component={LAZY_SCREENS.WhatFriendsSee} />
    <Stack.Screen name="Blocked" component={LAZY_SCREENS.Blocked} />
    <Stack.Screen name="Widgets" component={LAZY_SCREENS.Widgets} />
    <Stack.Screen name="FeedLink" component={LAZY_SCREENS.FeedLink} />
  </>
);

/** Each account phase has its own screens and starts a new stack. */
export function AppStack(): ReactNode {
  const phase = useAccountPhase();
  const step = useAppStore(({ account }) => account.onboarding?.step);
  const animation = useReducedMotion() ? 'none' : 'default';
  usePendingLink();

  return (
    <Stack.Navigator
      initialRouteName={step === 'studentId' ? 'StudentIdStep' : undefined}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation }}
    >
      {phase === 'signedOut' && <Stack.Screen name="SignIn" component={LAZY_SCREENS.SignIn} />}
      {(step === 'name' || step === 'studentId') && (
        <>
          <Stack.Screen name="NameStep" component={LAZY_SCREENS.NameStep} />
          <Stack.Screen name="StudentIdStep" component={LAZY_SCREENS.StudentIdStep} />
        </>
      )}
      {step === 'notifications' && (
        <Stack.Screen name="NotificationsStep" component={LAZY_SCREENS.NotificationsStep} />
      )}
      {phase === 'restoring' && (
        <Stack.Screen name="Restoring" component={LAZY_SCREENS.Restoring} />
      )}
      {phase === 'ready' && MAIN_SCREENS}
      <Stack.Group navigationKey={phase}>
        <Stack.Screen name="Privacy" component={LAZY_SCREENS.Privacy} />
        <Stack.Screen name="DeleteAccount" component={LAZY_SCREENS.DeleteAccount} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAccountPhase } from '../hooks/useAccount';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useAppStore } from '../hooks/useServices';
import { NameStepScreen } from '../screens/auth/NameStepScreen';
import { NotificationsStepScreen } from '../screens/auth/NotificationsStepScreen';
import { RestoringScreen } from '../screens/auth/RestoringScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StudentIdStepScreen } from '../screens/auth/StudentIdStepScreen';
import { AddByIdScreen } from '../screens/friends/AddByIdScreen';
import { FriendDetailScreen } from '../screens/friends/FriendDetailScreen';
import { MyQrScreen } from '../screens/friends/MyQrScreen';
import { PairScreen } from '../screens/friends/PairScreen';
import { PinOrderScreen } from '../screens/friends/PinOrderScreen';
import { ScanScreen } from '../screens/friends/ScanScreen';
import { ChooseFriendsScreen } from '../screens/planner/ChooseFriendsScreen';
import { FindTimeScreen } from '../screens/planner/FindTimeScreen';
import { GroupEditorScreen } from '../screens/planner/GroupEditorScreen';
import { BlockedScreen } from '../screens/settings/BlockedScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditNameScreen } from '../screens/settings/EditNameScreen';
import { FeedLinkScreen } from '../screens/settings/FeedLinkScreen';
import { LunchAndGapsScreen } from '../screens/settings/LunchAndGapsScreen';
import { MyStatusScreen } from '../screens/settings/MyStatusScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { WhatFriendsSeeScreen } from '../screens/settings/WhatFriendsSeeScreen';
import { WidgetsScreen } from '../screens/settings/WidgetsScreen';
import { SessionDetailScreen } from '../screens/timetable/SessionDetailScreen';
import type { StackRoutes } from '../types/routes';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './screenLayout';
import { usePendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<StackRoutes>();

// With `getComponent` and Metro's inline requires, a screen's module is evaluated when it first opens.
const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
    <Stack.Screen name="FriendDetail" getComponent={() => FriendDetailScreen} />
    <Stack.Screen name="MyQr" getComponent={() => MyQrScreen} />
    <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
    <Stack.Screen
      name="Pair"
      getComponent={() => PairScreen}
      options={{ presentation: 'transparentModal', animation: 'fade' }}
    />
    <Stack.Screen name="AddById" getComponent={() => AddByIdScreen} />
    <Stack.Screen name="PinOrder" getComponent={() => PinOrderScreen} />
    <Stack.Screen name="FindTime" getComponent={() => FindTimeScreen} />
    <Stack.Screen name="ChooseFriends" getComponent={() => ChooseFriendsScreen} />
    <Stack.Screen name="GroupEditor" getComponent={() => GroupEditorScreen} />
    <Stack.Screen name="MyStatus" getComponent={() => MyStatusScreen} />
    <Stack.Screen name="EditName" getComponent={() => EditNameScreen} />
    <Stack.Screen name="LunchAndGaps" getComponent={() => LunchAndGapsScreen} />
    <Stack.Screen name="WhatFriendsSee" getComponent={() => WhatFriendsSeeScreen} />
    <Stack.Screen name="Blocked" getComponent={() => BlockedScreen} />
    <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
    <Stack.Screen name="FeedLink" getComponent={() => FeedLinkScreen} />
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
      {phase === 'signedOut' && <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />}
      {(step === 'name' || step === 'studentId') && (
        <>
          <Stack.Screen name="NameStep" getComponent={() => NameStepScreen} />
          <Stack.Screen name="StudentIdStep" getComponent={() => StudentIdStepScreen} />
        </>
      )}
      {step === 'notifications' && (
        <Stack.Screen name="NotificationsStep" getComponent={() => NotificationsStepScreen} />
      )}
      {phase === 'restoring' && (
        <Stack.Screen name="Restoring" getComponent={() => RestoringScreen} />
      )}
      {phase === 'ready' && MAIN_SCREENS}
      <Stack.Group navigationKey={phase}>
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

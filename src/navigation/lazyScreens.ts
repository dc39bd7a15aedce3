import { createLazyScreen } from './createLazyScreen';
import type * as FormScreens from './formScreens';

const loadForms = (): Promise<typeof FormScreens> => import('./formScreens');

// Every screen except Today, so that none of them delays the first frame.
export const LAZY_SCREENS = {
  NameStep: createLazyScreen(async () => ({ default: (await loadForms()).NameStep })),
  NotificationsStep: createLazyScreen(() => import('../screens/auth/NotificationsStepScreen')),
  Restoring: createLazyScreen(() => import('../screens/auth/RestoringScreen')),
  SignIn: createLazyScreen(() => import('../screens/auth/SignInScreen')),
  StudentIdStep: createLazyScreen(async () => ({ default: (await loadForms()).StudentIdStep })),
  SessionDetail: createLazyScreen(() => import('../screens/timetable/SessionDetailScreen')),
  Week: createLazyScreen(() => import('../screens/timetable/WeekScreen')),
  AddById: createLazyScreen(async () => ({ default: (await loadForms()).AddById })),
  FriendDetail: createLazyScreen(() => import('../screens/friends/FriendDetailScreen')),
  Friends: createLazyScreen(() => import('../screens/friends/FriendsScreen')),
  MyQr: createLazyScreen(() => import('../screens/friends/MyQrScreen')),
  Pair: createLazyScreen(() => import('../screens/friends/PairScreen')),
  PinOrder: createLazyScreen(() => import('../screens/friends/PinOrderScreen')),
  Scan: createLazyScreen(() => import('../screens/friends/ScanScreen')),
  ChooseFriends: createLazyScreen(() => import('../screens/planner/ChooseFriendsScreen')),
  FindTime: createLazyScreen(() => import('../screens/planner/FindTimeScreen')),
  GroupEditor: createLazyScreen(async () => ({ default: (await loadForms()).GroupEditor })),
  Blocked: createLazyScreen(() => import('../screens/settings/BlockedScreen')),
  DeleteAccount: createLazyScreen(() => import('../screens/settings/DeleteAccountScreen')),
  EditName: createLazyScreen(async () => ({ default: (await loadForms()).EditName })),
  FeedLink: createLazyScreen(async () => ({ default: (await loadForms()).FeedLink })),
  LunchAndGaps: createLazyScreen(() => import('../screens/settings/LunchAndGapsScreen')),
  MyStatus: createLazyScreen(() => import('../screens/settings/MyStatusScreen')),
  Privacy: createLazyScreen(() => import('../screens/settings/PrivacyScreen')),
  Settings: createLazyScreen(() => import('../screens/settings/SettingsScreen')),
  WhatFriendsSee: createLazyScreen(() => import('../screens/settings/WhatFriendsSeeScreen')),
  Widgets: createLazyScreen(() => import('../screens/settings/WidgetsScreen')),
};

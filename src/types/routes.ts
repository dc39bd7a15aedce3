import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CampusDate } from './time';

export type TabRoutes = {
  Today: undefined;
  /** Shows today when `date` is absent. */
  Week: { date?: CampusDate } | undefined;
  Friends: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  NameStep: undefined;
  StudentIdStep: undefined;
  NotificationsStep: undefined;
  Restoring: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  SessionDetail: { externalId: string; date: CampusDate };
  FriendDetail: { friendId: string };
  MyQr: undefined;
  Scan: undefined;
  Pair: { token: string };
  AddById: undefined;
  PinOrder: undefined;
  /** The members of the group `groupId` take precedence over `friendIds`. */
  FindTime: { groupId?: string; friendIds: string[] };
  ChooseFriends: { friendIds: string[] };
  /** Creates a group when `groupId` is absent. */
  GroupEditor: { groupId?: string; friendIds: string[] };
  MyStatus: undefined;
  EditName: undefined;
  LunchAndGaps: undefined;
  WhatFriendsSee: undefined;
  Blocked: undefined;
  Widgets: undefined;
  FeedLink: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

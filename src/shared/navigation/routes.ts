import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type CompositeScreenProps, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate, IsoMonth } from '../../domain/dates';

export type TabParamList = {
  Calendar: { month: IsoMonth } | undefined;
  Alarms: undefined;
  Summary: undefined;
  Reference: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Calendar
  DayDetail: { date: IsoDate };
  RecordChange: { date: IsoDate };
  YearView: { year: number };
  WorkingTimeLimits: undefined;

  // Schedule
  ScheduleSetup: undefined;

  // Alarms
  AlarmReadiness: undefined;

  // Day records
  Search: undefined;

  // Summary and pay
  PayRules: undefined;

  // Holidays
  Holidays: undefined;
  LeavePlanner: { year: number };

  // Swaps
  Swaps: undefined;
  OfferSwap: { date: IsoDate };

  // Reference
  Timetable: { trainNumber: string; date: IsoDate };

  // Backups
  Backups: undefined;

  // Account and settings
  Account: undefined;
};

export type SignedOutStackParamList = {
  Activation: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type SignedOutScreenProps<Name extends keyof SignedOutStackParamList> = NativeStackScreenProps<
  SignedOutStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type CompositeScreenProps, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Absence } from '../../domain/absence';
import type { IsoDate, IsoMonth } from '../../domain/dates';
import type { DayNote, Photo, Tag } from '../../domain/day-records';
import type { Period, SummaryFigureName } from '../../domain/period';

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
  /** Without params it adds an assignment. "anchor" asks for the week in a version with another cycle. */
  ScheduleSetup: { mode: 'correct'; assignmentId: string } | { mode: 'anchor' } | undefined;
  ScheduleHistory: undefined;
  ScheduleChanges: undefined;
  AlarmPermission: undefined;

  // Alarms
  AlarmReadiness: undefined;
  CalendarExport: undefined;

  // Day records
  Search: undefined;
  NoteForm: { date: IsoDate; note?: DayNote };
  PhotoViewer: { date: IsoDate; initialIndex: number };
  PhotoCaption: { photo: Photo };
  Tags: undefined;
  /** With `date`, saving also adds the tag to that day. */
  TagForm: { tag?: Tag; date?: IsoDate };
  AbsenceForm: { date: IsoDate; absence?: Absence };

  // Summary and pay
  /** `absenceCode` narrows the figure `absences` to one code. */
  FigureDays: { period: Period; figure: SummaryFigureName; absenceCode?: string };
  AllowanceDays: { month: IsoMonth; lineId: string };
  NetEstimate: { month: IsoMonth };
  Entry: { date: IsoDate; entryId?: string };
  PayslipCheck: { month: IsoMonth };
  PayRules: undefined;
  /** `validFrom` identifies the rules to edit. */
  PayRulesForm: { validFrom: IsoDate } | undefined;

  // Holidays
  Holidays: undefined;
  /** Edits `holidayId`, or else adds a holiday with the given dates. */
  HolidayForm: { holidayId?: string; month?: IsoMonth; startDate?: IsoDate; endDate?: IsoDate };
  LeavePlanner: { year: number };

  // Swaps
  Swaps: { scope: 'received' | 'depot' | 'sent' } | undefined;
  OfferSwap: { date: IsoDate } | undefined;
  Sharing: undefined;

  // Reference
  Timetable: { trainNumber: string; date: IsoDate };
  Station: { name: string; date: IsoDate };
  ErrorCode: { code: string };

  // Backups
  Backups: undefined;
  BackupDetail: { backupId: string };
  RestoreOffer: undefined;

  // Account and settings
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type SignedOutStackParamList = {
  Activation: undefined;
  PasswordReset: { email: string };
  NewPassword: { email: string; isCodeRequested: boolean };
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

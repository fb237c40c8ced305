import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear, type IsoDate } from '../../domain/dates';
import { AbsenceRows } from '../../features/absences/AbsenceRows';
import { AbsenceTile } from '../../features/absences/AbsenceTile';
import { DayAlarmRow } from '../../features/alarms/DayAlarmRow';
import { AdjacentDayButtons } from '../../features/day/AdjacentDayButtons';
import { DayBanners } from '../../features/day/DayBanners';
import { PublicHolidayRow, RotationWeekRow } from '../../features/day/DayCalendarRows';
import { DayChangeButtons } from '../../features/day/DayChangeButtons';
import { DayRestRows } from '../../features/day/DayRestRows';
import { DayRotations } from '../../features/day/DayRotations';
import { DayHolidayRow } from '../../features/holidays/DayHolidayRow';
import { DayTagsRow } from '../../features/records/DayTagsRow';
import { NoteRows } from '../../features/records/NoteRows';
import { NoteTile } from '../../features/records/NoteTile';
import { PhotoSection } from '../../features/records/PhotoSection';
import { PhotoTile } from '../../features/records/PhotoTile';
import { TagsTile } from '../../features/records/TagsTile';
import { DayTrainsRow } from '../../features/reference/DayTrainsRow';
import { DayEntryRows } from '../../features/summary/day/DayEntryRows';
import { DayPayRows } from '../../features/summary/day/DayPayRows';
import { EntryTile } from '../../features/summary/day/EntryTile';
import { DayOfferRows } from '../../features/swaps/DayOfferRows';
import { OfferDayButton } from '../../features/swaps/OfferDayButton';
import { SwapConflictCard } from '../../features/swaps/SwapConflictCard';
import { formatDate } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { ActionTileRow } from '../../shared/ui/ActionTile';
import { Deferred } from '../../shared/ui/Deferred';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';

export function createDayDetailOptions(date: IsoDate, today: IsoDate): NativeStackNavigationOptions {
  return {
    title: formatDate(date, getYear(date) === getYear(today) ? 'long' : 'shortWithYear'),
    headerRight: () => <OfferDayButton date={date} />,
  };
}

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactElement {
  const { t } = useTranslation('day');
  const { date } = route.params;
  return (
    <Screen
      footer={<AdjacentDayButtons date={date} onSelect={(nextDate) => navigation.setParams({ date: nextDate })} />}
    >
      <SwapConflictCard date={date} />
      <DayBanners date={date} />
      <DayRotations date={date} />
      <DayChangeButtons date={date} />
      <ActionTileRow>
        <NoteTile date={date} />
        <PhotoTile date={date} />
        <TagsTile date={date} />
        <AbsenceTile date={date} />
        <EntryTile date={date} />
      </ActionTileRow>
      <Deferred>
        <SectionHeader title={t('thisDay')} />
        <RowGroup>
          <PublicHolidayRow date={date} />
          <AbsenceRows date={date} />
          <DayHolidayRow date={date} />
          <DayOfferRows date={date} />
          <DayAlarmRow date={date} />
          <DayTrainsRow date={date} />
          <NoteRows date={date} />
          <DayTagsRow date={date} />
          <DayRestRows date={date} />
          <DayPayRows date={date} />
          <DayEntryRows date={date} />
          <RotationWeekRow date={date} />
        </RowGroup>
        <PhotoSection date={date} />
      </Deferred>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../shared/navigation/routes';
import { Screen } from '../../shared/ui/Screen';
import { useRecordRecentEntry } from './recent-entries';
import { useTimetableStatus } from './table-status';
import { TableFootnote } from './TableStatusViews';
import { getTrainEntryId } from './timetable-hooks';
import { TrainTimetable } from './TrainTimetable';

export function TimetableScreen({ navigation, route }: RootScreenProps<'Timetable'>): ReactElement {
  const { trainNumber, date } = route.params;
  const status = useTimetableStatus();
  useRecordRecentEntry(getTrainEntryId(trainNumber));

  return (
    <Screen>
      <TrainTimetable
        trainNumber={trainNumber}
        date={date}
        onChangeDate={(nextDate) => navigation.setParams({ date: nextDate })}
      />
      <TableFootnote status={status} />
    </Screen>
  );
}

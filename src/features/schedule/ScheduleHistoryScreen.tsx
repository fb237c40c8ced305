import { Footnote } from '../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findEffectiveOrFirst } from '../../domain/planned-days';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { AssignmentRow } from './AssignmentRow';
import { CurrentWeekCard } from './CurrentWeekCard';
import { ScheduleUpdateBanner } from './ScheduleUpdateBanner';

export function ScheduleHistoryScreen({ navigation }: RootScreenProps<'ScheduleHistory'>): ReactElement {
  const { t } = useTranslation('schedule');
  const assignments = useAccountState((state) => state.assignments);
  const current = findEffectiveOrFirst(assignments, useToday());

  return (
    <Screen>
      <ScheduleUpdateBanner />
      {current !== null && <CurrentWeekCard scheduleName={current.scheduleName} />}
      <RowGroup>
        <ListRow
          icon="event_repeat"
          title={t('setup.title.change')}
          subtitle={t('history.changeHint')}
          onPress={() => navigation.navigate('ScheduleSetup')}
        />
        {current !== null && (
          <ListRow
            icon="edit"
            title={t('setup.title.correct')}
            subtitle={t('history.correctHint')}
            onPress={() => navigation.navigate('ScheduleSetup', { mode: 'correct', assignmentId: current.id })}
          />
        )}
      </RowGroup>
      <SectionHeader title={t('history.title')} />
      <RowGroup>
        {assignments
          .map((assignment, index) => (
            <AssignmentRow
              key={assignment.id}
              assignment={assignment}
              isFirst={index === 0}
              isCurrent={assignment === current}
              nextValidFrom={assignments[index + 1]?.validFrom ?? null}
            />
          ))
          .reverse()}
      </RowGroup>
      <Footnote>{t('history.overridesKept')}</Footnote>
    </Screen>
  );
}

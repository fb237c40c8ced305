import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { AnchorRequest } from '../../domain/schedule-changes';
import { formatDate } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount } from '../../state/context';
import { markVersionsReviewed } from '../../state/schedule-actions';
import { useScheduleUpdate } from '../../state/schedule-update';
import { PlanChangeRow } from './PlanChangeRow';

export function ScheduleChangesScreen({ navigation }: RootScreenProps<'ScheduleChanges'>): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const account = useAccount();
  const runWrite = useRunWrite();
  const { anchorRequest = null, changes = [] } = useScheduleUpdate() ?? {};

  function finishReview(): void {
    navigation.goBack();
    runWrite(() => markVersionsReviewed(account));
  }

  const footer =
    anchorRequest === null ? (
      <Button label={t('common:actions.done')} onPress={finishReview} />
    ) : (
      <Button label={t('update.chooseWeek')} onPress={() => navigation.navigate('ScheduleSetup', { mode: 'anchor' })} />
    );

  if (changes.length === 0) {
    return (
      <Screen footer={footer}>
        {anchorRequest === null ? (
          <EmptyState icon="event_available" title={t('update.emptyTitle')} message={t('update.emptyMessage')} />
        ) : (
          <AnchorRequestState request={anchorRequest} />
        )}
      </Screen>
    );
  }
  return (
    <Screen variant="fixed" footer={footer}>
      <FlatList
        data={changes}
        keyExtractor={({ date }) => date}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {anchorRequest !== null && <AnchorRequestState request={anchorRequest} />}
            <Banner
              variant="info"
              icon="event_repeat"
              title={t('update.changeCount', { count: changes.length })}
              message={t('update.applied')}
            />
          </>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} count={changes.length}>
            <PlanChangeRow change={item} onPress={() => navigation.navigate('DayDetail', { date: item.date })} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

function AnchorRequestState({ request: { assignment, version, validFrom } }: { request: AnchorRequest }): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <EmptyState
      icon="event_repeat"
      title={t('update.newCycle', {
        name: assignment.scheduleName,
        weekCount: t('weekCount', { count: version.weekCount }),
        date: formatDate(validFrom, 'short'),
      })}
      message={t('update.newCycleMessage')}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});

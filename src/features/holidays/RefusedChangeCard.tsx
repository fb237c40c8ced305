import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Holiday } from '../../domain/holiday';
import { getFailureMessage } from '../../services/request-sender';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ButtonRow } from '../../shared/ui/ButtonRow';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { discardRefusedChanges, repeatRefusedChange } from '../../state/holiday-actions';
import { getRequestedHoliday } from '../../state/holiday-requests';
import type { QueuedRequest } from '../../storage/tables/queued-requests';
import { describeHoliday, formatVisibility } from './holiday-texts';

/** Shows a refused edit beside the holiday as the server has it, and lets the user keep either. */
export function RefusedChangeCard({ request }: { request: QueuedRequest }): ReactElement {
  const { t } = useTranslation('holidays');
  const account = useAccount();
  const runWrite = useRunWrite();
  const currentHoliday = useAccountState((state) => state.holidays.find(({ id }) => id === request.subjectId));

  return (
    <Card style={styles.card}>
      <Banner variant="danger" icon="sync_problem" message={getFailureMessage(request) ?? undefined} />
      <HolidayVersion label={t('sync.refusedVersion')} holiday={getRequestedHoliday(request)} />
      <HolidayVersion label={t('sync.currentVersion')} holiday={currentHoliday ?? null} />
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('sync.discard')}
          onPress={() => runWrite(() => discardRefusedChanges(account, request.subjectId))}
        />
        <Button
          size="small"
          label={t('sync.repeat')}
          onPress={() => runWrite(() => repeatRefusedChange(account, request))}
        />
      </ButtonRow>
    </Card>
  );
}

function HolidayVersion({ label, holiday }: { label: string; holiday: Holiday | null }): ReactElement {
  const { t } = useTranslation('holidays');
  return (
    <View accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text weight="semibold">
        {holiday === null ? t('sync.deletedVersion') : `${describeHoliday(holiday)}, ${formatVisibility(holiday)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

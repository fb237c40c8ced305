import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import type { DayOverride } from '../../domain/rotation';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { ButtonRow } from '../../shared/ui/ButtonRow';
import { Card } from '../../shared/ui/Card';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { IconCircle } from '../../shared/ui/IconCircle';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { resolveSwapConflict } from '../../state/swap-actions';
import { CardHeader } from './CardHeader';
import { Exchange } from './Exchange';
import { SwapCheck } from './SwapCheck';

/** Renders nothing unless an accepted swap of `date` waits for the user's choice. */
export function SwapConflictCard({ date }: { date: IsoDate }): ReactElement | null {
  const conflict = useAccountState((state) => state.swapConflictsByDate.get(date));
  return conflict === undefined ? null : <ConflictChoice conflict={conflict} />;
}

function ConflictChoice({ conflict }: { conflict: DayOverride }): ReactElement {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const confirm = useConfirm();
  const runWrite = useRunWrite();
  const showToast = useToast();
  const { date, rotation, reason } = conflict;
  const { actual } = useResolvedDay(date);

  async function applySwap(): Promise<void> {
    await resolveSwapConflict(account, conflict, 'swap');
    showToast(t('conflict.swapUsed'));
  }

  async function keepEdit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('conflict.discardTitle'),
      message: t('conflict.discardMessage'),
      confirmLabel: t('conflict.discardConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resolveSwapConflict(account, conflict, 'edit');
    showToast(t('conflict.editKept'));
  }

  return (
    <Card role="group" aria-label={reason} variant="outlined" style={styles.card}>
      <CardHeader avatar={<IconCircle icon="sync_problem" />} title={reason} subtitle={t('conflict.message')} />
      <Exchange
        date={date}
        givenDay={actual}
        receivedDay={toDisplayDay(rotation)}
        labels={{ given: t('conflict.edit'), received: t('conflict.swap') }}
      />
      {actual.kind === 'absence' ? (
        <Text variant="caption" color="secondary">
          {t('conflict.absenceNote')}
        </Text>
      ) : (
        <SwapCheck date={date} rotation={rotation} />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('conflict.keepEdit')} onPress={() => runWrite(keepEdit)} />
        <Button label={t('conflict.useSwap')} onPress={() => runWrite(applySwap)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
